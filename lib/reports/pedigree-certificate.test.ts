import { createLinkedResult } from '@/test/support/entry-records';
import { createFullPedigree, createReportContext, extractText } from '@/test/support/report-records';
import { make, makeBird } from '@/test/support/test-loft';

import { renderPedigree } from './pedigree-certificate';

/** The first record is the subject. */
const renderCertificate = (records, overrides) =>
  renderPedigree({ kind: 'pedigree', birdId: records[0].id }, createReportContext(records, overrides));
const renderText = async (records) => extractText((await renderCertificate(records)).html);

test('lists 30 ancestors by generation, sire before dam', async () => {
  const birds = createFullPedigree(() => ({}));
  const rings = (await renderText(birds)).match(/D 9 24 AN \d+/g);
  expect(rings.slice(-30)).toEqual(birds.slice(1).map(({ ringNumber }) => ringNumber));
});

test.each([
  ['a4', { width: 842, height: 595 }],
  ['letter', { width: 792, height: 612 }],
])('is one landscape page on %s', async (paper, pageSize) => {
  expect(await renderCertificate([makeBird('A 1')], { paper })).toMatchObject({ pageCount: 1, pageSize });
});

test('shows the colour and best grade of a fourth-generation ancestor', async () => {
  const colour = make('colourVariety', { name: 'Blue bar' });
  const birds = createFullPedigree(() => ({ colourId: colour.id }));
  const results = [93, 96].map((points) =>
    make('showResult', { birdId: birds[30].id, showName: 'Club', date: '2024-10-05', points }),
  );
  expect(await renderText([...birds, colour, ...results])).toContain('D 9 24 AN 130 · hv 96 Blue bar');
});

describe('field case: the parents share their father', () => {
  const grandfather = makeBird('A 1', { sex: 'cock' });
  const father = makeBird('F 1', { sex: 'cock', fatherId: grandfather.id });
  const mother = makeBird('M 1', { sex: 'hen', fatherId: grandfather.id });
  const records = [
    makeBird('X 1', { fatherId: father.id, motherId: mother.id }),
    father,
    mother,
    grandfather,
  ];

  test('he fills both grandfather boxes, with the same letter', async () => {
    expect((await renderText(records)).match(/A 1 \(2024\) A /g)).toHaveLength(2);
  });

  test('the inbreeding is 12.5 %', async () => {
    expect(await renderText(records)).toContain('Inbreeding 12.5 %');
  });
});

test('field case: 0 % appears with the number of known generations', async () => {
  const [father, mother] = [makeBird('F 1', { sex: 'cock' }), makeBird('M 1', { sex: 'hen' })];
  const subject = makeBird('X 1', { fatherId: father.id, motherId: mother.id });
  expect(await renderText([subject, father, mother])).toContain('0.0 % (1 generation known)');
});

test('field case: the origin appears as typed', async () => {
  expect(await renderText([makeBird('A 1', { origin: 'A & B <Süd>' })])).toContain('Origin A & B <Süd>');
});

test('field case: a ring with a slash gives a valid file name', async () => {
  const { fileName } = await renderCertificate([makeBird('88/3', { ringYear: 2020 })]);
  expect(fileName).toBe('Pedigeon-Pedigree-certificate-88-3-(2020).pdf');
});

test('an ancestry cycle gives a warning in place of an inbreeding figure', async () => {
  const [first, second] = [makeBird('A 1', { sex: 'cock' }), makeBird('A 2', { sex: 'cock' })];
  const report = await renderCertificate([
    { ...first, fatherId: second.id },
    { ...second, fatherId: first.id },
  ]);
  expect(report.warning).toContain('its own ancestor');
  expect(report.html).not.toContain('Inbreeding');
});

test('labels a deleted parent', async () => {
  expect(await renderText([makeBird('A 1', { fatherId: 'deleted' })])).toContain('Unknown (deleted)');
});

test('omits the private notes', async () => {
  expect(await renderText(createFullPedigree(() => ({ notes: 'Poor feeder' })))).not.toContain('Poor feeder');
});

describe('the photo', () => {
  const bird = makeBird('A 1');
  const records = [bird, make('photo', { birdId: bird.id, localUri: 'photos/a.jpg', takenAt: '2026-01-01' })];

  test('is embedded as a data URI', async () => {
    const { html } = await renderCertificate(records, {
      media: { readBytes: async () => Uint8Array.of(1, 2, 3) },
    });
    expect(html).toContain('src="data:image/jpeg;base64,AQID"');
  });

  test('is omitted if its file is on another device', async () => {
    const { html } = await renderCertificate(records, { media: { readBytes: async () => undefined } });
    expect(html).not.toContain('<img');
  });
});

test.each([
  ['the bird', 0],
  ['its father', 1],
])('a result of %s has the current name of a show that another device renamed', async (_name, index) => {
  const birds = createFullPedigree(() => ({}));
  const show = make('show', { name: 'Lipsia', date: '2024-12-07' });
  const result = createLinkedResult(birds[index], show, { showName: 'Lispia', points: 96 });
  expect(await renderText([...birds, show, result])).toContain('Lipsia');
});
