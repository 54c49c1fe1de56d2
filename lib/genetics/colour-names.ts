import { getAlleleName, LOCI, LOCUS_BY_ID, type LocalisedName, type LocusId } from './loci';
import { isMutant, type Phenotype } from './phenotype';

/** The expressions that a core name stands for, then the name in English and German. */
type CoreRow = readonly [expressions: Phenotype, en: string, de: string];

const DOUBLE_ALMOND_ROWS = Object.entries(LOCUS_BY_ID.St.compounds ?? {}).map(
  ([compound, [en, de]]): CoreRow => [{ St: compound }, en, de],
);

/** The first matching row is the core of a name. */
const CORE_ROWS: readonly CoreRow[] = [
  [{ al: 'al' }, 'albino', 'Albino'],
  [{ z: 'zwh' }, 'recessive white', 'weiß'],
  ...DOUBLE_ALMOND_ROWS,
  [{ e: 'e', St: 'St' }, 'DeRoy', 'DeRoy'],
  [{ e: 'e', d: 'd' }, 'recessive yellow', 'gelb'],
  [{ e: 'e', d: 'dP' }, 'gold', 'gold'],
  [{ e: 'e' }, 'recessive red', 'rot'],
  [{ b: '+', St: 'St', S: 'S' }, 'black sprinkle', 'schwarzgesprenkelt'],
  [{ b: '+', St: 'St', C: 'CT' }, 'almond', 'vielfarbig'],
  [{ b: '+', S: 'S', In: 'In' }, 'Andalusian', 'andalusierfarbig'],
  [{ b: '+', S: 'S', In: 'In/In' }, 'homozygous indigo spread', 'reinerbig Indigo einfarbig'],
  [{ b: '+', S: 'S', my: 'my' }, 'lavender', 'silber (Milky)'],

  [{ b: '+', d: 'd', S: 'S' }, 'dun', 'dun'],
  [{ b: '+', d: 'd', C: 'c' }, 'silver barless', 'blaufahl ohne Binden'],
  [{ b: '+', d: 'd', C: '+' }, 'silver bar', 'blaufahl mit dunklen Binden'],
  [{ b: '+', d: 'd', C: 'C' }, 'silver check', 'blaufahl-gehämmert'],
  [{ b: '+', d: 'd', C: 'CT' }, 'silver T-check', 'blaufahl-dunkelgehämmert'],
  [{ b: '+', S: 'S' }, 'black', 'schwarz'],
  [{ b: '+', C: 'c' }, 'blue barless', 'blau ohne Binden'],
  [{ b: '+', C: '+' }, 'blue bar', 'blau mit schwarzen Binden'],
  [{ b: '+', C: 'C' }, 'blue check', 'blaugehämmert'],
  [{ b: '+', C: 'CT' }, 'blue T-check', 'blau-dunkelgehämmert'],

  [{ b: 'BA', d: 'd', S: 'S' }, 'spread ash-yellow', 'aschgelb'],
  [{ b: 'BA', d: 'd', C: 'c' }, 'ash-yellow barless', 'gelbfahl ohne Binden'],
  [{ b: 'BA', d: 'd', C: '+' }, 'ash-yellow bar', 'gelbfahl mit Binden'],
  [{ b: 'BA', d: 'd', C: 'C' }, 'ash-yellow check', 'gelbfahl-gehämmert'],
  [{ b: 'BA', d: 'd', C: 'CT' }, 'ash-yellow T-check', 'gelbfahl-dunkelgehämmert'],
  [{ b: 'BA', S: 'S' }, 'spread ash-red', 'aschfahl'],
  [{ b: 'BA', C: 'c' }, 'ash-red barless', 'rotfahl ohne Binden'],
  [{ b: 'BA', C: '+' }, 'ash-red bar', 'rotfahl mit Binden'],
  [{ b: 'BA', C: 'C' }, 'ash-red check', 'rotfahl-gehämmert'],
  [{ b: 'BA', C: 'CT' }, 'ash-red T-check', 'rotfahl-dunkelgehämmert'],

  [{ b: 'b', d: 'd', S: 'S' }, 'spread khaki', 'khaki'],
  [{ b: 'b', d: 'd', C: 'c' }, 'khaki barless', 'khakifahl ohne Binden'],
  [{ b: 'b', d: 'd', C: '+' }, 'khaki bar', 'khakifahl mit Binden'],
  [{ b: 'b', d: 'd', C: 'C' }, 'khaki check', 'khakifahl-gehämmert'],
  [{ b: 'b', d: 'd', C: 'CT' }, 'khaki T-check', 'khakifahl-dunkelgehämmert'],
  [{ b: 'b', S: 'S' }, 'spread brown', 'braun'],
  [{ b: 'b', C: 'c' }, 'brown barless', 'braunfahl ohne Binden'],
  [{ b: 'b', C: '+' }, 'brown bar', 'braunfahl mit Binden'],
  [{ b: 'b', C: 'C' }, 'brown check', 'braunfahl-gehämmert'],
  [{ b: 'b', C: 'CT' }, 'brown T-check', 'braunfahl-dunkelgehämmert'],
];

