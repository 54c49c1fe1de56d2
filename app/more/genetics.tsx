import { useState } from 'react';

import { BirdCalculator } from '@/components/genetics/bird-calculator';
import { GenotypeCalculator } from '@/components/genetics/genotype-calculator';
import { ScrollScreen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import type { ScreenProps } from '@/hooks/use-go';
import { useWording } from '@/hooks/use-wording';
import type { KnownSex } from '@/lib/genetics/genotype';
import type { ParentInput } from '@/lib/genetics/parent-input';

const MODES = ['colour', 'gene', 'birds'] as const;

export function GeneticsScreen({ route }: ScreenProps<'Genetics'>) {
  const { t } = useWording();
  const { sireId, damId } = route.params;
  const [mode, setMode] = useState<(typeof MODES)[number]>(sireId || damId ? 'birds' : 'colour');
  const [inputs, setInputs] = useState<Record<KnownSex, ParentInput>>({ cock: {}, hen: {} });
  const [birdIds, setBirdIds] = useState({ cock: sireId, hen: damId });
  return (
    <ScrollScreen title={t('genetics.title')}>
      <Segmented
        label={t('genetics.modes.label')}
        options={MODES.map((value) => ({ value, label: t(`genetics.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'birds' ? (
        <BirdCalculator
          birdIds={birdIds}
          onChange={(sex, birdId) => setBirdIds((current) => ({ ...current, [sex]: birdId }))}
        />
      ) : (
        <GenotypeCalculator
          mode={mode}
          inputs={inputs}
          onChange={(sex, parent) => setInputs((current) => ({ ...current, [sex]: parent }))}
        />
      )}
    </ScrollScreen>
  );
}
