import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { linkedRing } from '@/lib/birds/labels';
import { TREE_GENERATION_COUNT, type AncestorTree } from '@/lib/pedigree/ancestor-tree';
import { formatCycle } from '@/lib/pedigree/labels';
import type { Bird } from '@/lib/records';

import { useInbreeding } from './use-inbreeding';

/** The legend below the tree: repeated ancestors, completeness and any ancestry cycle. */
export function PedigreeNotes({ bird, tree }: { bird: Bird; tree: AncestorTree }) {
  const wording = useWording();
  const { t } = wording;
  const loft = useLoft();
  const { result } = useInbreeding(bird);
  const slots = tree.generations.flat();
  const knownCount = slots.filter((slot) => slot.bird).length;
  return (
    <View className="gap-1">
      {result?.cycleIds && <Banner tint="danger" text={formatCycle(loft, result.cycleIds, wording)} />}
      {tree.repeated.map(({ id, count, marker }) => (
        <Text key={id} className="font-semibold text-sm text-primary">
          {t(count === 2 ? 'pedigree.appearsTwice' : 'pedigree.appearsOften', {
            marker,
            ring: linkedRing(loft, id, wording),
            times: count,
          })}
        </Text>
      ))}
      {knownCount < slots.length && (
        <Text variant="muted">{t('pedigree.incomplete', { known: knownCount, total: slots.length })}</Text>
      )}
      {result && result.maxGenerationCount > TREE_GENERATION_COUNT && (
        <Text variant="muted">{t('pedigree.longestLine', { generations: result.maxGenerationCount })}</Text>
      )}
    </View>
  );
}
