import { compact, uniq } from 'es-toolkit';

import type { Option } from '@/components/ui/option';
import { dotted } from '@/lib/birds/labels';
import { pairName } from '@/lib/breeding/labels';
import { activePairs, sortPairs } from '@/lib/breeding/pairs';
import type { Loft } from '@/lib/loft/loft';
import type { Wording } from '@/lib/text/wording';

/** The active pairs, and one more that may have ended. */
export const pairOptions = (loft: Loft, wording: Wording, alsoId?: string): Option<string>[] =>
  sortPairs(loft, uniq(compact([...activePairs(loft), loft.get('pair', alsoId)]))).map((pair) => ({
    value: pair.id,
    label: pairName(loft, pair, wording),
    detail: pair.active ? undefined : dotted(wording.t('pairs.ended'), String(pair.season)),
  }));
