import { memoize, pickBy } from 'es-toolkit';

import { varietyOf } from '@/lib/catalogue';
import type { Loft } from '@/lib/loft/loft';
import type { Bird, Sex } from '@/lib/records';

import { countCopies, isPredictable, type Alleles, type Genotype } from '../genotype';
import { LOCI, WILD_TYPE, type Locus } from '../loci';
import { memoizeWeakly } from '../memoize-weakly';
import { expressAlleles, expressColour, isSamePhenotype, type Phenotype } from '../phenotype';
import { isLethal } from '../risks';
import { getStateSpace, isSatisfiable, UNEXPECTED_WEIGHT, type Weights } from './states';

const NO_GENES: Genotype = {};

/** What a bird's own record says about its genes. Birds with the same colour, sex and entries share one. */
export interface Evidence {
  /** Undefined unless the bird has a predictable colour. */
  phenotype: Phenotype | undefined;
  /** The entered genes that fit the bird's colour and sex. */
  entered: Genotype;
  /** The loci whose entered genes do not fit, and are ignored. */
  rejectedLoci: readonly Locus[];
  /** The genotype to assume where relatives tell nothing. Undefined without a colour or an entered base colour. */
  assumed: Genotype | undefined;
  /** The loci at which the colour or an entry has a mutant allele. */
  mutantLoci: readonly Locus[];
  getWeights(locus: Locus): Weights;
}

function containsAlleles(state: Alleles, [first, second]: Alleles): boolean {
  if (first === undefined) return true;
  if (second === undefined) return state.includes(first);
  return (state[0] === first && state[1] === second) || (state[0] === second && state[1] === first);
}

/** How well each state of `locus` fits the colour with the genotype `colour`. */
function weighColour(locus: Locus, colour: Genotype, phenotype: Phenotype, state: Alleles): number {
  const expression = phenotype[locus.id];
  if (expression) return Number(expressAlleles(locus, state) === expression);
  // A state that changes the colour on its own, such as a stencil on black, needs a second hidden gene.
  return isSamePhenotype(expressColour({ ...colour, [locus.id]: state }), phenotype) ? 1 : UNEXPECTED_WEIGHT;
}

function createEvidence(colour: Genotype, entries: Genotype, sex: Sex): Evidence {
  const phenotype = isPredictable(colour) ? expressColour(colour) : undefined;
  const weighStates = (locus: Locus, required: Alleles = []) =>
    getStateSpace(locus).states.map((state) => {
      const fitsSex = sex === 'unknown' || state.length === countCopies(locus, sex);
      if (!fitsSex || isLethal(locus, state) || !containsAlleles(state, required)) return 0;
      return phenotype ? weighColour(locus, colour, phenotype, state) : 1;
    });

  const rejectedLoci = LOCI.filter(
    (locus) => locus.id in entries && !isSatisfiable(weighStates(locus, entries[locus.id])),
  );
  const entered = pickBy(
    entries,
    (alleles, id) => alleles.length > 0 && !rejectedLoci.some((locus) => locus.id === id),
  ) as Genotype;
  const known = { ...(phenotype && colour), ...entered };
  return {
    phenotype,
    entered,
    rejectedLoci,
    assumed: phenotype || entered.b ? known : undefined,
    mutantLoci: LOCI.filter(({ id }) => known[id]?.some((allele) => allele !== WILD_TYPE)),
    getWeights: memoize((locus: Locus) => weighStates(locus, entered[locus.id])),
  };
}

const getEvidenceCache = memoizeWeakly((colour: Genotype) =>
  memoizeWeakly((entries: Genotype) => memoize((sex: Sex) => createEvidence(colour, entries, sex))),
);

export function getEvidence(loft: Loft, bird: Pick<Bird, 'colourId' | 'genotype' | 'sex'>): Evidence {
  const colour = varietyOf(loft, 'colourVariety', bird.colourId)?.genotype ?? NO_GENES;
  const getForEntries = getEvidenceCache(colour);
  const getForSex = getForEntries(bird.genotype ?? NO_GENES);
  return getForSex(bird.sex);
}
