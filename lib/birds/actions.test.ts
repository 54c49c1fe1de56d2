import { NeedsConsent } from '@/lib/loft/action';
import { wordingIn } from '@/lib/text/wording';
import { openTestLoft } from '@/test/support/test-loft';

import { deleteBird, saveBird, setSex, toggleGreyed, toggleMark } from './actions';
import { flockCount, offspringOf } from './flock';
import { linkedRing } from './labels';

async function createPairedLoft() {
  const testLoft = await openTestLoft();
  const cock = await testLoft.addBird('C 1', { sex: 'cock' });
  const hen = await testLoft.addBird('H 1', { sex: 'hen' });
  const pair = await testLoft.add('pair', {
    cockId: cock.id,
    henId: hen.id,
    season: 2026,
    startedOn: '2026-02-01',
  });
  return { ...testLoft, cock, hen, pair };
}

test('a greyed bird leaves the flock count and stays in the offspring total', async () => {
  const { loft, run, addBird, cock } = await createPairedLoft();
  const child = await addBird('Y 1', { fatherId: cock.id });
  await run(toggleGreyed(child.id));
  expect(flockCount(loft, '2026-06-01').total).toBe(2);
  expect(offspringOf(loft, cock.id)).toHaveLength(1);
});

test('greying keeps the mark', async () => {
  const { loft, run, cock } = await createPairedLoft();
  await run(toggleMark(cock.id));
  await run(toggleGreyed(cock.id));
  expect(loft.get('bird', cock.id)).toMatchObject({ marked: true, greyed: true, greyedAt: '2026-06-01' });
});

test('greying a paired bird leaves the pair active', async () => {
  const { loft, run, cock, pair } = await createPairedLoft();
  await run(toggleGreyed(cock.id));
  expect(loft.get('pair', pair.id).active).toBe(true);
});

test('changing the sex of a paired hen requires confirmation', async () => {
  const { store, hen } = await createPairedLoft();
  await expect(store.commit(setSex(hen.id, 'cock'))).rejects.toBeInstanceOf(NeedsConsent);
});

test('a paired hen that proves to be a cock loses the pair and keeps its records', async () => {
  const { loft, run, add, hen } = await createPairedLoft();
  const entry = await add('healthEntry', { birdId: hen.id, date: '2026-03-01', kind: 'vaccination' });
  await run(setSex(hen.id, 'cock'));
  expect(loft.all('pair')).toEqual([]);
  expect(loft.all('healthEntry')).toEqual([entry]);
});

test('deleting a bird deletes its photos, health entries and show results', async () => {
  const { loft, run, add, cock } = await createPairedLoft();
  await add('photo', { birdId: cock.id, localUri: 'photos/a.jpg', takenAt: '2026-03-01' });
  await add('healthEntry', { birdId: cock.id, date: '2026-03-01', kind: 'treatment' });
  await add('showResult', { birdId: cock.id, date: '2026-01-10', showName: 'Club show' });
  await run(deleteBird(cock.id));
  expect([...loft.all('photo'), ...loft.all('healthEntry'), ...loft.all('showResult')]).toEqual([]);
});

test('the young and pairs of a deleted bird stay and show it as deleted', async () => {
  const { loft, run, addBird, cock, pair } = await createPairedLoft();
  const child = await addBird('Y 1', { fatherId: cock.id });
  await run(deleteBird(cock.id));
  expect(loft.all('pair')).toEqual([pair]);
  expect(linkedRing(loft, loft.get('bird', child.id).fatherId, wordingIn('en'))).toBe('Unknown (deleted)');
});

test('undoing a deletion restores the bird and its links', async () => {
  const { store, loft, run, addBird, cock } = await createPairedLoft();
  const child = await addBird('Y 1', { fatherId: cock.id });
  await store.undo(await run(deleteBird(cock.id)));
  expect(linkedRing(loft, loft.get('bird', child.id).fatherId, wordingIn('en'))).toBe('C 1');
});

test('clearing the father of one sibling leaves the others unchanged', async () => {
  const { loft, run, addBird, cock } = await createPairedLoft();
  const siblings = await Promise.all(
    ['Y 1', 'Y 2', 'Y 3'].map((ring) => addBird(ring, { fatherId: cock.id })),
  );
  await run(saveBird(siblings[0].id, { ...siblings[0], fatherId: undefined }));
  expect(offspringOf(loft, cock.id)).toEqual(siblings.slice(1));
});

test('greying a paired bird in place of deleting it warns about the pair', async () => {
  const { store, hen } = await createPairedLoft();
  const { question } = await store.commit(deleteBird(hen.id)).catch((error) => error);
  expect(question.instead.done.key).toBe('birds.done.greyedInPair');
});
