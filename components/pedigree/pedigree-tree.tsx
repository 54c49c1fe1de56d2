import { ScrollView, useWindowDimensions, View } from 'react-native';

import { BirdForm } from '@/components/birds/bird-form';
import { useEdit } from '@/components/editing/use-edit';
import { Text } from '@/components/ui/text';
import { useFontScale } from '@/context/theme-context';
import { useGo } from '@/hooks/use-go';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { buildAncestorTree, type AncestorTree } from '@/lib/pedigree/ancestor-tree';
import type { Bird } from '@/lib/records';

import { AncestorBox, type TreeContext } from './ancestor-box';
import { PedigreeNotes } from './pedigree-notes';

const COLUMN_NAMES = ['parents', 'grandparents', 'third', 'fourth'] as const;
/** Fits the longest word of a built-in colour name. */
const COLUMN_MIN_WIDTH = 120;
const COLUMN_GAP = 4;
const PAGE_MAX_WIDTH = 720;
const PAGE_PADDING = 16;

interface ParentBranchesProps {
  tree: AncestorTree;
  child: Bird;
  /** The generation of the parents, and the index of `child` in the generation before. */
  generation: number;
  childIndex: number;
  context: TreeContext;
}

/** A branch ends at its first unknown ancestor. */
function ParentBranches({ tree, child, generation, childIndex, context }: ParentBranchesProps) {
  const slots = tree.generations[generation];
  if (!slots) return null;
  return (
    <View className="gap-1">
      {slots.slice(2 * childIndex, 2 * childIndex + 2).map((slot, offset) => (
        <View key={slot.sex} className="grow flex-row gap-1">
          <AncestorBox
            slot={slot}
            child={child}
            isCompact={slots === tree.generations.at(-1)}
            context={context}
          />
          {slot.bird && (
            <ParentBranches
              tree={tree}
              child={slot.bird}
              generation={generation + 1}
              childIndex={2 * childIndex + offset}
              context={context}
            />
          )}
        </View>
      ))}
    </View>
  );
}

export function PedigreeTree({ bird }: { bird: Bird }) {
  const wording = useWording();
  const { t } = wording;
  const loft = useLoft();
  const go = useGo();
  const { openForm } = useEdit();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const tree = buildAncestorTree(loft, bird);

  const knownGenerationCount = tree.generations.filter((slots) => slots.some((slot) => slot.bird)).length;
  const columnNames = COLUMN_NAMES.slice(0, knownGenerationCount + 1);
  const contentWidth = Math.min(width, PAGE_MAX_WIDTH) - 2 * PAGE_PADDING;
  const fittedWidth = Math.floor((contentWidth + COLUMN_GAP) / columnNames.length) - COLUMN_GAP;
  const columnWidth = Math.max(fittedWidth, COLUMN_MIN_WIDTH * fontScale);
  const context: TreeContext = {
    loft,
    wording,
    columnWidth,
    onOpenBird: ({ id }) => go('Bird', { id }),
    onEditParents: (child) => openForm(<BirdForm bird={child} />),
  };

  return (
    <View className="gap-2">
      {columnWidth > fittedWidth && <Text variant="muted">{t('pedigree.swipe')}</Text>}
      <View className="-mx-4">
        <ScrollView horizontal testID="pedigree-tree">
          <View className="gap-1 px-4 pb-2">
            <View aria-hidden className="flex-row gap-1">
              {columnNames.map((name) => (
                <Text
                  key={name}
                  style={{ width: columnWidth }}
                  className="font-semibold text-xs text-muted-foreground"
                >
                  {t(`pedigree.columns.${name}`)}
                </Text>
              ))}
            </View>
            <ParentBranches tree={tree} child={bird} generation={0} childIndex={0} context={context} />
          </View>
        </ScrollView>
      </View>
      <PedigreeNotes bird={bird} tree={tree} />
    </View>
  );
}
