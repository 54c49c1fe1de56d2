import { dotted } from '@/lib/birds/labels';
import { matesOf, placeOf } from '@/lib/breeding/labels';
import { eggsInNest, unringedChicks } from '@/lib/breeding/nest';
import type { Loft } from '@/lib/loft/loft';
import { youngOfBrood } from '@/lib/loft/relations';
import type { Brood } from '@/lib/records';
import type { Wording } from '@/lib/text/wording';

import type { CalendarEntry } from './entries';

/** The title of `entry`, in the app and in the device calendar. */
export function formatEntryTitle(loft: Loft, { kind, record }: CalendarEntry, wording: Wording): string {
  const { t } = wording;
  switch (kind) {
    case 'ringing':
      return `${t('broods.ringingDay')}: ${placeOf(loft, record, wording)}`;
    case 'hatch':
      return `${t(record.hatched ? 'broods.hatched' : 'calendar.expectedHatch')}: ${placeOf(loft, record, wording)}`;
    case 'show':
      return record.name;
    case 'event':
      return record.title;
  }
}

function formatHatchProgress(brood: Brood, { t }: Wording): string {
  return brood.hatched
    ? t('calendar.chickCount', { count: brood.hatched })
    : t('calendar.eggCount', { count: eggsInNest(brood) });
}

function formatRingingProgress(loft: Loft, brood: Brood, { t }: Wording): string {
  const unringedCount = unringedChicks(loft, brood);
  if (unringedCount > 0) return t('calendar.unringedCount', { count: unringedCount });
  const ringedCount = youngOfBrood(loft, brood.id).length;
  return ringedCount > 0 ? t('calendar.ringedCount', { count: ringedCount }) : t('calendar.notHatched');
}

/** The second line of `entry` in the app. */
export function formatEntryDetail(loft: Loft, { kind, record }: CalendarEntry, wording: Wording): string {
  if (kind === 'show') return dotted(wording.t('calendar.kinds.show'), record.place);
  if (kind === 'event') return wording.t('calendar.kinds.event');
  const parents = matesOf(loft, loft.get('pair', record.pairId), wording);
  const isInTitle = parents === placeOf(loft, record, wording);
  return dotted(
    kind === 'hatch' ? formatHatchProgress(record, wording) : formatRingingProgress(loft, record, wording),
    !isInTitle && parents,
    record.fosterPairId && wording.t('broods.fostered'),
  );
}
