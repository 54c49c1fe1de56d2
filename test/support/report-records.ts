import { unescape } from 'es-toolkit';

import { breederOf } from '@/lib/loft/owner';
import { loftOf } from '@/lib/loft/tables';
import type { Bird, FieldsOf, StoredRecord } from '@/lib/records';
import type { ReportContext } from '@/lib/reports/report';
import { wordingIn } from '@/lib/text/wording';

import { make, makeBird } from './test-loft';

export const MARKUP_TEXT = '<b>&"';
export const LONG_BREED_NAME = 'Süddeutsche Mönchtaube, belatscht mit Muschelhaube und Nelke';

export function createReportContext(
  records: StoredRecord[],
  overrides: Partial<ReportContext> = {},
): ReportContext {
  const loft = loftOf(records);
  return {
    loft,
    wording: wordingIn('en'),
    breeder: breederOf(loft),
    paper: 'a4',
    today: '2026-06-01',
    ...overrides,
  };
}

export const createBreeder = (fields: FieldsOf<'breeder'>) =>
  make('breeder', fields, breederOf(loftOf([])).id);

/** A bird followed by its 30 ancestors. The bird at index `n` has its parents at `2n + 1` and `2n + 2`. */
export function createFullPedigree(getFields: (index: number) => Partial<FieldsOf<'bird'>>): Bird[] {
  const birds: Bird[] = [];
  for (let index = 30; index >= 0; index--) {
    birds[index] = makeBird(`D 9 24 AN ${100 + index}`, {
      sex: index % 2 ? 'cock' : 'hen',
      fatherId: birds[2 * index + 1]?.id,
      motherId: birds[2 * index + 2]?.id,
      greyed: index > 0,
      ancestorOnly: index > 0,
      ...getFields(index),
    });
  }
  return birds;
}

/** A loft in which every report lists `birdCount` birds and every free-text field contains `text`. */
export function createReportRecords(birdCount: number, text: string, notes = text) {
  const breed = make('breed', { name: text });
  const colour = make('colourVariety', { name: text });
  const contact = make('contact', { name: text, address: text });
  const show = make('show', { name: text, date: '2026-05-30', place: text });
  const box = make('nestBox', { code: text });
  const [, ...ancestors] = createFullPedigree(() => ({
    breedId: breed.id,
    colourId: colour.id,
    origin: text,
  }));
  const [father, mother] = ancestors;
  const pair = make('pair', {
    cockId: father.id,
    henId: mother.id,
    nestBoxId: box.id,
    season: 2026,
    startedOn: '2026-01-05',
  });
  const brood = make('brood', {
    pairId: pair.id,
    season: 2026,
    layDate: '2026-01-15',
    eggs: 2,
    expectedHatch: '2026-02-02',
  });
  const birds = Array.from({ length: birdCount }, (_, index) =>
    makeBird(`D 9 26 KL ${1000 + index}`, {
      ringYear: 2026,
      sex: (['cock', 'hen', 'unknown'] as const)[index % 3],
      breedId: breed.id,
      colourId: colour.id,
      hatchDate: '2026-02-02',
      fatherId: father.id,
      motherId: mother.id,
      broodId: brood.id,
      marked: true,
      ...(index % 4 === 0 && { origin: text, notes, arrivedOn: '2026-04-01', sellerId: contact.id }),
    }),
  );
  const entries = birds.flatMap(({ id: birdId }, index) => [
    make('healthEntry', { birdId, date: '2026-05-01', kind: 'vaccination', product: text, batch: text }),
    make('showResult', {
      birdId,
      showId: show.id,
      showName: show.name,
      date: show.date,
      ...(index % 4 === 0
        ? { className: text, grade: text, award: text, remarks: notes }
        : { grade: 'sg', points: 95 }),
    }),
  ]);
  const breeder = createBreeder({
    name: text,
    address: text,
    phone: text,
    email: text,
    club: text,
    registrationNumber: text,
  });
  const records = [
    breeder,
    breed,
    colour,
    contact,
    show,
    box,
    pair,
    brood,
    ...ancestors,
    ...birds,
    ...entries,
  ];
  return { records, birds };
}

/** The visible text of `html`, with each symbol as `[label]`. */
export const extractText = (html: string): string =>
  unescape(
    html
      .replace(/<head>.*<\/head>/s, '')
      .replace(/<svg[^>]*aria-label="([^"]*)"[^>]*>/g, '[$1]')
      .replace(/<[^>]*>/g, ' ')
      .replace(/\s+/g, ' ')
      .trim(),
  );

/** The cell texts of all rows below the column heads, group headings included. */
export const extractRows = (html: string): string[][] =>
  [...html.replace(/<thead>.*?<\/thead>/gs, '').matchAll(/<tr.*?<\/tr>/gs)].map(([row]) =>
    [...row.matchAll(/<t[dh][ >].*?<\/t[dh]>/gs)].map(([cell]) => extractText(cell)),
  );

/** The totals above the table, by label. */
export const extractFigures = (html: string) =>
  Object.fromEntries([...html.matchAll(/<dt>(.*?)<\/dt><dd>(.*?)<\/dd>/g)].map((match) => match.slice(1)));
