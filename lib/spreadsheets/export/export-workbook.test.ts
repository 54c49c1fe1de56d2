import { read, utils } from '@e965/xlsx';
import { pick, sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { demoLoft } from '@/dev/demo';
import { ringKey } from '@/lib/birds/ring';
import { breedName, colourName } from '@/lib/catalogue';
import { loftOf } from '@/lib/loft/tables';
import { wordingIn } from '@/lib/text/wording';
import { planFile } from '@/test/support/spreadsheets';
import { make, makeBird } from '@/test/support/test-loft';

import { exportWorkbook } from './export-workbook';

const demo = loftOf(demoLoft({ birds: 150, seed: 6, today: '2026-06-01' }));

async function exportBytes(loft, language = 'en') {
  const chunks = [];
  await exportWorkbook(loft, wordingIn(language))((chunk) => chunks.push(chunk));
  return Buffer.concat(chunks);
}

const exportSheets = async (loft) => read(await exportBytes(loft), { cellNF: true }).Sheets;

const EXPORTED_FIELDS = [
  'ringNumber',
  'ringYear',
  'sex',
  'hatchDate',
  'marked',
  'greyed',
  'greyedAt',
  'departureReason',
  'ancestorOnly',
  'arrivedOn',
  'youngOverride',
  'origin',
  'notes',
];

function describeBirds(loft) {
  const describeParent = (id) => id && ringKey(loft.get('bird', id));
  return sortBy(loft.all('bird'), [ringKey]).map((bird) => ({
    ...pick(bird, EXPORTED_FIELDS),
    breed: breedName(loft, bird.breedId, 'en'),
    colour: colourName(loft, bird.colourId, 'en'),
    father: describeParent(bird.fatherId),
    mother: describeParent(bird.motherId),
  }));
}

async function expectRoundTrip(loft, language) {
  const { plan, problems } = await planFile(await exportBytes(loft, language));
  expect(problems).toEqual([]);
  expect(describeBirds(plan.loftAfter)).toEqual(describeBirds(loft));
}

test('an empty loft gives six sheets, named in the chosen language', async () => {
  const { SheetNames } = read(await exportBytes(loftOf([]), 'de'));
  expect(SheetNames).toEqual(['Tauben', 'Paare', 'Bruten', 'Schauen', 'Gesundheit', 'Finanzen']);
});

test.each([
  ['Birds', 'bird'],
  ['Pairs', 'pair'],
  ['Broods', 'brood'],
  ['Health', 'healthEntry'],
  ['Finances', 'financeEntry'],
])('the sheet %s has one row for each %s', async (name, type) => {
  const sheets = await exportSheets(demo);
  expect(utils.sheet_to_json(sheets[name])).toHaveLength(demo.all(type).length);
});

test('the sheet Shows has results and shows without entries', async () => {
  const bird = makeBird('A 1');
  const result = make('showResult', {
    birdId: bird.id,
    showName: 'Club',
    date: '2024-11-02',
    points: 96,
    remarks: 'Fine head',
  });
  const { Shows } = await exportSheets(
    loftOf([bird, result, make('show', { name: 'National', date: '2025-12-06' })]),
  );
  expect(utils.sheet_to_json(Shows)).toMatchObject([
    { Show: 'Club', 'Ring number': 'A 1', Points: 96, 'Judge’s remarks': 'Fine head' },
    { Show: 'National' },
  ]);
});

test('amounts are numbers that sum to the booked expenses', async () => {
  const { Finances } = await exportSheets(demo);
  const expenses = demo.all('financeEntry').filter(({ type }) => type === 'expense');
  const exportedCents = sumBy(utils.sheet_to_json(Finances), (row) => Math.round((row.Expense ?? 0) * 100));
  expect(exportedCents).toBe(sumBy(expenses, ({ amountCents }) => amountCents));
});

test('a hatch date is a date cell', async () => {
  const { Birds } = await exportSheets(loftOf([makeBird('A 1', { hatchDate: '2024-05-19' })]));
  expect(Birds.D2).toMatchObject({ t: 'n', v: 45431, w: '5/19/24' });
});

test.each(['=SUM(A1)', '+49', '@A1', '0047', '1E5', '3-12'])('%s is a text cell', async (text) => {
  const { Birds } = await exportSheets(loftOf([makeBird(text)]));
  expect(Birds.A2).toMatchObject({ t: 's', v: text, z: '@' });
  expect(Birds.A2.f).toBeUndefined();
});

describe('the birds sheet imports back unchanged', () => {
  test.each(['en', 'de'])('for a demo loft in %s', (language) => expectRoundTrip(demo, language));

  test('into the loft that it came from', async () => {
    const { plan } = await planFile(await exportBytes(demo), { loft: demo });
    expect(plan.records).toEqual([]);
    expect(plan.matchedBirds.flatMap(({ conflicts }) => conflicts)).toEqual([]);
  });

  test('for a parent whose ring repeats in another year', () => {
    const cocks = [2020, 2021].map((ringYear) => makeBird('A 1', { ringYear, sex: 'cock' }));
    return expectRoundTrip(loftOf([...cocks, makeBird('A 1', { fatherId: cocks[0].id })]));
  });

  test.each([
    '-',
    '0',
    'OHNE',
    'SUMME',
    '88/3 / 2024',
    '1,0 AB',
    '2024-05-19',
    '#N/A',
    '"',
    '_X0041_',
    'A & <B>',
  ])('for the ring and notes %s', (text) => {
    const father = makeBird(text, { sex: 'cock', notes: text.toLowerCase(), youngOverride: false });
    return expectRoundTrip(loftOf([father, makeBird('Z 1', { fatherId: father.id })]));
  });

  test('for arbitrary notes', () => {
    const fragment = fc.oneof(fc.string(), fc.constantFrom('\n', '\t', 'ß', '🕊️', '&amp;', '_x000D_'));
    const notes = fc.array(fragment).map((fragments) => fragments.join('').trim());
    return fc.assert(
      fc.asyncProperty(notes, (text) => expectRoundTrip(loftOf([makeBird('A 1', { notes: text })]))),
      { seed: 6, numRuns: 25 },
    );
  });
});
