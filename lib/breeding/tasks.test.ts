import { loftOf } from '@/lib/loft/tables';
import { makeBrood, makePairInBox } from '@/test/support/breeding-loft';

import { boxOfBrood } from './nest';
import { dueOn, openTasks } from './tasks';

const [box2, box9, box10] = ['2', '9', '10'].map(makePairInBox);

function listTasks(broods, today) {
  const loft = loftOf([...box2.records, ...box9.records, ...box10.records, ...broods]);
  return dueOn(openTasks(loft, today), today).map(
    ({ kind, count, brood }) => `${kind} ${count} in box ${boxOfBrood(loft, brood).code}`,
  );
}

test.each([
  [{}, '2026-05-07', []],
  [{}, '2026-05-08', ['candle 2 in box 2']],
  [{ candled: true }, '2026-05-18', []],
  [{ lostEggs: ['clear'] }, '2026-05-19', ['hatch 1 in box 2']],
  [{ hatched: 2 }, '2026-05-26', ['ring 2 in box 2']],
  [{ hatched: 2, hatchedOn: '2026-05-20' }, '2026-05-26', []],
  [{ hatched: 2, died: 1 }, '2026-06-13', ['wean 1 in box 2']],
  [{ hatched: 2, weanedOn: '2026-06-12' }, '2026-06-13', []],
  [{ hatched: 2 }, '2026-06-28', []],
])('a brood of 2026-05-01 with %j has on %s the tasks %j', (fields, today, expected) => {
  expect(listTasks([makeBrood(box2.pair, '2026-05-01', fields)], today)).toEqual(expected);
});

test('overdue tasks come first, then natural box order', () => {
  const broods = [
    makeBrood(box10.pair, '2026-05-01'),
    makeBrood(box9.pair, '2026-04-30'),
    makeBrood(box2.pair, '2026-05-01'),
  ];
  expect(listTasks(broods, '2026-05-08')).toEqual([
    'candle 2 in box 9',
    'candle 2 in box 2',
    'candle 2 in box 10',
  ]);
});

test('the tasks of a fostered brood name the foster box', () => {
  const brood = makeBrood(box2.pair, '2026-05-01', { fosterPairId: box9.pair.id });
  expect(listTasks([brood], '2026-05-08')).toEqual(['candle 2 in box 9']);
});
