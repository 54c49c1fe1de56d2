import { compact } from 'es-toolkit';
import { Pressable } from 'react-native';

import { cx } from '@/components/ui/cx';
import { Text } from '@/components/ui/text';
import { dotted, linkedRing } from '@/lib/birds/labels';
import { ringShowsYear, ringWithYear } from '@/lib/birds/ring';
import { colourName } from '@/lib/catalogue';
import type { Loft } from '@/lib/loft/loft';
import type { AncestorSlot } from '@/lib/pedigree/ancestor-tree';
import type { Bird } from '@/lib/records';
import { findBestResult, formatGrade } from '@/lib/shows/grades';
import type { Wording } from '@/lib/text/wording';

/** What all boxes of a tree share. They take it as props, so that 30 boxes need no 30 subscriptions. */
export interface TreeContext {
  loft: Loft;
  wording: Wording;
  columnWidth: number;
  onOpenBird(bird: Bird): void;
  onEditParents(child: Bird): void;
}

interface AncestorBoxProps {
  slot: AncestorSlot;
  child: Bird;
  /** Omits colour and grade. The last generation's boxes determine the height of the tree. */
  isCompact: boolean;
  context: TreeContext;
}

function listDetails(bird: Bird, isCompact: boolean, { loft, wording }: TreeContext): string[] {
  const year = !ringShowsYear(bird) && String(bird.ringYear);
  if (isCompact) return compact([year]);
  const bestResult = findBestResult(loft, bird.id);
  return compact([
    year,
    colourName(loft, bird.colourId, wording.language),
    bestResult && formatGrade(bestResult, wording),
  ]);
}

/** Opens the ancestor, or the form of `child` if the ancestor is unknown. */
export function AncestorBox({
  slot: { id, bird, sex, marker },
  child,
  isCompact,
  context,
}: AncestorBoxProps) {
  const { loft, wording, columnWidth, onOpenBird, onEditParents } = context;
  const { t } = wording;
  const details = bird ? listDetails(bird, isCompact, context) : [];
  const accessibilityLabel = dotted(
    t(`pedigree.parentOf.${sex}`, {
      child: child.ringNumber,
      parent: linkedRing(loft, id, wording, ringWithYear),
    }),
    ...details,
    marker && t('pedigree.repeated', { marker }),
  );
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      testID={marker ? 'repeated-ancestor' : 'ancestor'}
      onPress={() => (bird ? onOpenBird(bird) : onEditParents(child))}
      style={{ width: columnWidth }}
      className={cx(
        'min-h-11 justify-center rounded-lg border border-l-4 border-border py-1 pl-1.5 pr-1 active:opacity-60',
        sex === 'cock' ? 'border-l-cock' : 'border-l-hen',
        marker ? 'bg-primary-soft' : 'bg-card',
      )}
    >
      <Text tabular className={cx('text-sm', bird ? 'font-bold' : 'text-muted-foreground')}>
        {linkedRing(loft, id, wording)}
      </Text>
      {details.length > 0 && <Text className="text-xs text-muted-foreground">{details.join('\n')}</Text>}
      {marker ? (
        <Text className="font-bold text-xs text-primary">{t('pedigree.repeated', { marker })}</Text>
      ) : null}
    </Pressable>
  );
}
