import { makeBird, openTestLoft } from '@/test/support/test-loft';

import { toggleGreyed, toggleMark } from './actions';
import { createBirdList } from './bird-list';

async function openList(birds, filter = {}) {
  const testLoft = await openTestLoft();
  await testLoft.run(() => birds);
  const list = createBirdList(
    testLoft.store.state,
    { search: '', showGreyed: true, ...filter },
    '2026-06-01',
  );
  list.subscribe(() => {});
  const getRings = () => list.ids().map((id) => testLoft.loft.get('bird', id).ringNumber);
  return { ...testLoft, list, getRings };
}

test('lists the newest year first, then rings in natural order', async () => {
  const { getRings } = await openList([
    makeBird('AB 10'),
    makeBird('AB 9'),
    makeBird('ZZ 1', { ringYear: 2025 }),
  ]);
  expect(getRings()).toEqual(['ZZ 1', 'AB 9', 'AB 10']);
});

test('search ignores case and separators', async () => {
  const { getRings } = await openList([makeBird('DE 0123-24-55'), makeBird('DE 7')], { search: 'de0123 24' });
  expect(getRings()).toEqual(['DE 0123-24-55']);
});

test('search lists matches on the last digits first', async () => {
  const { getRings } = await openList([makeBird('A 551'), makeBird('B 155')], { search: '55' });
  expect(getRings()).toEqual(['B 155', 'A 551']);
});

test.each([
  [{ sex: 'hen' }, ['A 1']],
  [{ breedId: 'king' }, ['A 2']],
  [{ age: 'young' }, ['A 3']],
  [{ age: 'adult', showGreyed: false }, ['A 1', 'A 2']],
  [{}, ['A 1', 'A 2', 'A 3', 'A 4']],
])('the filter %j lists %j', async (filter, expected) => {
  const birds = [
    makeBird('A 1', { sex: 'hen' }),
    makeBird('A 2', { breedId: 'king' }),
    makeBird('A 3', { hatchDate: '2026-05-01' }),
    makeBird('A 4', { greyed: true }),
    makeBird('A 5', { greyed: true, ancestorOnly: true }),
  ];
  expect((await openList(birds, filter)).getRings()).toEqual(expected);
});

test('a row that stops matching the filter stays until the list is refreshed', async () => {
  const { list, run, getRings } = await openList([makeBird('A 1'), makeBird('A 2')], { showGreyed: false });
  await run(toggleGreyed(list.ids()[0]));
  expect(getRings()).toEqual(['A 1', 'A 2']);
  list.refresh();
  expect(getRings()).toEqual(['A 2']);
});

test('a gesture keeps the identity of the id array', async () => {
  const { list, run } = await openList([makeBird('A 1')]);
  const ids = list.ids();
  await run(toggleMark(ids[0]));
  expect(list.ids()).toBe(ids);
});

test('a new bird is inserted in order', async () => {
  const { addBird, getRings } = await openList([makeBird('A 1'), makeBird('A 3')]);
  await addBird('A 2');
  expect(getRings()).toEqual(['A 1', 'A 2', 'A 3']);
});
