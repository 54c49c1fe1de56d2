import { loftOf } from '@/lib/loft/tables';
import { isJudged } from '@/lib/shows/grades';

import { demoLoft } from '.';

describe.each(['2026-01-15', '2026-06-01', '2026-12-30'])('the demo loft on %s', (today) => {
  const loft = loftOf(demoLoft({ birds: 200, seed: 1, today }));

  test('has exactly one upcoming show', () => {
    expect(loft.all('show').filter(({ date }) => date > today)).toHaveLength(1);
  });

  test('has no health entry, finance entry or judged result in the future', () => {
    const records = [
      ...loft.all('healthEntry'),
      ...loft.all('financeEntry'),
      ...loft.all('showResult').filter(isJudged),
    ];
    expect(records.length).toBeGreaterThan(200);
    expect(records.filter(({ date }) => date > today)).toEqual([]);
  });

  test('books every sale on the day of its departure', () => {
    const soldBirds = loft.all('bird').filter((bird) => bird.departureReason === 'sold');
    expect(soldBirds.length).toBeGreaterThan(0);
    expect(soldBirds.map((bird) => loft.get('financeEntry', bird.saleEntryId)?.date)).toEqual(
      soldBirds.map((bird) => bird.greyedAt),
    );
  });
});
