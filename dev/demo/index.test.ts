import { loftOf } from '@/lib/loft/tables';
import { schemaFor } from '@/lib/records';
import { findRuleViolations } from '@/test/support/invariants';

import { demoLoft } from '.';

describe.each([
  { birds: 1, seed: 1, today: '2026-06-01' },
  { birds: 7, seed: 2, today: '2027-01-08' },
  { birds: 200, seed: 3, today: '2027-03-15' },
  { birds: 2000, seed: 4, today: '2026-05-02' },
])('the demo loft of $birds birds on $today', (options) => {
  const records = demoLoft(options);

  test('has exactly the requested bird count', () => {
    expect(loftOf(records).all('bird')).toHaveLength(options.birds);
  });

  test('passes every schema', () => {
    expect(records.filter((record) => !schemaFor(record.recordType).safeParse(record).success)).toEqual([]);
  });

  test('breaks no rule', () => {
    expect(findRuleViolations(loftOf(records))).toEqual([]);
  });
});

test('the records depend on the seed alone', () => {
  const createDemo = (seed) => demoLoft({ birds: 50, seed, today: '2026-06-01' });
  expect(createDemo(1)).toEqual(createDemo(1));
  expect(createDemo(1)).not.toEqual(createDemo(2));
});
