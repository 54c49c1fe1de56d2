import { buildAgenda, listDays, shiftMonth, splitIntoWeeks } from './month';

test.each([
  ['2026-02', '2026-02-28'],
  ['2028-02', '2028-02-29'],
  ['2026-10', '2026-10-31'],
])('%s ends on %s', (month, lastDay) => {
  expect(listDays(month).at(-1)).toBe(lastDay);
});

test('shiftMonth crosses the year boundary in both directions', () => {
  expect([shiftMonth('2026-12', 1), shiftMonth('2026-01', -1)]).toEqual(['2027-01', '2025-12']);
});

test('a month that starts on a Sunday is padded to six weeks from Monday', () => {
  const weeks = splitIntoWeeks('2026-03', listDays('2026-03'));
  expect(weeks.map((week) => week.length)).toEqual([7, 7, 7, 7, 7, 7]);
  expect(weeks[0].indexOf('2026-03-01')).toBe(6);
  expect(weeks[5].indexOf('2026-03-31')).toBe(1);
});

describe('buildAgenda', () => {
  const days = [
    { date: '2026-05-01', entryCount: 1 },
    { date: '2026-05-02', entryCount: 0 },
    { date: '2026-05-03', entryCount: 2 },
  ];
  const listRows = (selectedDay) =>
    buildAgenda(days, selectedDay).map(({ date, type }) => `${date.slice(8)} ${type}`);

  test('lists every day with entries if no day is selected', () => {
    expect(listRows(undefined)).toEqual(['01 heading', '01 entry', '03 heading', '03 entry', '03 entry']);
  });

  test('starts at the selected day, even if it is empty', () => {
    expect(listRows('2026-05-02')).toEqual([
      '02 heading',
      '02 emptyDay',
      '03 heading',
      '03 entry',
      '03 entry',
    ]);
  });

  test('returns no rows for a month without entries', () => {
    expect(buildAgenda([{ date: '2026-05-02', entryCount: 0 }], '2026-05-02')).toEqual([]);
  });
});
