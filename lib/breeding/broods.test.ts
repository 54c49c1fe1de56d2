import { openBreedingLoft } from '@/test/support/breeding-loft';

import { addYoung, deleteBrood, nestlingOf, recordEggLoss, recordHatch, saveBrood } from './broods';

const YOUNGSTER = { ringNumber: 'Y 1', ringYear: 2026 };

test('hatched cannot exceed eggs', async () => {
  const { run, brood } = await openBreedingLoft();
  await expect(run(saveBrood(brood.id, { ...brood, hatched: 3 }))).rejects.toMatchObject({
    key: 'broods.errors.moreThanEggs',
    field: 'hatched',
  });
});

test('hatched cannot drop below the ringed count', async () => {
  const { run, brood } = await openBreedingLoft({ hatched: 1 });
  await run(addYoung(brood.id, [YOUNGSTER]));
  await expect(run(saveBrood(brood.id, { ...brood, hatched: 0 }))).rejects.toThrow(
    'broods.errors.fewerThanKnown',
  );
});

test('the expected hatch must follow the lay date', async () => {
  const { run, brood } = await openBreedingLoft();
  await expect(run(saveBrood(brood.id, { ...brood, expectedHatch: '2026-04-30' }))).rejects.toThrow(
    'broods.errors.beforeLaying',
  );
});

test('a youngster starts with the parents, breed and hatch date of its brood', async () => {
  const { loft, cock, hen, brood } = await openBreedingLoft();
  expect(nestlingOf(loft, brood, '2026-06-01')).toEqual({
    fatherId: cock.id,
    motherId: hen.id,
    breedId: 'show-homer',
    hatchDate: '2026-05-19',
    ringYear: 2026,
  });
});

test('adding a youngster beyond hatched requires confirmation', async () => {
  const { store, brood } = await openBreedingLoft();
  await expect(store.commit(addYoung(brood.id, [YOUNGSTER]))).rejects.toThrow('broods.raise.title');
});

test('a confirmed youngster beyond hatched raises hatched', async () => {
  const { loft, run, brood } = await openBreedingLoft();
  await run(addYoung(brood.id, [YOUNGSTER]));
  expect(loft.get('brood', brood.id).hatched).toBe(1);
});

test('a youngster is rejected when every egg is accounted for', async () => {
  const { run, brood } = await openBreedingLoft({ lostEggs: ['clear', 'clear'] });
  await expect(run(addYoung(brood.id, [YOUNGSTER]))).rejects.toThrow('broods.errors.noEggForYoung');
});

test('an egg that breaks after candling stays fertile', async () => {
  const { loft, run, brood } = await openBreedingLoft({ candled: true });
  await run(recordEggLoss(brood.id, 'broken'));
  expect(loft.get('brood', brood.id).lostEggs).toEqual(['brokenFertile']);
});

test.each([
  ['2026-05-20', '2026-05-20'],
  ['2026-05-25', undefined],
])('a hatch expected on 2026-05-19 and recorded on %s sets hatchedOn to %s', async (today, expected) => {
  const { loft, run, world, brood } = await openBreedingLoft();
  world.now = new Date(`${today}T12:00:00`);
  await run(recordHatch(brood.id, 2));
  expect(loft.get('brood', brood.id)).toMatchObject({ hatched: 2, hatchedOn: expected });
});

test('deleting a brood keeps its young', async () => {
  const { loft, run, brood } = await openBreedingLoft();
  await run(addYoung(brood.id, [YOUNGSTER]));
  await run(deleteBrood(brood.id));
  expect(loft.all('bird')).toHaveLength(3);
});

describe('a brood laid in December', () => {
  const DECEMBER_DATES = { layDate: '2025-12-13', expectedHatch: '2025-12-31' };

  test('belongs to the season in which it is expected to hatch', async () => {
    const { run, pair } = await openBreedingLoft();
    const fields = { pairId: pair.id, eggs: 2, layDate: '2025-12-14', expectedHatch: '2026-01-01' };
    expect((await run(saveBrood(undefined, fields))).records[0].season).toBe(2026);
  });

  test('moves to the new season if it hatches after New Year', async () => {
    const { run, world, brood } = await openBreedingLoft({ ...DECEMBER_DATES, season: 2025 });
    world.now = new Date('2026-01-01T12:00:00');
    expect((await run(recordHatch(brood.id, 1))).records[0].season).toBe(2026);
  });
});