const CORES = CORE_ROWS.map(([expressions, en, de]) => ({
  expressions,
  locusIds: Object.keys(expressions) as LocusId[],
  en,
  de,
}));

/** Established German names, by the English name whose composed translation they replace. */
const GERMAN_OVERRIDES = new Map([
  ['indigo blue bar', 'indigo mit Binden'],
  ['indigo blue check', 'indigogehämmert'],
  ['dominant opal blue bar', 'hellblau mit weißen Binden'],
  ['dominant opal blue check', 'hellblau-weißgeschuppt'],
  ['toy stencil blue bar', 'blau mit weißen Binden'],
  ['toy stencil blue check', 'blau-weißgeschuppt'],
  ['dominant opal recessive red', 'isabell'],
  ['blue bar grizzle', 'blauschimmel'],
]);

/** The stencil loci share one word: that of the first in this list that shows. */
const STENCIL_PRECEDENCE: readonly LocusId[] = ['ts3', 'Ts1', 'Ts2'];

function findCore(phenotype: Phenotype) {
  const core = CORES.find(({ expressions, locusIds }) =>
    locusIds.every((id) => phenotype[id] === expressions[id]),
  );
  if (!core) throw new Error(`No core name matches phenotype ${JSON.stringify(phenotype)}`);
  return core;
}

/** Appends `words` in one pair of brackets, shared with those that `core` already has. */
function appendInBrackets(core: string, words: readonly string[]): string {
  if (!words.length) return core;
  const opening = core.endsWith(')') ? `${core.slice(0, -1)}, ` : `${core} (`;
  return `${opening}${words.join(', ')})`;
}

/** The breeders' name of a colour, in the letter case that it has inside a sentence. */
export function getColourName(phenotype: Phenotype): LocalisedName {
  const core = findCore(phenotype);
  const stencilId = STENCIL_PRECEDENCE.find((id) => isMutant(phenotype[id]));
  const prefixes: string[] = [];
  const suffixes: string[] = [];
  const germanWords: string[] = [];
  for (const locus of LOCI) {
    const expression = phenotype[locus.id];
    // A pattern outside the core is one that a stencil uncovers, and there bar is named too.
    const isPattern = locus.id === 'C';
    if (!expression || !(isPattern || isMutant(expression)) || locus.id in core.expressions) continue;
    if (STENCIL_PRECEDENCE.includes(locus.id) && locus.id !== stencilId) continue;
    const { en, de } = getAlleleName(locus, expression);
    (isPattern || locus.isSuffix ? suffixes : prefixes).push(en);
    germanWords.push(de);
  }
  const en = [...prefixes, core.en, ...suffixes].join(' ');
  return { en, de: GERMAN_OVERRIDES.get(en) ?? appendInBrackets(core.de, germanWords) };
}
