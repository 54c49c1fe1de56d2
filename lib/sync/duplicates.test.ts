import { ringKey } from '@/lib/birds/ring';
import { childrenOf, pairsOfBird } from '@/lib/loft/relations';
import { loftOf } from '@/lib/loft/tables';
import { MAX_NOTES } from '@/lib/records/fields';
import { createFinanceEntry } from '@/test/support/entry-records';
import { make, makeBird, openTestLoft } from '@/test/support/test-loft';

import {
  findDanglingReferences,
  findDuplicatePair,
  listConflictingGroups,
  listEntries,
  mergeDuplicates,
} from './duplicates';

const makeDuplicates = (originalFields = {}, duplicateFields = {}, ring = 'A 1') => ({
  original: makeBird(ring, { sex: 'cock', ...originalFields }),
  duplicate: makeBird(ring, { sex: 'cock', ...duplicateFields }),
});

async function mergeInLoft(pairs, { otherRecords = [], fieldsFromDuplicate = [] } = {}) {
  const { store, loft } = await openTestLoft();
  await store.receive(() => ({ records: [...pairs.flatMap(Object.values), ...otherRecords] }));
  const saved = await store.commit(mergeDuplicates(pairs, fieldsFromDuplicate), {
    isRepair: true,
    agreed: () => true,
  });
  return { store, loft, saved, mergedBird: loft.get('bird', pairs[0].original.id) };
}

const makeLinkedRecords = ({ id }) => [
  makeBird(id, { fatherId: id }),
  make('pair', { cockId: id, henId: 'hen-1', season: 2026, startedOn: '2026-02-01' }),
  make('photo', { birdId: id, localUri: 'photos/1.jpg', takenAt: '2026-05-01' }),
  make('healthEntry', { birdId: id, date: '2026-05-01', kind: 'observation' }),
  make('showResult', { birdId: id, date: '2026-05-01', showName: 'Lipsia' }),
];

test('the merged bird has the young, pairs and entries of both', async () => {
  const pair = makeDuplicates();
  const { loft } = await mergeInLoft([pair], {
    otherRecords: Object.values(pair).flatMap(makeLinkedRecords),
  });
  expect([childrenOf, pairsOfBird, listEntries].map((list) => list(loft, pair.original.id).length)).toEqual([
    2, 2, 6,
  ]);
  expect(loft.get('bird', pair.duplicate.id)).toBeUndefined();
});

test('empty fields are filled from the duplicate', async () => {
  const { mergedBird } = await mergeInLoft([
    makeDuplicates({ sex: 'unknown', origin: 'Own' }, { hatchDate: '2024-05-01' }),
  ]);
  expect(mergedBird).toMatchObject({ sex: 'cock', origin: 'Own', hatchDate: '2024-05-01' });
});

test('notes and marks are combined', async () => {
  const { mergedBird } = await mergeInLoft([
    makeDuplicates({ notes: 'Calm' }, { notes: 'Limps', marked: true }),
  ]);
  expect(mergedBird).toMatchObject({ notes: 'Calm\n\nLimps', marked: true });
});

test('only fields with two different values need a choice', () => {
  const pair = makeDuplicates(
    { origin: 'Own', notes: 'Calm' },
    { origin: 'Bought', hatchDate: '2024-05-01' },
  );
  expect(listConflictingGroups(loftOf([]), pair)).toEqual([['origin']]);
});

test('a chosen field is taken from the duplicate', async () => {
  const pair = makeDuplicates({ origin: 'Own' }, { origin: 'Bought' });
  expect((await mergeInLoft([pair], { fieldsFromDuplicate: ['origin'] })).mergedBird.origin).toBe('Bought');
});

test('two copies of a family merge in one step', async () => {
  const fathers = makeDuplicates({}, {}, 'F 1');
  const sons = makeDuplicates({ fatherId: fathers.duplicate.id }, { fatherId: fathers.original.id });
  const { loft, mergedBird } = await mergeInLoft([sons, fathers]);
  expect(loft.all('bird')).toHaveLength(2);
  expect(mergedBird.fatherId).toBe(fathers.original.id);
});

test('a merged bird does not become its own father', async () => {
  const pair = makeDuplicates();
  pair.original.fatherId = pair.duplicate.id;
  expect((await mergeInLoft([pair])).mergedBird.fatherId).toBeUndefined();
});

test('a merge that would make a hen a father is refused', async () => {
  const pair = makeDuplicates({ sex: 'hen' });
  const merging = mergeInLoft([pair], { otherRecords: [makeBird('B 1', { fatherId: pair.duplicate.id })] });
  await expect(merging).rejects.toMatchObject({ key: 'birds.errors.parentNot.cock' });
});

test('notes that are too long together are refused, not truncated', async () => {
  const merging = mergeInLoft([makeDuplicates({ notes: 'a'.repeat(MAX_NOTES) }, { notes: 'b' })]);
  await expect(merging).rejects.toMatchObject({ key: 'sync.duplicate.notesTooLong' });
});

test('undo restores both birds', async () => {
  const { store, loft, saved } = await mergeInLoft([makeDuplicates()]);
  await store.undo(saved);
  expect(loft.all('bird')).toHaveLength(2);
});

test('the surviving bird does not depend on the order of arrival', () => {
  const birds = Object.values(makeDuplicates());
  const findPair = (records) => findDuplicatePair(loftOf(records), ringKey(birds[0]));
  expect(findPair(birds).original).toBe(findPair([...birds].reverse()).original);
});

test('a purchase that was booked for both birds counts once', async () => {
  const entries = [createFinanceEntry(), createFinanceEntry()];
  const pair = makeDuplicates({ purchaseEntryId: entries[0].id }, { purchaseEntryId: entries[1].id });
  const { loft } = await mergeInLoft([pair], { otherRecords: entries });
  expect(loft.all('financeEntry')).toEqual([entries[0]]);
});

test('a reference to a bird that was merged twice leads to the surviving bird', () => {
  const survivor = makeBird('A 1');
  const second = { ...makeBird('A 1', { mergedIntoId: survivor.id }), deleted: true };
  const third = { ...makeBird('A 1', { mergedIntoId: second.id }), deleted: true };
  const loft = loftOf([survivor, second, third, makeBird('Y 1', { fatherId: third.id })]);
  expect(findDanglingReferences(loft, third.id)?.target).toBe(survivor);
});

test.each([
  [{ greyed: true }, { greyed: true, ancestorOnly: true }],
  [{ greyed: true, ancestorOnly: true }, { greyed: false }],
])('merging %j with %j does not give an ancestor only', async (originalFields, duplicateFields) => {
  const { mergedBird } = await mergeInLoft([makeDuplicates(originalFields, duplicateFields)]);
  expect(mergedBird.ancestorOnly).toBeUndefined();
});
