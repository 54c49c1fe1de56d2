import { upperFirst } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChoiceRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { useDismiss } from '@/components/ui/sheet-stack';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import type { Genotype, KnownSex } from '@/lib/genetics/genotype';
import { formatHiddenGene } from '@/lib/genetics/labels';
import { listCarrierOptions } from '@/lib/genetics/parent-input';

interface CarrierSheetProps {
  sex: KnownSex;
  initialGenotype: Genotype;
  onChange(genotype: Genotype): void;
}

/** Lists every gene that can hide under a colour. */
export function CarrierSheet({ sex, initialGenotype, onChange }: CarrierSheetProps) {
  const wording = useWording();
  const { t } = wording;
  const dismiss = useDismiss();
  const [genotype, setGenotype] = useState(initialGenotype);
  function changeGenotype(next: Genotype) {
    setGenotype(next);
    onChange(next);
  }
  return (
    <Sheet
      title={t(`genetics.carriers.title.${sex}`)}
      footer={<Button label={t('common.done')} onPress={dismiss} />}
    >
      <Text variant="muted">{t('genetics.carriers.text')}</Text>
      <View>
        {listCarrierOptions(genotype, sex).map((option) => (
          <ChoiceRow
            key={`${option.locus.id}:${option.allele}`}
            multiple
            label={upperFirst(formatHiddenGene(option, wording))}
            chosen={option.isSelected}
            onPress={() => changeGenotype(option.toggledGenotype)}
          />
        ))}
      </View>
    </Sheet>
  );
}
