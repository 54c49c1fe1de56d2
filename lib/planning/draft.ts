import { z } from 'zod';

import { day, id } from '@/lib/records/fields';
import { defineSetting } from '@/lib/storage/device-store';
import { daysBetween, type Day } from '@/lib/time/day';

import type { Couple } from './pairing';

/** An older draft belongs to the previous season. */
const MAX_DRAFT_AGE_DAYS = 180;

const coupleIdsSchema = z.object({ cockId: id, henId: id });
export type CoupleIds = z.infer<typeof coupleIdsSchema>;

const draftSchema = z.object({
  updatedOn: day,
  startedOn: day,
  /** A sex without a selection uses its marked birds. */
  selectedIds: z.object({ cock: z.array(id).optional(), hen: z.array(id).optional() }),
  pinned: z.array(coupleIdsSchema),
  forbidden: z.array(coupleIdsSchema),
  /** The breeder's own choices; `null` is no box. */
  boxIdByCock: z.record(id, id.nullable()),
  sameBreedOnly: z.boolean(),
  addMissingBoxes: z.boolean(),
});

/** The breeder's input to the season plan. */
export type PlanDraft = z.infer<typeof draftSchema>;

/** A device setting, so that planning needs no Full Access and survives a restart. */
export const planDraftSetting = defineSetting('planDraft', draftSchema.optional(), undefined);

export const createDraft = (today: Day): PlanDraft => ({
  updatedOn: today,
  startedOn: today,
  selectedIds: {},
  pinned: [],
  forbidden: [],
  boxIdByCock: {},
  sameBreedOnly: true,
  addMissingBoxes: true,
});

/** A pairing date that has passed since the last edit moves to today. */
export function resumeDraft(stored: PlanDraft | undefined, today: Day): PlanDraft {
  if (!stored || daysBetween(stored.updatedOn, today) > MAX_DRAFT_AGE_DAYS) return createDraft(today);
  return stored.updatedOn <= stored.startedOn && stored.startedOn < today
    ? { ...stored, startedOn: today }
    : stored;
}

export const getCoupleIds = ({ cock, hen }: Couple): CoupleIds => ({ cockId: cock.id, henId: hen.id });

const omitCouple = (couples: CoupleIds[], { cockId, henId }: CoupleIds) =>
  couples.filter((other) => other.cockId !== cockId || other.henId !== henId);

export const removeConstraint = (draft: PlanDraft, couple: CoupleIds): PlanDraft => ({
  ...draft,
  pinned: omitCouple(draft.pinned, couple),
  forbidden: omitCouple(draft.forbidden, couple),
});

/** Replaces any other pin of either bird. */
export const pinCouple = (draft: PlanDraft, couple: CoupleIds): PlanDraft => ({
  ...draft,
  pinned: [
    ...draft.pinned.filter(({ cockId, henId }) => cockId !== couple.cockId && henId !== couple.henId),
    couple,
  ],
  forbidden: omitCouple(draft.forbidden, couple),
});

export const forbidCouple = (draft: PlanDraft, couple: CoupleIds): PlanDraft => ({
  ...draft,
  pinned: omitCouple(draft.pinned, couple),
  forbidden: [...omitCouple(draft.forbidden, couple), couple],
});

/** Takes the box from any other cock for which it was chosen. A `boxId` of `null` is no box. */
export const setBox = (draft: PlanDraft, cockId: string, boxId: string | null): PlanDraft => ({
  ...draft,
  boxIdByCock: Object.fromEntries([
    ...Object.entries(draft.boxIdByCock).filter(([, otherId]) => otherId === null || otherId !== boxId),
    [cockId, boxId],
  ]),
});
