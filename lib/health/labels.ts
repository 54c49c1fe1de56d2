import { linkedRing } from '@/lib/birds/labels';
import type { Loft } from '@/lib/loft/loft';
import type { Wording } from '@/lib/text/wording';

/** The ring of `firstBirdId` if `count` is 1, otherwise the count, such as `64 birds`. */
export const formatBirdSelection = (
  loft: Loft,
  firstBirdId: string,
  count: number,
  wording: Wording,
): string =>
  count === 1 ? linkedRing(loft, firstBirdId, wording) : wording.t('birds.count.birds', { count });
