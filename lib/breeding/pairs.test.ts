import { makePairInBox, openBreedingLoft } from '@/test/support/breeding-loft';

import { deleteBox } from './boxes';
import { offspringOfPair, offspringOfSeason } from './offspring';
import { activePairs, deletePair, savePair } from './pairs';

const SEASON = { season: 2026, startedOn: '2026-03-01' };

test('a pair of two cocks is rejected', async () => {
  const { run, cock } = await openBreedingLoft();
  await expect(run(savePair(undefined, { ...SEASON, cockId: cock.id, henId: cock.id }))).rejects.toThrow(
    'pairs.errors.not.hen',
  );
});

test('pairing an already paired bird asks to end the other pair', async () => {
  const { store, addBird, cock } = await openBreedingLoft();
  const hen = await addBird('H 2', { sex: 'hen' });
  await expect(
    store.commit(savePair(undefined, { ...SEASON, cockId: cock.id, henId: hen.id })),
  ).rejects.toThrow('pairs.taken.title');
});

test('taking an occupied box ends its pair after confirmation', async () => {
  const { loft, run, addBird, box } = await openBreedingLoft();
  const [cock, hen] = [await addBird('C 2', { sex: 'cock' }), await addBird('H 2', { sex: 'hen' })];
  await run(savePair(undefined, { ...SEASON, cockId: cock.id, henId: hen.id, nestBoxId: box.id }));
  expect(activePairs(loft)).toMatchObject([{ cockId: cock.id }]);
});

test('correcting the cock of a pair corrects the father of its young', async () => {
  const { loft, run, addBird, pair, brood } = await openBreedingLoft({ hatched: 1 });
  const child = await addBird('Y 1', { broodId: brood.id, fatherId: pair.cockId, motherId: pair.henId });
  const cock = await addBird('C 2', { sex: 'cock' });
  await run(savePair(pair.id, { ...pair, cockId: cock.id }));
  expect(loft.get('bird', child.id).fatherId).toBe(cock.id);
});

test('offspring are the young of its broods, plus young without a brood from its season', async () => {
  const { loft, addBird, pair, brood } = await openBreedingLoft({ hatched: 1 });
  const parents = { fatherId: pair.cockId, motherId: pair.henId };
  await addBird('FROM BROOD', { ...parents, broodId: brood.id, greyed: true });
  await addBird('BY HATCH DATE', { ...parents, hatchDate: '2026-04-01' });
  await addBird('BY RING YEAR', { ...parents, ringYear: 2026 });
  await addBird('OTHER SEASON', { ...parents, ringYear: 2026, hatchDate: '2025-12-30' });
  await addBird('OTHER MOTHER', { fatherId: pair.cockId, ringYear: 2026 });
  expect(offspringOfPair(loft, pair).map((bird) => bird.ringNumber)).toEqual([
    'FROM BROOD',
    'BY HATCH DATE',
    'BY RING YEAR',
  ]);
});

test('deleting a pair keeps its birds and broods', async () => {
  const { loft, run, pair } = await openBreedingLoft();
  await run(deletePair(pair.id));
  expect(['pair', 'bird', 'brood'].map((type) => loft.all(type).length)).toEqual([0, 2, 1]);
});

test('deleting a box keeps its pair', async () => {
  const { loft, run, box, pair } = await openBreedingLoft();
  await run(deleteBox(box.id));
  expect(loft.get('pair', pair.id)).toMatchObject({ active: true, nestBoxId: undefined });
});

test('a second box with the same code is rejected', async () => {
  const { add } = await openBreedingLoft();
  await expect(add('nestBox', { code: '01' })).rejects.toThrow('boxes.errors.duplicate');
});

test('deleting a pair keeps its young without a brood in the season total', async () => {
  const { loft, run, addBird, cock, hen, pair } = await openBreedingLoft();
  await addBird('Y 1', { ringYear: 2026, fatherId: cock.id, motherId: hen.id });
  await run(deletePair(pair.id));
  expect(offspringOfSeason(loft, 2026)).toHaveLength(1);
});

describe('deleting a foster pair', () => {
  const fosters = makePairInBox('2');

  async function openFosteringLoft() {
    const testLoft = await openBreedingLoft({ fosterPairId: fosters.pair.id });
    await testLoft.run(() => fosters.records);
    return testLoft;
  }

  test('names the fostered broods in the confirmation', async () => {
    const { store } = await openFosteringLoft();
    const { question } = await store.commit(deletePair(fosters.pair.id)).catch((error) => error);
    expect(question.body).toContainEqual({ key: 'pairs.delete.fostered', params: { count: 1 } });
  });

  test('returns the fostered broods to their parents', async () => {
    const { loft, run, brood } = await openFosteringLoft();
    await run(deletePair(fosters.pair.id));
    expect(loft.get('brood', brood.id).fosterPairId).toBeUndefined();
  });
});
