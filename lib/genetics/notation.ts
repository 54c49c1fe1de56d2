import { Refusal } from '@/lib/text/message';

import { countCopies, type Genotype, type KnownSex } from './genotype';
import { findLocus, LOCI } from './loci';
import { isLethal } from './risks';

const TERM = /^([^:]+):([^:]+)$/;

/** Parses the genotype of a parent, such as `b:BA/+ d:+/d` for a cock or `b:BA S:S/+` for a hen. */
export function parseGenotype(text: string, sex: KnownSex): Genotype {
  const genotype: Genotype = {};
  const terms = text.replace(/\s*([:/])\s*/g, '$1').match(/[^\s,;]+/g) ?? [];
  for (const term of terms) {
    const [, locusId, alleleList] = TERM.exec(term) ?? [];
    if (!locusId || !alleleList) throw new Refusal('genetics.errors.syntax', { term });
    const locus = findLocus(locusId);
    if (!locus)
      throw new Refusal('genetics.errors.locus', { term, known: LOCI.map(({ id }) => id).join(', ') });
    if (locus.id in genotype) throw new Refusal('genetics.errors.duplicate', { term });

    const alleles = alleleList.split('/');
    const count = countCopies(locus, sex);
    if (alleles.length !== count) throw new Refusal('genetics.errors.alleleCount', { term, count });
    if (!alleles.every((allele) => locus.alleleIds.includes(allele)))
      throw new Refusal('genetics.errors.allele', { term, known: locus.alleleIds.join(', ') });
    if (isLethal(locus, alleles)) throw new Refusal('genetics.errors.lethal', { term });
    genotype[locus.id] = alleles;
  }
  return genotype;
}

export const formatGenotype = (genotype: Genotype): string =>
  LOCI.flatMap(({ id }) => (genotype[id] ? [`${id}:${genotype[id].join('/')}`] : [])).join(' ');
