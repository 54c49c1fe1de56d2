import fc from 'fast-check';

import { loftOf } from '@/lib/loft/tables';
import { openTestLoft } from '@/test/support/test-loft';

import { deleteHealthEntries, saveHealthEntries } from './actions';
import { healthFormSchema } from './form';
import { listBirdHealth, listHealthGroups, listHealthYears, listRecentProducts } from './groups';

const VACCINATION = {
  date: '2026-05-10',
  kind: 'vaccination',
  product: 'PMV',
  dose: '0.2 ml',
  batch: 'L1',
  notes: '',
};

async function createLoft() {
  const testLoft = await openTestLoft();
  const { loft, addBird, run } = testLoft;
  const birdIds = [(await addBird('A 1')).id, (await addBird('A 2')).id, (await addBird('A 3')).id];
  return {
    ...testLoft,
    birdIds,
    getEntryIds: () => loft.all('healthEntry').map(({ id }) => id),
    getTreatedBirdIds: () => loft.all('healthEntry').map(({ birdId }) => birdId),
    saveEntries: (entryIds, ids, fields = {}) =>
      run(saveHealthEntries(entryIds, ids, { ...VACCINATION, ...fields })),
  };
}

test('an entry for many birds gives each its own record', async () => {
  const { birdIds, saveEntries, getTreatedBirdIds } = await createLoft();
  await saveEntries([], birdIds);
  expect(getTreatedBirdIds()).toEqual(birdIds);
});

test('one undo removes the entry from all birds', async () => {
  const { store, birdIds, saveEntries, getEntryIds } = await createLoft();
  await store.undo(await saveEntries([], birdIds));
  expect(getEntryIds()).toEqual([]);
});

test('a bird that has the same entry gets no second one', async () => {
  const { birdIds, saveEntries, getTreatedBirdIds } = await createLoft();
  await saveEntries([], birdIds.slice(0, 1));
  await saveEntries([], birdIds);
  expect(getTreatedBirdIds()).toEqual(birdIds);
});

test('editing a group changes the records of all its birds', async () => {
  const { loft, birdIds, saveEntries, getEntryIds } = await createLoft();
  await saveEntries([], birdIds);
  const entryIds = getEntryIds();
  await saveEntries(entryIds, birdIds, { dose: '0.3 ml', batch: undefined });
  expect(loft.all('healthEntry').map(({ id, dose, batch }) => [id, dose, batch])).toEqual(
    entryIds.map((id) => [id, '0.3 ml', undefined]),
  );
});

test('editing the birds of a group adds and removes records', async () => {
  const { birdIds, saveEntries, getEntryIds, getTreatedBirdIds } = await createLoft();
  await saveEntries([], birdIds.slice(0, 2));
  await saveEntries(getEntryIds(), birdIds.slice(1));
  expect(getTreatedBirdIds()).toEqual(birdIds.slice(1));
});

test('editing the record of one bird leaves the rest of its group unchanged', async () => {
  const { loft, birdIds, saveEntries, getEntryIds } = await createLoft();
  await saveEntries([], birdIds);
  await saveEntries(getEntryIds().slice(0, 1), birdIds.slice(0, 1), { notes: 'Swelling' });
  expect(birdIds.map((id) => listBirdHealth(loft, id)[0].notes)).toEqual(['Swelling', '', '']);
});

test.each(['hatchDate', 'arrivedOn'])('a flock entry excludes a bird whose %s is later', async (field) => {
  const { addBird, birdIds, saveEntries, getTreatedBirdIds } = await createLoft();
  const laterBird = await addBird('B 1', { [field]: '2026-05-11' });
  await saveEntries([], [...birdIds, laterBird.id]);
  expect(getTreatedBirdIds()).toEqual(birdIds);
});

test('excluding a bird needs consent', async () => {
  const { store, addBird, birdIds } = await createLoft();
  const chick = await addBird('B 1', { hatchDate: '2026-05-11' });
  await expect(store.commit(saveHealthEntries([], [...birdIds, chick.id], VACCINATION))).rejects.toThrow(
    'health.absent.title',
  );
});

test('a bought bird can have an entry from before its arrival', async () => {
  const { addBird, saveEntries, getTreatedBirdIds } = await createLoft();
  const { id } = await addBird('B 1', { arrivedOn: '2026-05-11' });
  await saveEntries([], [id]);
  expect(getTreatedBirdIds()).toEqual([id]);
});

test('an entry from before its only bird hatched is refused', async () => {
  const { addBird, saveEntries } = await createLoft();
  const { id } = await addBird('B 1', { hatchDate: '2026-05-11' });
  await expect(saveEntries([], [id])).rejects.toMatchObject({
    key: 'health.errors.beforeHatch',
    field: 'date',
  });
});

test('a future date is refused', async () => {
  const { birdIds, saveEntries } = await createLoft();
  await expect(saveEntries([], birdIds, { date: '2026-06-02' })).rejects.toThrow('invalid.future');
});

test('an observation without text is refused', () => {
  const { error } = healthFormSchema.safeParse({
    birdIds: ['a'],
    date: '2026-05-10',
    kind: 'observation',
    notes: ' ',
  });
  expect(error.issues.map(({ path }) => path)).toEqual([['notes']]);
});

test('each recent product of a kind is offered once, with its latest dose', async () => {
  const { loft, birdIds, saveEntries } = await createLoft();
  await saveEntries([], birdIds, { date: '2025-09-01', dose: '0.5 ml' });
  await saveEntries([], birdIds);
  await saveEntries([], birdIds, { kind: 'treatment', product: 'Wormer' });
  expect(listRecentProducts(loft, 'vaccination')).toMatchObject([{ product: 'PMV', dose: '0.2 ml' }]);
});

test('the incrementally updated groups equal groups built from scratch', async () => {
  const summariseGroups = (loft) =>
    listHealthYears(loft).map((year) =>
      listHealthGroups(loft, year).map(({ key, entryCount }) => [key, entryCount]),
    );
  const editArbitrary = fc.record({
    isDeletion: fc.boolean(),
    entryCount: fc.nat(3),
    birdIndexes: fc.subarray([0, 1, 2], { minLength: 1 }),
    fields: fc.record({
      date: fc.constantFrom('2025-12-31', '2026-01-01'),
      product: fc.constantFrom('PMV', 'Pox'),
    }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(editArbitrary), async (edits) => {
      const { loft, run, birdIds, saveEntries, getEntryIds } = await createLoft();
      for (const { isDeletion, entryCount, birdIndexes, fields } of edits) {
        const entryIds = getEntryIds().slice(0, entryCount);
        if (isDeletion) await run(deleteHealthEntries(entryIds));
        else
          await saveEntries(
            entryIds,
            birdIndexes.map((index) => birdIds[index]),
            fields,
          );
        expect(summariseGroups(loft)).toEqual(summariseGroups(loftOf(loft.everything())));
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});
