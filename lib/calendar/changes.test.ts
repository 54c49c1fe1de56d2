import { makeBrood, makePairInBox } from '@/test/support/breeding-loft';
import { make, makeBird } from '@/test/support/test-loft';

import { affectsSchedule } from './changes';

const bird = makeBird('A 1');

test.each([{ marked: true }, { greyed: true, greyedAt: '2026-06-01' }, { sex: 'hen' }])(
  'the gesture edit %j triggers no refresh',
  (fields) => {
    expect(affectsSchedule({ before: bird, after: { ...bird, ...fields } })).toBe(false);
  },
);

test.each([
  { ringNumber: 'A 2' },
  { deleted: true },
  { broodId: 'brood' },
  { departureReason: 'died', greyedAt: '2026-06-01' },
])('the bird edit %j triggers a refresh', (fields) => {
  expect(affectsSchedule({ before: bird, after: { ...bird, ...fields } })).toBe(true);
});

test('a brood that vanishes without a tombstone triggers a refresh', () => {
  const brood = makeBrood(makePairInBox('1').pair, '2026-05-01');
  expect(affectsSchedule({ before: brood, after: undefined })).toBe(true);
});

test('a health entry triggers no refresh', () => {
  const entry = make('healthEntry', { birdId: bird.id, date: '2026-06-01', kind: 'treatment' });
  expect(affectsSchedule({ before: undefined, after: entry })).toBe(false);
});
