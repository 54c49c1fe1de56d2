import fc from 'fast-check';

import { loftOf } from '@/lib/loft/tables';
import { createReportContext, extractFigures, extractRows } from '@/test/support/report-records';
import { make, makeBird } from '@/test/support/test-loft';

import { renderFlockRegister } from './flock-register';
import { buildRegister, listRegisterYears } from './register-entries';

const TODAY = '2026-06-01';
const renderHtml = async (records, year) =>
  (await renderFlockRegister({ kind: 'register', year }, createReportContext(records))).html;

describe('a year with a purchase, a hatch and a sale', () => {
  const contact = make('contact', { name: 'Hill Loft', address: '2 Sample Lane' });
  const records = [
    contact,
    makeBird('A 1', {
      hatchDate: '2024-04-01',
      greyed: true,
      greyedAt: '2025-11-02',
      departureReason: 'sold',
      buyerId: contact.id,
    }),
    makeBird('A 2', { hatchDate: '2024-04-01', arrivedOn: '2025-01-15', sellerId: contact.id }),
    makeBird('A 3', { hatchDate: '2025-04-01', ringYear: 2025 }),
    makeBird('A 4', { hatchDate: '2025-03-01', greyed: true, ancestorOnly: true }),
  ];

  test('lists the entries with keepers and a running total', async () => {
    expect(extractRows(await renderHtml(records, 2025))).toEqual([
      ['15 Jan 2025', 'Arrival Acquired', 'A 2 (2024)', '', '', 'Hill Loft 2 Sample Lane', '2'],
      ['1 Apr 2025', 'Arrival Hatched', 'A 3 (2025)', '', '', '', '3'],
      ['2 Nov 2025', 'Departure Sold', 'A 1 (2024)', '', '', 'Hill Loft 2 Sample Lane', '2'],
    ]);
  });

  test('states the opening and closing counts', async () => {
    expect(extractFigures(await renderHtml(records, 2025))).toEqual({
      'Flock on 1 Jan 2025': '1',
      Arrivals: '2',
      Departures: '1',
      'Flock on 31 Dec 2025': '2',
    });
  });
});

test('prints no invented date for an undated bird', async () => {
  const html = await renderHtml([makeBird('A 1', { greyed: true })]);
  expect(extractRows(html).map((cells) => cells.slice(0, 2))).toEqual([
    ['No date*', 'Arrival'],
    ['No date*', 'Departure'],
  ]);
});

test('the counts carry over from year to year and end at the current flock size', () => {
  const dayArbitrary = fc.constantFrom(undefined, '2023-12-31', '2024-01-01', '2025-06-15', TODAY);
  const fieldsArbitrary = fc.record({
    ringYear: fc.integer({ min: 2022, max: 2027 }),
    hatchDate: dayArbitrary,
    arrivedOn: dayArbitrary,
    greyed: fc.boolean(),
    greyedAt: dayArbitrary,
  });
  fc.assert(
    fc.property(fc.array(fieldsArbitrary), (birdFields) => {
      const loft = loftOf(birdFields.map((fields, index) => makeBird(`A ${index}`, fields)));
      let previousCount = 0;
      for (const year of listRegisterYears(loft, TODAY).reverse()) {
        const { openingCount, closingCount } = buildRegister(loft, year, TODAY);
        expect(openingCount).toBe(previousCount);
        previousCount = closingCount;
      }
      expect(previousCount).toBe(birdFields.filter(({ greyed }) => !greyed).length);
    }),
    { seed: 1 },
  );
});
