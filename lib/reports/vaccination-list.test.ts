import { createReportContext, extractRows, extractText } from '@/test/support/report-records';
import { make, makeBird } from '@/test/support/test-loft';

import { renderVaccinationList } from './vaccination-list';

const markedBird = makeBird('A 1', { marked: true });
const otherBird = makeBird('A 2');
const show = make('show', { name: 'National', date: '2026-06-20' });
const createVaccination = (bird, fields = {}) =>
  make('healthEntry', {
    birdId: bird.id,
    kind: 'vaccination',
    date: '2026-05-01',
    product: 'PMV',
    ...fields,
  });
const bothVaccinated = [createVaccination(markedBird), createVaccination(otherBird)];

const renderList = (records, options = {}) =>
  renderVaccinationList(
    { kind: 'vaccinations', ...options },
    createReportContext([markedBird, otherBird, show, ...records], { vaccinationWindowDays: 180 }),
  );
const extractRings = ({ html }) => html.match(/A \d(?= \(2024\))/g) ?? [];
const extractHeadings = ({ html }) =>
  extractRows(html)
    .flat()
    .filter((text) => text.startsWith('Vaccinated'));

test('lists the latest vaccination with each vaccine, with its batch', async () => {
  const report = await renderList([
    createVaccination(markedBird, { date: '2026-03-01', product: 'pmv' }),
    createVaccination(markedBird, { batch: 'L 17' }),
    createVaccination(markedBird, { date: '2026-04-01', product: 'Pox' }),
  ]);
  expect(extractHeadings(report)).toEqual([
    'Vaccinated on 1 May 2026 · PMV · Batch L 17',
    'Vaccinated on 1 April 2026 · Pox',
  ]);
});

test('the vet’s confirmation counts a bird with two vaccines once', async () => {
  const { html } = await renderList([...bothVaccinated, createVaccination(markedBird, { product: 'Pox' })]);
  expect(extractText(html)).toMatch(/the 2 pigeons on this list .* Vet’s signature/);
});

test('a treatment is not a vaccination', async () => {
  expect((await renderList([createVaccination(markedBird, { kind: 'treatment' })])).isEmpty).toBe(true);
});

test('an empty list has no signature line', async () => {
  expect(extractText((await renderList([])).html)).not.toContain('signature');
});

test('omits birds that have left the flock', async () => {
  const soldBird = makeBird('A 3', { greyed: true });
  expect(extractRings(await renderList([...bothVaccinated, soldBird, createVaccination(soldBird)]))).toEqual([
    'A 1',
    'A 2',
  ]);
});

test('warns about birds without a vaccination', async () => {
  expect((await renderList([createVaccination(markedBird)])).warning).toMatch(/^A 2 has no such vaccination/);
});

test('the window ends on the day of the show and includes its first day', async () => {
  const report = await renderList(
    [
      createVaccination(markedBird, { date: '2025-12-22' }),
      createVaccination(otherBird, { date: '2025-12-21' }),
    ],
    { showId: show.id },
  );
  expect(extractHeadings(report)).toEqual([
    'Vaccinated on 22 December 2025 · PMV · 180 days before the show',
  ]);
});

test('a show with entries selects the entered birds', async () => {
  const entry = make('showResult', {
    birdId: otherBird.id,
    showId: show.id,
    showName: show.name,
    date: show.date,
  });
  expect(extractRings(await renderList([...bothVaccinated, entry], { showId: show.id }))).toEqual(['A 2']);
});

test('omits an entered bird that left before the show', async () => {
  const lostBird = makeBird('A 3', { greyed: true, greyedAt: '2026-05-20' });
  const entry = make('showResult', {
    birdId: lostBird.id,
    showId: show.id,
    showName: show.name,
    date: show.date,
  });
  const report = await renderList([lostBird, createVaccination(lostBird), entry], { showId: show.id });
  expect(report.isEmpty).toBe(true);
});

test('filters by mark', async () => {
  expect(extractRings(await renderList(bothVaccinated, { markedOnly: true }))).toEqual(['A 1']);
});

test('filters by vaccine', async () => {
  const records = [...bothVaccinated, createVaccination(otherBird, { product: 'Pox' })];
  expect(extractRings(await renderList(records, { product: 'Pox' }))).toEqual(['A 2']);
});
