// A brute-force model of colour inheritance. It shares only the list of alleles with the app.
import type { Genotype, KnownSex } from '@/lib/genetics/genotype';
import { LOCI } from '@/lib/genetics/loci';

const Z_CROSSOVER_RATES = { St: 0.5, b: 0.03, d: 0.4, r: 0.07 };
const PATTERNS = { c: 'barless', '+': 'bar', C: 'check', CT: 'T-check' };
const ALMONDS = { St: 'almond', StQ: 'qualmond', StF: 'faded' };
const DILUTIONS = { dP: 'pale', d: 'dilute', dex: 'ecru' };
const BASES = { '+': ['blue', 'silver'], BA: ['ash-red', 'ash-yellow'], b: ['brown', 'khaki'] };

function findCoreName(top, indigoCount): [name: string, ...locusIds: string[]] {
  if (top.e === 'e') {
    if (top.St === 'St') return ['DeRoy', 'St'];
    if (top.d === 'd') return ['recessive yellow', 'd'];
    return top.d === 'dP' ? ['gold', 'd'] : ['recessive red'];
  }
  const isSpread = top.S === 'S';
  if (top.b === '+') {
    if (top.St === 'St' && isSpread) return ['black sprinkle', 'St'];
    if (top.St === 'St' && top.C === 'CT') return ['almond', 'St'];
    if (isSpread && indigoCount) return [indigoCount === 1 ? 'Andalusian' : 'homozygous indigo spread', 'In'];
    if (isSpread && top.my === 'my') return ['lavender', 'my'];
  }
  const base = BASES[top.b][Number(top.d === 'd')];
  const name = isSpread
    ? ({ blue: 'black', silver: 'dun' }[base] ?? `spread ${base}`)
    : `${base} ${PATTERNS[top.C]}`;
  return top.d === 'd' ? [name, 'd'] : [name];
}

export function getExpectedName(genotype: Genotype): string {
  const sorted = Object.fromEntries(
    LOCI.map(({ id, alleleIds }) => [
      id,
      [...(genotype[id] ?? ['+'])].sort((a, b) => alleleIds.indexOf(a) - alleleIds.indexOf(b)),
    ]),
  );
  const top = Object.fromEntries(LOCI.map(({ id }) => [id, sorted[id][0]]));
  if (top.al === 'al') return 'albino';
  if (top.z === 'zwh') return 'recessive white';
  const [firstAlmond, secondAlmond] = sorted.St.map((allele) => ALMONDS[allele]);
  if (secondAlmond)
    return firstAlmond === secondAlmond ? `homozygous ${firstAlmond}` : `${firstAlmond}/${secondAlmond}`;

  const indigoCount = sorted.In.filter((allele) => allele === 'In').length;
  const [core, ...coreLoci] = findCoreName(top, indigoCount);
  const isSolid = top.e === 'e' || top.S === 'S';
  const isRed = top.e === 'e' || top.b === 'BA';
  const isToy = top.Ts1 === 'Ts1' && top.Ts2 === 'Ts2' && top.ts3 === 'ts3';
  const stencil =
    top.C !== 'c' && (isToy ? 'toy' : top.Ts1 === 'Ts1' ? 'bronze' : top.Ts2 === 'Ts2' && 'oyster');
  return [
    !coreLoci.includes('St') && firstAlmond,
    !coreLoci.includes('d') && DILUTIONS[top.d],
    { rru: 'rubella', r: 'reduced' }[top.r],
    !coreLoci.includes('my') && top.my === 'my' && 'milky',
    top.Od === 'Od' && 'dominant opal',
    !isRed && top.o === 'o' && 'recessive opal',
    !isRed && !coreLoci.includes('In') && ['', 'indigo', 'homozygous indigo'][indigoCount],
    !isSolid && top.Ic === 'Ic' && 'ice',
    !isSolid && top.sy === 'sy' && 'smoky',
    !isSolid && top.So === 'So' && 'sooty',
    !isSolid && top.V === 'V' && 'dirty',
    stencil && `${stencil} stencil`,
    top.fs === 'fs' && 'frill stencil',
    core,
    stencil && isSolid && PATTERNS[top.C],
    sorted.G.join() === 'G,G' ? 'stork-marked' : { GT: 'tiger', G: 'grizzle' }[top.G],
    top.z === 'z' && 'gazzi',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Every gamete over the Z loci and `autosomalIds`. */
function listGametes(parent: Genotype, autosomalIds: string[]) {
  let gametes = [{ alleles: {}, strand: 0, probability: 1 }];
  for (const id of [...Object.keys(Z_CROSSOVER_RATES), ...autosomalIds]) {
    const [first = '+', second = first] = parent[id] ?? [];
    const rate = Z_CROSSOVER_RATES[id] ?? 0.5;
    gametes = gametes.flatMap((gamete) =>
      [first, second].map((allele, strand) => ({
        alleles: { ...gamete.alleles, [id]: allele },
        strand,
        probability: gamete.probability * (strand === gamete.strand ? 1 - rate : rate),
      })),
    );
  }
  const totals = new Map<string, number>();
  for (const { alleles, probability } of gametes) {
    const key = JSON.stringify(alleles);
    totals.set(key, (totals.get(key) ?? 0) + probability);
  }
  return [...totals].map(([key, probability]) => ({ alleles: JSON.parse(key), probability }));
}

/** The full Punnett square of the surviving young of one sex. */
export function listExpectedYoung(sire: Genotype, dam: Genotype, sex: KnownSex) {
  const autosomalIds = Object.keys({ ...sire, ...dam }).filter((id) => !(id in Z_CROSSOVER_RATES));
  const eggs = listGametes(dam, autosomalIds);
  const young = listGametes(sire, autosomalIds)
    .flatMap((sperm) =>
      eggs.map((egg) => {
        const entries = Object.keys(sperm.alleles).map((id) => [
          id,
          sex === 'hen' && id in Z_CROSSOVER_RATES
            ? [sperm.alleles[id]]
            : [sperm.alleles[id], egg.alleles[id]],
        ]);
        return {
          genotype: Object.fromEntries(entries) as Genotype,
          probability: sperm.probability * egg.probability,
        };
      }),
    )
    .filter(({ genotype }) => genotype.Od?.join() !== 'Od,Od');
  const survivalRate = young.reduce((sum, { probability }) => sum + probability, 0);
  return young.map(({ genotype, probability }) => ({
    genotype,
    name: getExpectedName(genotype),
    probability: probability / survivalRate,
  }));
}
