import { varietyOf } from '@/lib/catalogue';
import type { Loft } from '@/lib/loft/loft';

import { adaptToSex, getAlleles, isPredictable, pairAlleles, type Genotype, type KnownSex } from './genotype';
import { LOCI, WILD_TYPE, type Locus } from './loci';
import { expressColour, expressGenotype, getHiddenKind, isSamePhenotype, type HiddenKind } from './phenotype';
import { isLethal } from './risks';

/** A parent in the calculator. */
export interface ParentInput {
  /** The chosen colour, for as long as `genotype` gives it. */
  colourId?: string;
  /** Undefined until something is chosen, and for an unpredictable colour. */
  genotype?: Genotype;
  isPhaseKnown?: boolean;
}

/** An allele that a parent can have or lack without a change of colour. */
export interface CarrierOption {
  /** `singleCopy` is the wild type beside a dominant mutant. */
  kind: HiddenKind | 'singleCopy';
  locus: Locus;
  /** For `singleCopy`, the dominant mutant. */
  allele: string;
  isSelected: boolean;
  toggledGenotype: Genotype;
}

/** Blue bar, with the loci that most crosses vary. */
export const getWildType = (sex: KnownSex): Genotype => adaptToSex({ b: [], d: [], C: [] }, sex);

/** Fills in the genotype of a parent of which only the colour was chosen. */
export function resolveParent(loft: Loft, input: ParentInput, sex: KnownSex): ParentInput {
  if (input.genotype) return input;
  const { colourId } = input;
  const colour = varietyOf(loft, 'colourVariety', colourId)?.genotype;
  if (!colour) return {};
  if (!isPredictable(colour)) return { colourId };
  const genotype = adaptToSex(colour, sex);
  // With her single Z, the hen of an auto-sexing colour looks different from the cock.
  return isSamePhenotype(expressGenotype(genotype), expressColour(colour))
    ? { colourId, genotype }
    : { genotype };
}

export function listCarrierOptions(genotype: Genotype, sex: KnownSex): CarrierOption[] {
  const phenotype = expressGenotype(genotype);
  return LOCI.flatMap((locus) => {
    const shown = phenotype[locus.id] ?? WILD_TYPE;
    const isCompound = !locus.alleleIds.includes(shown);
    if (isCompound) return [];

    /** Undefined if the allele would change the colour or be lethal. */
    function substituteAllele(allele: string): Genotype | undefined {
      const alleles = pairAlleles(locus, sex, allele, shown);
      const candidate = { ...genotype, [locus.id]: alleles };
      return !isLethal(locus, alleles) && isSamePhenotype(expressGenotype(candidate), phenotype)
        ? candidate
        : undefined;
    }

    return locus.alleleIds.flatMap((allele): CarrierOption[] => {
      if (allele === shown) return [];
      const isSelected = getAlleles(genotype, locus, sex).includes(allele);
      const toggledGenotype = substituteAllele(isSelected ? shown : allele);
      if (!toggledGenotype) return [];
      const option = { locus, isSelected, toggledGenotype };
      if (!locus.alleles[allele]) return [{ ...option, kind: 'singleCopy', allele: shown }];
      return [{ ...option, kind: getHiddenKind(phenotype, locus), allele }];
    });
  });
}
