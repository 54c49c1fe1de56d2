import { wordingIn } from '@/lib/text/wording';
import { createResult } from '@/test/support/entry-records';
import { openTestLoft } from '@/test/support/test-loft';

import { deleteShow, enterBirds, saveResult, saveResultInSequence, saveShow } from './actions';
import { getShowOfResult, listShows } from './shows';

async function createLoft() {
  const testLoft = await openTestLoft();
  const { loft, run, add, addBird } = testLoft;
  const bird = await addBird('AB 1', { sex: 'cock' });
  const show = await add('show', { name: 'District show', date: '2025-12-06' });
  return {
    ...testLoft,
    bird,
    show,
    getResults: () => loft.all('showResult'),
    enterBird: () => run(enterBirds(show.id, [bird.id], wordingIn('en'))),
    commitResult: (id, fields = {}) => run(saveResult(id, { showId: show.id, birdId: bird.id, ...fields })),
    async importShow() {
      const result = createResult(bird, { grade: 'hv' });
      await run(() => [result]);
      return getShowOfResult(loft, result);
    },
  };
}

test('entering a bird adds an unjudged result with the show and the class', async () => {
  const { show, enterBird, getResults } = await createLoft();
  await enterBird();
  expect(getResults()).toMatchObject([
    { showId: show.id, showName: 'District show', date: '2025-12-06', className: 'Adult cock', grade: '' },
  ]);
});

test('entering a bird twice adds one result', async () => {
  const { enterBird, getResults } = await createLoft();
  await enterBird();
  await enterBird();
  expect(getResults()).toHaveLength(1);
});

test('a new result completes the unjudged entry of its bird', async () => {
  const { commitResult, getResults } = await createLoft();
  await commitResult(undefined, { penNumber: '12' });
  await commitResult(undefined, { grade: 'hv', points: 96 });
  expect(getResults()).toMatchObject([{ grade: 'hv', penNumber: '12' }]);
});

test('editing a result can clear its optional fields', async () => {
  const { commitResult, getResults } = await createLoft();
  await commitResult(undefined, { points: 96, penNumber: '12', remarks: 'Fine head' });
  await commitResult(getResults()[0].id, { points: undefined, penNumber: undefined, remarks: undefined });
  const [{ points, penNumber, remarks }] = getResults();
  expect([points, penNumber, remarks]).toEqual([undefined, undefined, undefined]);
});

test('a second result of a bird in the same class is refused', async () => {
  const { commitResult } = await createLoft();
  await commitResult(undefined, { className: 'Adult cock', grade: '1st' });
  await expect(commitResult(undefined, { className: 'adult cock' })).rejects.toThrow(
    'shows.errors.duplicateResult',
  );
});

test('a bird can have results in two classes of one show', async () => {
  const { commitResult, getResults } = await createLoft();
  await commitResult(undefined, { className: 'Adult cock', grade: '1st' });
  await commitResult(undefined, { className: 'Open', grade: '2nd' });
  expect(getResults()).toHaveLength(2);
});

test('a result from before the bird hatched is refused', async () => {
  const { addBird, commitResult } = await createLoft();
  const chick = await addBird('AB 2', { hatchDate: '2026-04-01' });
  await expect(commitResult(undefined, { birdId: chick.id })).rejects.toThrow('shows.errors.beforeHatch');
});

test('the results follow a new name and date of their show', async () => {
  const { run, show, enterBird, getResults } = await createLoft();
  await enterBird();
  await run(saveShow(show, { name: 'State show', date: '2025-12-13' }));
  expect(getResults()).toMatchObject([{ showName: 'State show', date: '2025-12-13' }]);
});

test('a second show with the same name and date is refused', async () => {
  const { run } = await createLoft();
  await expect(run(saveShow(undefined, { name: 'district-show', date: '2025-12-06' }))).rejects.toThrow(
    'shows.errors.duplicateShow',
  );
});

test('editing a derived show creates a record and links its results', async () => {
  const { loft, run, importShow, getResults } = await createLoft();
  await run(saveShow(await importShow(), { name: 'Autumn show', date: '2025-11-09' }));
  expect(loft.get('show', getResults()[0].showId)).toMatchObject({ name: 'Autumn show' });
});

test('a result added to a derived show joins it', async () => {
  const { loft, addBird, importShow, commitResult, getResults } = await createLoft();
  const { id: showId } = await importShow();
  await commitResult(undefined, { showId, birdId: (await addBird('AB 2')).id });
  expect(getResults().map((result) => getShowOfResult(loft, result).id)).toEqual([showId, showId]);
});

test('deleting a show deletes its results and no others', async () => {
  const { run, show, enterBird, importShow, getResults } = await createLoft();
  await enterBird();
  await importShow();
  await run(deleteShow(show.id));
  expect(getResults()).toMatchObject([{ showName: 'Club show' }]);
});

test('a derived show can be deleted', async () => {
  const { loft, run, show, importShow } = await createLoft();
  await run(deleteShow((await importShow()).id));
  expect(listShows(loft)).toEqual([show]);
});

test('saving an unchanged result in a sequence needs consent', async () => {
  const { store, show, bird, commitResult, getResults } = await createLoft();
  await commitResult(undefined);
  const action = saveResultInSequence(getResults()[0].id, { showId: show.id, birdId: bird.id });
  await expect(store.commit(action)).rejects.toThrow('shows.skip.title');
});
