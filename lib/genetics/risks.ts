import type { Alleles } from './genotype';
import type { ParentGenes } from './inheritance';
import { LOCUS_BY_ID, type Locus } from './loci';

export type RiskId = 'doubleOpal' | 'doubleAlmond' | 'albino' | 'almondCompound' | 'barless';

interface RiskRule {
  id: RiskId;
  locus: Locus;
  genotypes: readonly (readonly [string, string])[];
  /** Young with a `lethal` genotype are left out of the results. A `minor` risk does not rule a pairing out. */
  severity: 'lethal' | 'harmful' | 'minor';
}

const { Od, St, al, C } = LOCUS_BY_ID;
const RISK_RULES: readonly RiskRule[] = [
  { id: 'doubleOpal', locus: Od, genotypes: [['Od', 'Od']], severity: 'lethal' },
  { id: 'doubleAlmond', locus: St, genotypes: [['St', 'St']], severity: 'harmful' },
  { id: 'albino', locus: al, genotypes: [['al', 'al']], severity: 'harmful' },
  {
    id: 'almondCompound',
    locus: St,
    genotypes: [
      ['St', 'StQ'],
      ['St', 'StF'],
    ],
    severity: 'minor',
  },
  { id: 'barless', locus: C, genotypes: [['c', 'c']], severity: 'minor' },
];

/** Smaller shares arise only from remote carriers, and would rule out most pairings of a related flock. */
const MIN_REPORTED_SHARE = 0.01;

export interface Risk extends Pick<RiskRule, 'id' | 'severity'> {
  /** Of all eggs, or of the sons at a Z locus, before lethal genotypes are removed. */
  share: number;
}

export const getSeverity = (locus: Locus, [first, second]: Alleles): Risk['severity'] | undefined =>
  RISK_RULES.find(
    (rule) =>
      rule.locus === locus &&
      rule.genotypes.some(([a, b]) => (a === first && b === second) || (a === second && b === first)),
  )?.severity;

export const isLethal = (locus: Locus, alleles: Alleles): boolean => getSeverity(locus, alleles) === 'lethal';

function getTransmissionRate(parent: ParentGenes, locus: Locus, allele: string): number {
  let rate = 0;
  for (const { value: alleles, probability } of parent.getLocus(locus)) {
    for (const candidate of alleles) if (candidate === allele) rate += probability / alleles.length;
  }
  return rate;
}

function getAffectedShare({ locus, genotypes }: RiskRule, sire: ParentGenes, dam: ParentGenes): number {
  let share = 0;
  for (const [a, b] of genotypes) {
    share += getTransmissionRate(sire, locus, a) * getTransmissionRate(dam, locus, b);
    if (a !== b) share += getTransmissionRate(sire, locus, b) * getTransmissionRate(dam, locus, a);
  }
  return share;
}

/** Judged by genotype, so that masked alleles count too. The most severe risk comes first. */
export const findRisks = (sire: ParentGenes, dam: ParentGenes): Risk[] =>
  RISK_RULES.map((rule) => ({
    id: rule.id,
    severity: rule.severity,
    share: getAffectedShare(rule, sire, dam),
  })).filter(({ share }) => share >= MIN_REPORTED_SHARE);

export const isHarmfulPairing = (sire: ParentGenes, dam: ParentGenes): boolean =>
  RISK_RULES.some(
    (rule) => rule.severity !== 'minor' && getAffectedShare(rule, sire, dam) >= MIN_REPORTED_SHARE,
  );
