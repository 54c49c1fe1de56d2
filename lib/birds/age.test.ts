import { savePreferences } from '@/lib/loft/owner';
import { loftOf } from '@/lib/loft/tables';
import { wordingIn } from '@/lib/text/wording';
import { makeBird, openTestLoft } from '@/test/support/test-loft';

import { ageOn, youngTest } from './age';

test.each([
  ['2026-06-01', '0 d', '0 Tg.'],
  ['2026-04-13', '49 d', '49 Tg.'],
  ['2026-04-07', '55 d', '55 Tg.'],
  ['2026-04-06', '8 wk', '8 Wo.'],
  ['2025-06-02', '52 wk', '52 Wo.'],
  ['2025-06-01', '1 y', '1 J.'],
  ['2023-06-02', '2 y', '2 J.'],
])('on 2026-06-01 a bird hatched on %s is %s', (hatchDate, english, german) => {
  const age = ageOn(hatchDate, '2026-06-01');
  expect([wordingIn('en').say(age), wordingIn('de').say(age)]).toEqual([english, german]);
});

test('a bird without a hatch date has no age', () => {
  expect(ageOn(undefined, '2026-06-01')).toBeUndefined();
});

test.each([
  [{ hatchDate: '2025-12-02' }, '2026-06-01', true],
  [{ hatchDate: '2025-12-01' }, '2026-06-01', false],
  [{ hatchDate: '2025-08-31' }, '2026-02-27', true],
  [{ hatchDate: '2025-08-31' }, '2026-02-28', false],
  [{}, '2026-06-01', false],
  [{ youngOverride: true }, '2026-06-01', true],
  [{ hatchDate: '2026-05-01', youngOverride: false }, '2026-06-01', false],
])('by age, %j on %s is young: %s', (fields, today, expected) => {
  expect(youngTest(loftOf([]), today)(makeBird('A 1', fields))).toBe(expected);
});

test.each([
  ['2026-12-31', true],
  ['2027-01-31', true],
  ['2027-02-01', false],
])('by ring year, a bird of 2026 on %s is young: %s', async (today, expected) => {
  const { loft, run } = await openTestLoft();
  await run(savePreferences({ youngstersBy: 'ringYear' }));
  expect(youngTest(loft, today)(makeBird('A 1', { ringYear: 2026, hatchDate: '2026-03-01' }))).toBe(expected);
});
