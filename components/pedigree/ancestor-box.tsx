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

/** Wide enough for a short ring; `rem` follows the browser's text size. */
export const COLUMN_MIN_WIDTH_CLASS = 'min-w-[6.75rem]';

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
  context: TreeContext;
}

/** Opens the ancestor, or the form of `child` if the ancestor is unknown. */
export function AncestorBox({ slot: { id, bird, sex, marker }, child, context }: AncestorBoxProps) {
  const { loft, wording, columnWidth, onOpenBird, onEditParents } = context;
  const { t, language } = wording;
  const bestResult = findBestResult(loft, bird?.id);
  const detail = dotted(
    bird && !ringShowsYear(bird) && String(bird.ringYear),
    colourName(loft, bird?.colourId, language),
    bestResult && formatGrade(bestResult, wording),
  );
  const accessibilityLabel = dotted(
    t(`pedigree.parentOf.${sex}`, {
      child: child.ringNumber,
      parent: linkedRing(loft, id, wording, ringWithYear),
    }),
    detail,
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
        COLUMN_MIN_WIDTH_CLASS,
        'min-h-11 justify-center rounded-lg border border-l-4 border-border py-1 pl-1.5 pr-1 active:opacity-60',
        sex === 'cock' ? 'border-l-cock' : 'border-l-hen',
        marker ? 'bg-primary-soft' : 'bg-card',
      )}
    >
      <Text tabular className={cx('text-sm', bird ? 'font-bold' : 'text-muted-foreground')}>
        {linkedRing(loft, id, wording)}
      </Text>
      {detail ? <Text className="text-xs text-muted-foreground">{detail}</Text> : null}
      {marker ? (
        <Text className="font-bold text-xs text-primary">{t('pedigree.repeated', { marker })}</Text>
      ) : null}
    </Pressable>
  );
}
