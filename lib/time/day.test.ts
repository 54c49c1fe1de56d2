/** @jest-environment ./test/support/time-zone-environment.js */
import { ageOn } from '@/lib/birds/age';
import { expectedHatchFor } from '@/lib/breeding/nest';
import { wordingIn } from '@/lib/text/wording';

import { dateOf, dayOf, daysBetween, plusDays, yearOf } from './day';

describe.each([
  { timeZone: 'Europe/Berlin', dayAtUtcNoon: '2026-01-01', dayAtUtcMidnight: '2026-01-01' },
  { timeZone: 'America/Los_Angeles', dayAtUtcNoon: '2026-01-01', dayAtUtcMidnight: '2025-12-31' },
  { timeZone: 'Pacific/Auckland', dayAtUtcNoon: '2026-01-02', dayAtUtcMidnight: '2026-01-01' },
])('in $timeZone', ({ timeZone, dayAtUtcNoon, dayAtUtcMidnight }) => {
  beforeAll(() => setTimeZone(timeZone));

  test('today is the local calendar day', () => {
    expect(dayOf(new Date('2026-01-01T12:00:00Z'))).toBe(dayAtUtcNoon);
    expect(dayOf(new Date('2026-01-01T00:00:00Z'))).toBe(dayAtUtcMidnight);
  });

  test('a hatch on 2026-01-01 shows as 1 January of season 2026', () => {
    expect(wordingIn('en').day('2026-01-01')).toBe('1 January 2026');
    expect(yearOf('2026-01-01')).toBe(2026);
  });

  test('eggs laid on 2026-10-10 hatch on 28 October', () => {
    expect(expectedHatchFor('2026-10-10')).toBe('2026-10-28');
  });

  test('day arithmetic matches UTC on every day of a year, across both clock changes', () => {
    for (let offset = 0; offset < 365; offset++) {
      const expected = new Date(Date.UTC(2026, 0, 1 + offset)).toISOString().slice(0, 10);
      expect(plusDays('2026-01-01', offset)).toBe(expected);
      expect(daysBetween('2026-01-01', expected)).toBe(offset);
      expect(dayOf(dateOf(expected))).toBe(expected);
    }
  });

  test('an age spanning the spring clock change counts whole days', () => {
    expect(ageOn('2026-03-01', '2026-04-19')).toEqual({ key: 'age.days', params: { count: 49 } });
  });
});
