import { upperFirst } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Dna from 'lucide-react-native/icons/dna';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';

import { useEdit } from '@/components/editing/use-edit';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, RowGroup } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { inferGenes, type BirdGenes as InferredGenes } from '@/lib/genetics/bird-genes';
import {
  listConflictingLoci,
  listHiddenGenes,
  summariseLoci,
  summarisePhases,
} from '@/lib/genetics/findings';
import {
  formatAllele,
  formatConfidence,
  formatHiddenGene,
  formatLocus,
  formatReason,
} from '@/lib/genetics/labels';
import { findReason } from '@/lib/genetics/reasons';
import type { Bird } from '@/lib/records';

import { BirdGenesForm } from './bird-genes-form';
import { UnpredictableBird } from './unpredictable-notice';

const CONFIDENCE_TINTS = { sure: 'good', probable: 'info', assumed: 'neutral' } as const;

function HiddenGenes({ genes }: { genes: InferredGenes }) {
  const wording = useWording();
  const loft = useLoft();
  const hiddenGenes = listHiddenGenes(genes);
  if (!hiddenGenes.length) {
    return (
      <Card>
        <Text variant="muted">{wording.t('genetics.bird.noHiddenGenes')}</Text>
      </Card>
    );
  }
  return (
    <RowGroup>
      {hiddenGenes.map((gene) => (
        <View key={`${gene.locus.id}:${gene.allele}`} testID="hidden-gene" className="gap-0.5 py-3">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text className="max-w-full shrink font-semibold">
              {upperFirst(formatHiddenGene(gene, wording))}
            </Text>
            <Badge
              tint={CONFIDENCE_TINTS[gene.level]}
              icon={gene.level === 'sure' ? Check : undefined}
              label={upperFirst(formatConfidence(gene, wording))}
            />
          </View>
          <Text variant="muted">{formatReason(loft, findReason(genes.getGraph(), gene), wording)}</Text>
        </View>
      ))}
    </RowGroup>
  );
}

function LikeliestGenes({ genes }: { genes: InferredGenes }) {
  const wording = useWording();
  const locusRows = summariseLoci(genes).map(({ locus, alleles }) => ({
    label: formatLocus(locus, wording),
    detail: alleles
      .map(
        (entry) =>
          `${formatAllele({ locus, allele: entry.allele }, wording)} (${formatConfidence(entry, wording)})`,
      )
      .join(' / '),
  }));
  const phaseRows = summarisePhases(genes).map((phase) => ({
    label: wording.t(
      phase.isSameChromosome ? 'genetics.bird.sameChromosome' : 'genetics.bird.otherChromosome',
      {
        first: upperFirst(formatAllele(phase.first, wording)),
        second: formatAllele(phase.second, wording),
      },
    ),
    detail: formatConfidence(phase, wording),
  }));
  return (
    <RowGroup>
      {[...locusRows, ...phaseRows].map((row) => (
        <Row key={row.label} {...row} />
      ))}
    </RowGroup>
  );
}

/** The Genes tab of Bird detail. */
export function BirdGenes({ bird }: { bird: Bird }) {
  const wording = useWording();
  const { t } = wording;
  const { openForm } = useEdit();
  const go = useGo();
  const genes = inferGenes(useLoft(), bird);
  const conflicts = listConflictingLoci(genes).map((locus) => formatLocus(locus, wording));
  return (
    <>
      {!genes.isPredictable && <UnpredictableBird bird={bird} />}
      {conflicts.length > 0 && <Banner text={t('genetics.bird.conflict', { genes: conflicts.join(', ') })} />}
      <Section title={t('genetics.bird.hiddenGenes')}>
        <HiddenGenes genes={genes} />
      </Section>
      {genes.isPredictable && (
        <Section title={t('genetics.bird.genotype')} note={t('genetics.bird.legend')}>
          <LikeliestGenes genes={genes} />
        </Section>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Pencil}
          label={t('genetics.bird.edit')}
          onPress={() => openForm(<BirdGenesForm bird={bird} />)}
        />
        {bird.sex !== 'unknown' && genes.isPredictable && (
          <Button
            variant="soft"
            icon={Dna}
            label={t('genetics.bird.calculate')}
            onPress={() => go('Genetics', bird.sex === 'cock' ? { sireId: bird.id } : { damId: bird.id })}
          />
        )}
      </ButtonRow>
    </>
  );
}
