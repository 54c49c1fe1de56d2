import { birdsWithRing, ringWithYear } from '@/lib/birds/ring';
import { hatchedTooLate } from '@/lib/birds/rules';
import { newRecord } from '@/lib/loft/action';
import type { Loft } from '@/lib/loft/loft';
import { childrenOf } from '@/lib/loft/relations';
import type { Bird, FieldsOf } from '@/lib/records';

import type { BirdRow } from './bird-rows';

/** The fields that an import fills in where an existing bird has no value. */
const MERGED_FIELDS = [
  'sex',
  'hatchDate',
  'breedId',
  'colourId',
  'fatherId',
  'motherId',
  'origin',
  'arrivedOn',
  'notes',
] as const;
export type ComparedField = (typeof MERGED_FIELDS)[number] | 'greyed';

/** A bird as the import would save it. The steps of planning mutate `bird`, which is always a copy. */
export interface Draft {
  bird: Bird;
  /** The stored record, if the loft already has this ring. */
  existing?: Bird;
  /** Absent for a bird that the file names only as a parent. */
  row?: BirdRow;
  /** Fields in which the file differs from the stored record, whose values are kept. */
  conflicts: ComparedField[];
}

export type RowDraft = Draft & { row: BirdRow };

const isSet = (bird: Partial<Bird>, field: ComparedField): boolean =>
  Boolean(bird[field]) && !(field === 'sex' && bird.sex === 'unknown');

/** The stored parents and children of a bird, with the values that earlier rows have filled in. */
interface Relatives {
  parents: Bird[];
  children: Bird[];
}

/** A parent or child that rules out the sex or hatch date of `bird`. */
function findContradictingRelative(
  { parents, children }: Relatives,
  bird: Bird,
  field: ComparedField,
): Bird | undefined {
  if (field === 'sex')
    return children.find((child) => bird.sex !== (child.fatherId === bird.id ? 'cock' : 'hen'));
  if (field !== 'hatchDate') return undefined;
  return (
    parents.find((parent) => hatchedTooLate(parent, bird)) ??
    children.find((child) => hatchedTooLate(bird, child))
  );
}

function mergeIntoExisting(
  existing: Bird,
  relatives: Relatives,
  row: BirdRow,
  fields: FieldsOf<'bird'>,
): RowDraft {
  let bird = { ...existing };
  const conflicts: ComparedField[] = [];
  for (const field of MERGED_FIELDS) {
    if (!isSet(fields, field) || fields[field] === existing[field]?.trim()) continue;
    if (isSet(existing, field)) {
      conflicts.push(field);
      continue;
    }
    const filled = { ...bird, [field]: fields[field] };
    const relative = findContradictingRelative(relatives, filled, field);
    if (relative) row.source.report('conflictsWithRelative', { ring: ringWithYear(relative) });
    else bird = filled;
  }

  const { greyed = false, greyedAt, departureReason, ancestorOnly } = fields;
  if (existing.ancestorOnly && !ancestorOnly) {
    // An earlier file named this bird only as a parent, and this one lists it.
    bird = { ...bird, greyed, greyedAt, departureReason, ancestorOnly };
  } else if (greyed && !existing.greyed) {
    conflicts.push('greyed');
  }
  return { bird, existing, row, conflicts };
}

/** Each draft is a new bird, or the loft's bird of that ring with its empty fields filled. */
export function createDraftFactory(loft: Loft, newId: () => string) {
  const mergedBirds = new Map<string, Bird>();
  const getLatest = (bird: Bird) => mergedBirds.get(bird.id) ?? bird;
  const getRelatives = ({ id, fatherId, motherId }: Bird): Relatives => ({
    parents: [fatherId, motherId].flatMap((parentId) => loft.get('bird', parentId) ?? []).map(getLatest),
    children: childrenOf(loft, id).map(getLatest),
  });

  return (row: BirdRow, fields: FieldsOf<'bird'>): RowDraft => {
    const [existing] = birdsWithRing(loft, fields);
    if (!existing) return { bird: newRecord('bird', newId(), fields), row, conflicts: [] };
    const draft = mergeIntoExisting(existing, getRelatives(existing), row, fields);
    mergedBirds.set(existing.id, draft.bird);
    return draft;
  };
}

/** The fields that the import changes in an existing bird. */
export function listAddedFields({ bird, existing }: Draft): ComparedField[] {
  if (!existing) return [];
  const added: ComparedField[] = MERGED_FIELDS.filter((field) => bird[field] !== existing[field]);
  return bird.ancestorOnly === existing.ancestorOnly ? added : [...added, 'greyed'];
}
