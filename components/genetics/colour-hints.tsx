import { upperFirst } from 'es-toolkit';
import Dna from 'lucide-react-native/icons/dna';
import { View } from 'react-native';

import { useBirdCommands } from '@/components/birds/use-bird-commands';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { inferGenes } from '@/lib/genetics/bird-genes';
import { listHiddenGenes } from '@/lib/genetics/findings';
import type { KnownSex } from '@/lib/genetics/genotype';
import { findColourHint, type ColourHint } from '@/lib/genetics/hints';
import { formatHiddenGene } from '@/lib/genetics/labels';
import type { Bird } from '@/lib/records';

export function HintBanner({ hint, onSetSex }: { hint: ColourHint; onSetSex(sex: KnownSex): void }) {
  const { t } = useWording();
  if (hint.kind !== 'sex') return <Banner text={t(`genetics.hints.${hint.kind}`)} />;
  return (
    <Banner text={t(`genetics.hints.sex.${hint.sex}`)}>
      <Button
        variant="banner"
        label={t(`genetics.hints.setSex.${hint.sex}`)}
        onPress={() => onSetSex(hint.sex)}
      />
    </Banner>
  );
}

/** For the head of Bird detail: what the bird surely carries, and what its colour says about its sex or parents. */
export function ColourHints({ bird }: { bird: Bird }) {
  const wording = useWording();
  const loft = useLoft();
  const runCommand = useBirdCommands();
  const hint = findColourHint(loft, bird);
  const sureGenes = listHiddenGenes(inferGenes(loft, bird)).filter(({ level }) => level === 'sure');
  return (
    <>
      {sureGenes.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {sureGenes.map((gene) => (
            <Badge
              key={`${gene.locus.id}:${gene.allele}`}
              icon={Dna}
              label={upperFirst(formatHiddenGene(gene, wording))}
            />
          ))}
        </View>
      )}
      {hint && <HintBanner hint={hint} onSetSex={(sex) => runCommand(bird.id, sex)} />}
    </>
  );
}
