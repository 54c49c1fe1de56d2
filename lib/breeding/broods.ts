import { changed, deletion, existing, newRecord, removed, upserted, type Action } from '@/lib/loft/action';
import type { Loft } from '@/lib/loft/loft';
import { youngOfBrood } from '@/lib/loft/relations';
import type { Bird, Brood, EggLoss, FieldsOf } from '@/lib/records';
import { message, Refusal } from '@/lib/text/message';
import { plusDays, yearOf, type Day } from '@/lib/time/day';

import { eggsInNest, hatchDayOf, unringedChicks } from './nest';
import { reparentYoung } from './pairs';

/** Sitting starts with the second egg, so chicks come up to two days after the expected day. */
const DAYS_HATCHING_LATE = 2;

export const saveBrood =
  (id: string | undefined, fields: Omit<FieldsOf<'brood'>, 'season'>): Action =>
  (loft, context) => {
    const before = loft.get('brood', id);
    const hatchedOn = fields.hatched ? { ...before, ...fields }.hatchedOn : undefined;
    const hatchDay = hatchedOn ?? fields.expectedHatch;
    // Young are ringed and counted in the year in which they hatch, also from eggs laid in December.
    const season = before && hatchDayOf(before) === hatchDay ? before.season : yearOf(hatchDay);
    const brood = upserted(loft, 'brood', id ?? context.newId(), { ...fields, hatchedOn, season });
    const newParents = before && before.pairId !== brood.pairId && loft.get('pair', brood.pairId);
    return [
      changed(brood, { fosterPairId: brood.fosterPairId === brood.pairId ? undefined : brood.fosterPairId }),
      ...(newParents ? reparentYoung(loft, [brood], newParents, context) : []),
    ];
  };

export const deleteBrood =
  (id: string): Action =>
  (loft, { confirm }) => {
    const count = youngOfBrood(loft, id).length;
    confirm(deletion(message('broods.delete.title'), count > 0 && message('broods.delete.young', { count })));
    // The young keep `broodId`, so that they return with the brood if a sync conflict restores it.
    return [removed(existing(loft, 'brood', id))];
  };

const changeBrood =
  (id: string, change: (brood: Brood, today: Day) => Partial<Brood>): Action =>
  (loft, { today }) => {
    const brood = existing(loft, 'brood', id);
    return [changed(brood, change(brood, today))];
  };

const losing = ({ lostEggs = [] }: Brood, loss: EggLoss, count: number) => ({
  lostEggs: [...lostEggs, ...Array<EggLoss>(count).fill(loss)],
});

function takeEggs(brood: Brood, count: number): number {
  if (count > eggsInNest(brood)) throw new Refusal('broods.errors.noEggLeft');
  return count;
}

export const recordCandling = (id: string, clear: number) =>
  changeBrood(id, (brood) => ({ candled: true, ...losing(brood, 'clear', takeEggs(brood, clear)) }));

export const recordEggLoss = (id: string, loss: Exclude<EggLoss, 'brokenFertile'>, count = 1) =>
  changeBrood(id, (brood) =>
    losing(brood, loss === 'broken' && brood.candled ? 'brokenFertile' : loss, takeEggs(brood, count)),
  );

export const withdrawEggLoss = (id: string, place: number) =>
  changeBrood(id, ({ lostEggs }) => ({ lostEggs: lostEggs?.filter((_, each) => each !== place) }));

/** A hatch that is recorded late counts from the expected day, since ringing early does no harm and late does. */
export const recordHatch = (id: string, count: number) =>
  changeBrood(id, (brood, today) => {
    const isPrompt =
      !brood.hatched && today > brood.layDate && today <= plusDays(brood.expectedHatch, DAYS_HATCHING_LATE);
    return {
      hatched: brood.hatched + takeEggs(brood, count),
      hatchedOn: isPrompt ? today : brood.hatchedOn,
      season: isPrompt ? yearOf(today) : brood.season,
    };
  });

/** A `change` of -1 takes a death back. */
export const recordChickDeath = (id: string, change: 1 | -1 = 1) =>
  changeBrood(id, ({ died = 0 }) => ({ died: Math.max(0, died + change) }));

export const recordWeaning = (id: string) => changeBrood(id, (_, today) => ({ weanedOn: today }));

export const moveToFosters = (id: string, fosterPairId: string | undefined) =>
  changeBrood(id, ({ pairId }) => ({ fosterPairId: fosterPairId === pairId ? undefined : fosterPairId }));

/** What every youngster of a brood starts with. */
export function nestlingOf(loft: Loft, brood: Brood, today: Day) {
  const pair = loft.get('pair', brood.pairId);
  const [sire, dam] = [loft.get('bird', pair?.cockId), loft.get('bird', pair?.henId)];
  const isCross = sire?.breedId && dam?.breedId && sire.breedId !== dam.breedId;
  const hatchDate = hatchDayOf(brood) < today ? hatchDayOf(brood) : today;
  return {
    fatherId: pair?.cockId,
    motherId: pair?.henId,
    breedId: isCross ? undefined : (sire?.breedId ?? dam?.breedId),
    // The colour shows only when the feathers grow.
    colourId: undefined,
    hatchDate,
    ringYear: yearOf(hatchDate),
  } satisfies Partial<Bird>;
}

export const addYoung =
  (broodId: string, young: readonly FieldsOf<'bird'>[]): Action =>
  (loft, { newId, confirm }) => {
    const brood = existing(loft, 'brood', broodId);
    const more = Math.max(0, young.length - unringedChicks(loft, brood));
    const hatched = brood.hatched + more;
    if (more > Math.max(0, eggsInNest(brood))) throw new Refusal('broods.errors.noEggForYoung');
    if (more) {
      confirm({
        title: message('broods.raise.title'),
        body: [message('broods.raise.body', { before: brood.hatched, hatched })],
        agree: message('broods.raise.agree', { hatched }),
      });
    }
    return [
      ...young.map((fields) => newRecord('bird', newId(), { ...fields, broodId })),
      changed(brood, { hatched }),
    ];
  };
