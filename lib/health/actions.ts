import { compact } from 'es-toolkit';

import { ringWithYear } from '@/lib/birds/ring';
import { changed, deletion, newRecord, removed, type Action, type ActionContext } from '@/lib/loft/action';
import type { Loft } from '@/lib/loft/loft';
import type { Bird, HealthEntry } from '@/lib/records';
import { message, Refusal } from '@/lib/text/message';
import type { Day } from '@/lib/time/day';

import { listGroupEntries, type HealthDetails } from './groups';

const getEntries = (loft: Loft, ids: readonly string[]) =>
  compact(ids.map((id) => loft.get('healthEntry', id)));

/**
 * Returns the `birds` that had not hatched or arrived on `date`, after the user agrees to exclude them:
 * a backdated entry for the whole flock must not put them on a vaccination list. An entry that holds
 * only birds that arrived later is valid, since it records what their previous keeper did.
 */
function confirmAbsentBirds(
  birds: readonly Bird[],
  totalCount: number,
  date: Day,
  { confirm }: ActionContext,
): Bird[] {
  const isUnhatched = ({ hatchDate = date }: Bird) => hatchDate > date;
  const absentBirds = birds.filter((bird) => isUnhatched(bird) || (bird.arrivedOn ?? date) > date);
  const [exampleBird] = absentBirds;
  if (!exampleBird) return [];
  if (absentBirds.length === totalCount) {
    const unhatchedBird = absentBirds.find(isUnhatched);
    if (unhatchedBird)
      throw new Refusal('health.errors.beforeHatch', { ring: ringWithYear(unhatchedBird) }, 'date');
    return [];
  }
  const params = { count: absentBirds.length, ring: ringWithYear(exampleBird) };
  confirm({
    title: message('health.absent.title', params),
    body: [message('health.absent.body', params)],
    agree: message('health.absent.agree'),
  });
  return absentBirds;
}

/**
 * Replaces the entries `entryIds` (empty for a new entry), so that each of `birdIds` has exactly one entry
 * with `details`. A bird that already has an identical entry gets no second one.
 */
export const saveHealthEntries =
  (entryIds: readonly string[], birdIds: readonly string[], details: HealthDetails): Action =>
  (loft, context) => {
    const entries = getEntries(loft, entryIds);
    const isDateChanged = entries[0]?.date !== details.date;
    if (isDateChanged && details.date > context.today) throw new Refusal('invalid.future', {}, 'date');

    const validatedBirdIds = new Set(isDateChanged ? [] : entries.map(({ birdId }) => birdId));
    const birdsToValidate = compact(
      birdIds.filter((id) => !validatedBirdIds.has(id)).map((id) => loft.get('bird', id)),
    );
    const pendingBirdIds = new Set(birdIds);
    for (const bird of confirmAbsentBirds(birdsToValidate, birdIds.length, details.date, context))
      pendingBirdIds.delete(bird.id);

    const editedIds = new Set(entryIds);
    for (const entry of listGroupEntries(loft, details)) {
      if (!editedIds.has(entry.id)) pendingBirdIds.delete(entry.birdId);
    }

    const records: HealthEntry[] = [];
    for (const entry of entries) {
      records.push(
        pendingBirdIds.has(entry.birdId) ? changed(entry, { batch: undefined, ...details }) : removed(entry),
      );
      pendingBirdIds.delete(entry.birdId);
    }
    for (const birdId of pendingBirdIds) {
      if (loft.get('bird', birdId))
        records.push(newRecord('healthEntry', context.newId(), { ...details, birdId }));
    }
    return records;
  };

export const deleteHealthEntries =
  (entryIds: readonly string[]): Action =>
  (loft, { confirm }) => {
    const entries = getEntries(loft, entryIds);
    const count = entries.length;
    confirm(deletion(message('health.delete.title'), count > 1 && message('health.delete.birds', { count })));
    return entries.map(removed);
  };
