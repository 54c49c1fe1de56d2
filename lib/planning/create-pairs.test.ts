import { activePairs } from '@/lib/breeding/pairs';
import { changed } from '@/lib/loft/action';
import { wordingIn } from '@/lib/text/wording';
import { make, openTestLoft } from '@/test/support/test-loft';
import { makePedigree } from '@/test/support/test-pedigree';

import { createPairs } from './create-pairs';
import { assignBoxes } from './nest-boxes';

const STARTED_ON = '2026-02-15';
const OPAL = { genotype: { Od: ['Od', '+'] } };

const makeBoxes = (...codes) => codes.map((code) => make('nestBox', { code }, `box-${code}`));
const makePair = (cockId, henId, code, fields = {}) =>
  make('pair', { cockId, henId, nestBoxId: `box-${code}`, season: 2025, startedOn: '2025-02-01', ...fields });

async function openLoft(records, fieldsById = {}) {
  const testLoft = await openTestLoft();
  const { loft, run } = testLoft;
  await run(() => [...makePedigree('A B C x y z', fieldsById), ...records]);
  const couples = ['Ax', 'By'].map(([cockId, henId]) => ({
    cock: loft.get('bird', cockId),
    hen: loft.get('bird', henId),
  }));
  const createAction = () => createPairs(assignBoxes(loft, couples, { addMissingBoxes: true }), STARTED_ON);
  const describePairs = () =>
    activePairs(loft)
      .map(
        ({ cockId, henId, nestBoxId, season }) =>
          `${cockId}${henId} ${season} ${loft.get('nestBox', nestBoxId)?.code}`,
      )
      .sort();
  return { ...testLoft, couples, createAction, describePairs };
}

test.each([
  ['fills free boxes in natural order', makeBoxes('10', '9', '11'), {}, ['9', '10']],
  [
    'skips the box of a pair outside the plan',
    [...makeBoxes('1', '2', '3'), makePair('C', 'z', '1')],
    {},
    ['2', '3'],
  ],
  ['keeps a cock in his latest box', [...makeBoxes('1', '2'), makePair('B', 'z', '1')], {}, ['2', '1']],
  [
    "prefers the breeder's choice",
    [...makeBoxes('1', '2'), makePair('A', 'z', '1')],
    { boxIdByCock: { B: 'box-1' } },
    ['2', '1'],
  ],
  ['accepts the choice of no box', makeBoxes('1', '2'), { boxIdByCock: { A: null } }, [undefined, '1']],
  ['leaves a couple without a box if none is free', makeBoxes('1'), {}, ['1', undefined]],
  ['adds a box with an unused code', makeBoxes('02'), { addMissingBoxes: true }, ['02', '3']],
])('assignBoxes %s', async (_, records, options, expected) => {
  const { loft, couples } = await openLoft(records);
  expect(assignBoxes(loft, couples, options).map(({ box }) => box?.code)).toEqual(expected);
});

test('creates the pairs with their boxes and ends the pairs that they replace', async () => {
  const { run, createAction, describePairs } = await openLoft([...makeBoxes('1'), makePair('A', 'z', '1')]);
  await run(createAction());
  expect(describePairs()).toEqual(['Ax 2026 1', 'By 2026 2']);
});

test('one undo restores the earlier pairs and boxes', async () => {
  const { loft, store, run, createAction, describePairs } = await openLoft([
    ...makeBoxes('1'),
    makePair('A', 'z', '1'),
  ]);
  await store.undo(await run(createAction()));
  expect(describePairs()).toEqual(['Az 2025 1']);
  expect(loft.all('nestBox')).toHaveLength(1);
});

test('saving the same plan again changes nothing', async () => {
  const { run, createAction } = await openLoft([]);
  await run(createAction());
  expect((await run(createAction())).revisions).toEqual([]);
});

test('refuses a bird that has left the flock since it was proposed', async () => {
  const { loft, run, createAction } = await openLoft([]);
  const action = createAction();
  await run(() => [changed(loft.get('bird', 'y'), { greyed: true })]);
  await expect(run(action)).rejects.toThrow('planning.cannotPair');
});

test('asks before it creates a harmful pair, with the share affected', async () => {
  const { store, createAction } = await openLoft([], { A: OPAL, x: OPAL });
  const { question } = await store.commit(createAction()).catch((error) => error);
  expect(wordingIn('en').say(question.body[0])).toMatch(/^A × X: 25\s% .* dominant opal/);
});
