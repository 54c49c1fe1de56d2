import { compact, isEqual, mapValues, sortBy, uniq } from 'es-toolkit';

import { birdsByRingKey, ringKey } from '@/lib/birds/ring';
import { breedName, colourName } from '@/lib/catalogue';
import { existing, removed, type Action } from '@/lib/loft/action';
import type { Loft } from '@/lib/loft/loft';
import { childrenOf, healthOfBird, pairsOfBird, photosOfBird, resultsOfBird } from '@/lib/loft/relations';
import type { Bird, StoredRecord } from '@/lib/records';
import { MAX_NOTES } from '@/lib/records/fields';
import { Refusal } from '@/lib/text/message';

import { removeDiscardedPrices } from './dependents';
import { getField, groupFields, listDifferingFields, pickFields } from './field-groups';

const BIRD_REFERENCE_FIELDS = ['fatherId', 'motherId', 'cockId', 'henId', 'birdId'];
/** The values of both birds are combined, so these never need a choice. */
const COMBINED_FIELDS = ['notes', 'marked'];

/** Two birds with the same ring. */
export interface DuplicatePair {
  /** The older record. Every device keeps the same one, so concurrent merges cannot delete both. */
  original: Bird;
  duplicate: Bird;
}

export function findDuplicatePair(loft: Loft, key: string): DuplicatePair | undefined {
  const [original, duplicate] = sortBy(birdsByRingKey(loft, key), ['createdAt', 'id']);
  return original && duplicate && { original, duplicate };
}

export const listEntries = (loft: Loft, birdId: string): StoredRecord[] => [
  ...photosOfBird(loft, birdId),
  ...healthOfBird(loft, birdId),
  ...resultsOfBird(loft, birdId),
];

const listReferringRecords = (loft: Loft, birdId: string): StoredRecord[] => [
  ...childrenOf(loft, birdId),
  ...pairsOfBird(loft, birdId),
  ...listEntries(loft, birdId),
];

/** `undefined` for an empty field. References compare by ring or name, since their targets may be duplicates too. */
function getComparableValue(loft: Loft, bird: Bird, field: string): unknown {
  switch (field) {
    case 'fatherId':
    case 'motherId': {
      const parent = loft.get('bird', bird[field]);
      return parent && ringKey(parent);
    }
    case 'breedId':
      return breedName(loft, bird.breedId, 'en');
    case 'colourId':
      return colourName(loft, bird.colourId, 'en');
    case 'sex':
      return bird.sex === 'unknown' ? undefined : bird.sex;
    default:
      return getField(bird, field) === '' ? undefined : getField(bird, field);
  }
}

function compareBirds(loft: Loft, { original, duplicate }: DuplicatePair) {
  const missingFields: string[] = [];
  const conflictingGroups: string[][] = [];
  const fields = listDifferingFields(original, duplicate).filter((field) => !COMBINED_FIELDS.includes(field));
  for (const group of groupFields(fields)) {
    const getValues = (bird: Bird) => group.map((field) => getComparableValue(loft, bird, field));
    // An entry made only for a pedigree says nothing about the bird's time in the flock.
    const isEmpty = (bird: Bird) =>
      group.includes('ancestorOnly')
        ? bird.ancestorOnly
        : getValues(bird).every((value) => value === undefined);
    if (isEmpty(duplicate) || isEqual(getValues(original), getValues(duplicate))) continue;
    if (isEmpty(original)) missingFields.push(...group);
    else conflictingGroups.push(group);
  }
  return { missingFields, conflictingGroups };
}

/** The groups of fields that both birds have filled in, with different values. */
export const listConflictingGroups = (loft: Loft, pair: DuplicatePair): string[][] =>
  compareBirds(loft, pair).conflictingGroups;

function combineBirds(loft: Loft, pair: DuplicatePair, fieldsFromDuplicate: readonly string[]): Bird {
  const { original, duplicate } = pair;
  const notes = uniq(compact([original.notes, duplicate.notes])).join('\n\n');
  if (notes.length > MAX_NOTES)
    throw new Refusal('sync.duplicate.notesTooLong', { ring: original.ringNumber });
  return {
    ...original,
    ...pickFields(duplicate, [...compareBirds(loft, pair).missingFields, ...fieldsFromDuplicate]),
    notes,
    marked: original.marked || duplicate.marked,
  };
}

/** Clears a reference that would point to the record itself. */
function redirectReferences(
  record: StoredRecord,
  replacementIds: ReadonlyMap<unknown, string>,
): StoredRecord {
  const fields = BIRD_REFERENCE_FIELDS.filter((field) => field in record);
  const references = mapValues(pickFields(record, fields), (id) => {
    const targetId = replacementIds.get(id) ?? id;
    return targetId === record.id ? undefined : targetId;
  });
  return { ...record, ...references };
}

/** Moves each duplicate's young, pairs and entries to its original, whose empty fields it also fills. */
export const mergeDuplicates =
  (pairs: readonly DuplicatePair[], fieldsFromDuplicate: readonly string[] = []): Action =>
  (loft, context) => {
    const replacementIds = new Map(pairs.map(({ original, duplicate }) => [duplicate.id, original.id]));
    const changes = new Map<string, StoredRecord>();
    for (const id of replacementIds.keys()) {
      for (const record of listReferringRecords(loft, id)) {
        changes.set(record.id, redirectReferences(record, replacementIds));
      }
    }
    for (const [duplicateId, originalId] of replacementIds) {
      const pair = {
        original: existing(loft, 'bird', originalId),
        duplicate: existing(loft, 'bird', duplicateId),
      };
      changes.set(
        originalId,
        redirectReferences(combineBirds(loft, pair, fieldsFromDuplicate), replacementIds),
      );
      changes.set(duplicateId, removed({ ...pair.duplicate, mergedIntoId: originalId }));
    }
    const versions = pairs.flatMap(({ original, duplicate }) => [original, duplicate]);
    return removeDiscardedPrices(loft, versions, [...changes.values()], context);
  };

/** The id of the bird that a deleted duplicate was merged into. */
export function getMergeTargetId(record: StoredRecord | undefined): string | undefined {
  const targetId = record?.deleted && getField(record, 'mergedIntoId');
  return typeof targetId === 'string' ? targetId : undefined;
}

/** Follows a chain of merges. An imported file can make the chain cyclic. */
function findMergeSurvivor(loft: Loft, duplicateId: string): Bird | undefined {
  const chainIds = new Set([duplicateId]);
  for (const id of chainIds) {
    const targetId = getMergeTargetId(loft.stored(id));
    if (!targetId) return loft.get('bird', id);
    chainIds.add(targetId);
  }
}

/** Records that another device attached to a duplicate before it learnt of the merge. */
export interface DanglingReferences {
  duplicateId: string;
  target: Bird;
  records: StoredRecord[];
}

export function findDanglingReferences(loft: Loft, duplicateId: string): DanglingReferences | undefined {
  const records = listReferringRecords(loft, duplicateId);
  if (records.length === 0) return undefined;
  const target = findMergeSurvivor(loft, duplicateId);
  return target && { duplicateId, target, records };
}

export const repairDanglingReferences =
  ({ duplicateId, target }: DanglingReferences): Action =>
  (loft) =>
    listReferringRecords(loft, duplicateId).map((record) =>
      redirectReferences(record, new Map([[duplicateId, target.id]])),
    );
