import { indexKeywords, splitWords } from './keywords';
import type { Cell } from './sheet';

/** The meanings that a column can have, in the order in which the user is offered them. */
export const FIELDS = [
  'ring',
  'year',
  'sex',
  'hatchDate',
  'breed',
  'colour',
  'father',
  'fatherYear',
  'mother',
  'motherYear',
  'parents',
  'sexTick',
  'status',
  'departure',
  'inFlock',
  'marked',
  'ageClass',
  'origin',
  'arrivedOn',
  'notes',
  'name',
  'ringPrefix',
  'rowId',
  'visible',
  'labelledNote',
  'ignored',
] as const;
export type Field = (typeof FIELDS)[number];

const FIELDS_BY_KEYWORD = indexKeywords<Field>({
  ring: `ring, rings, ring number, ring no, ring nr, ring num, ring id, band, band number, band no, band nr,
    band num, band id, leg band, leg ring, registration, registration number, Ringe, Ringnummer, Ringnummern,
    Bundesring, Bundesringnummer, Bundesring-Nr, BR, BR-Nr, Fußring, Fußringnummer, Kennzeichen, Kennzeichnung`,
  year: `year, yr, ring year, band year, hatch year, birth year, year of birth, year hatched, year bred,
    Jahr, Jahrgang, Jahrg, Jg, Jhg, Ringjahr, Ringjahrgang, Geburtsjahr, Geb-Jahr, Schlupfjahr, Zuchtjahr`,
  sex: `sex, gender, cock/hen, c/h, m/f, Geschlecht, Geschl, Gesch, m/w, Täuber/Täubin, 1.0/0.1, ♂/♀`,
  hatchDate: `hatch date, hatching date, hatch day, hatched, hatched on, hatch, date hatched, date of hatch,
    born, born on, birth, birth date, birthday, date of birth, dob, Schlupfdatum, Schlupf, Schlupftag,
    Schlupf am, Schlüpfdatum, geschlüpft, geschlüpft am, geschl am, geboren, geboren am, geb, geb am, Geburt,
    Geburtsdatum, Geburtstag, Geb-Datum, Geb-Dat`,
  breed: 'breed, breed name, Rasse, Rassen, Taubenrasse',
  colour: `colour, color, colour variety, color variety, variety, colouring, coloring, Farbe, Farbenschlag,
    Farbschlag, Farbenschl, Färbung, Gefiederfarbe`,
  parents: 'parents, Eltern, Elterntiere, Elternpaar',
  status: 'status, Verbleib',
  departure: `left, left on, left the flock, departure, departed, departure date, departure reason, greyed,
    sold, sold on, sold to, date sold, dead, died, died on, deceased, date deceased, date of death, lost, Abgang,
    Abgang am, Abgangsdatum, Abgangsgrund, verkauft, verkauft am, verkauft an, abgegeben, abgegeben am,
    abgegeben an, verendet, verendet am, gestorben, gestorben am, tot, Todesdatum, entflogen`,
  inFlock: 'in flock, in the flock, active, im Bestand, aktiv, vorhanden',
  marked: 'marked, top bird, markiert, Spitzentier',
  ageClass: 'counts as, zählt als',
  origin: 'origin, bought from, Herkunft, gekauft von',
  arrivedOn: 'arrived on, arrival date, Zugang am, Zugangsdatum',
  notes: `notes, note, remarks, remark, comments, comment, Notizen, Notiz, Bemerkungen, Bemerkung, Bem,
    Anmerkungen, Anmerkung, Kommentar, Kommentare`,
  name: 'name, nickname, Rufname',
});

const PARENTS_BY_KEYWORD = indexKeywords({
  father: 'father, fathers, sire, sires, Vater, Vaters, Vatertier',
  mother: 'mother, mothers, dam, dams, Mutter, Muttertier',
});
const PARENT_WORD = /fathers?|sires?|vater(?:tier|s)?|mothers?|dams?|mutter(?:tier)?/;
const FILLER_WORDS = new Set(['of', 'the', 'des', 'der', 'vom', 'von']);
const PARENT_RING_QUALIFIER = /^(nr|no|number|nummer|id|10|01|♂|♀)?$/;

/** Recognises `Vater`, `Ring-Nr. des Vaters`, `sire year` and `Vater × Mutter`. */
function recognizeParentHeading(words: string[]): Field | undefined {
  const keyword = words.filter((word) => !FILLER_WORDS.has(word)).join('');
  const parent = PARENTS_BY_KEYWORD.get(PARENT_WORD.exec(keyword)?.[0] ?? '');
  if (!parent) return undefined;
  const qualifier = keyword.replace(PARENT_WORD, '');
  if (PARENT_RING_QUALIFIER.test(qualifier) || FIELDS_BY_KEYWORD.get(qualifier) === 'ring') return parent;
  if (FIELDS_BY_KEYWORD.get(qualifier) === 'year') return `${parent}Year`;
  return PARENTS_BY_KEYWORD.get(qualifier.replace(/^x/, '')) === 'mother' ? 'parents' : undefined;
}

function recognizePhrase(phrase: string): Field | undefined {
  const words = splitWords(phrase);
  return FIELDS_BY_KEYWORD.get(words.join('')) ?? recognizeParentHeading(words);
}

const isQualifier = (word: string): boolean =>
  PARENTS_BY_KEYWORD.has(word) || /^(mm|size|groesse)$/.test(word);

/** Also recognises a heading with a hint, `Schlupf (TT.MM.JJ)`, and one in two languages, `Rasse / Breed`. */
export function recognizeHeading(heading: string): Field | undefined {
  const [field, ...otherFields] = heading
    .replace(/[([].*[)\]]/g, '')
    .split(/[/\n]/)
    .map(recognizePhrase);
  const isConsistent = otherFields.every((other) => !other || other === field || other === 'year');
  // `Ring (mm)` is a size, and `Farbe (Vater)` is not the bird's own colour.
  const isQualified = field !== 'father' && field !== 'mother' && splitWords(heading).some(isQualifier);
  // With a slash, `Ring/Jahr` is the ring including its year, and not `Ringjahr`.
  if (field === 'ring' && otherFields[0] === 'year' && heading.includes('/')) return field;
  return recognizePhrase(heading) ?? (isConsistent && !isQualified ? field : undefined);
}

export function countRecognizedFields(row: readonly Cell[]): number {
  return new Set(row.flatMap(({ text }) => recognizeHeading(text) ?? [])).size;
}
