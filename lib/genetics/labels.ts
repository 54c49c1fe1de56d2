import { groupBy, sortBy, upperFirst } from 'es-toolkit';

import { linkedRing } from '@/lib/birds/labels';
import { varietyOf } from '@/lib/catalogue';
import type { Loft } from '@/lib/loft/loft';
import type { Wording } from '@/lib/text/wording';

import { getColourName } from './colour-names';
import type { Confidence } from './findings';
import { getAlleleName, getLocusName, type Locus } from './loci';
import { findColourPhenotype } from './pair-colours';
import type { CarrierOption } from './parent-input';
import type { LocusAllele } from './phase';
import type { Phenotype } from './phenotype';
import { listGeneNotes, type ColourRow } from './prediction';
import type { Reason } from './reasons';

const TOLERANCE = 1e-9;

export const formatColour = (phenotype: Phenotype, { language }: Wording): string =>
  upperFirst(getColourName(phenotype)[language]);

export const formatLocus = (locus: Locus, { language }: Wording): string =>
  upperFirst(getLocusName(locus)[language]);

export const formatAllele = ({ locus, allele }: LocusAllele, { language }: Wording): string =>
  getAlleleName(locus, allele)[language];

/** Whole percent, with a decimal only where rounding would give 0 or 100. */
export function formatShare(share: number, { percent }: Wording): string {
  const isNearLimit = share < 0.005 || (share >= 0.995 && share < 1 - TOLERANCE);
  return percent(share * 100, isNearLimit ? 1 : 0);
}

export const formatConfidence = ({ level, probability }: Confidence, wording: Wording): string =>
  wording.t(`genetics.confidence.${level}`, { percent: formatShare(probability, wording) });

/** Such as "carries dilute". */
export const formatHiddenGene = (gene: LocusAllele & Pick<CarrierOption, 'kind'>, wording: Wording): string =>
  wording.t(`genetics.hidden.${gene.kind}`, { gene: formatAllele(gene, wording) });

function getQuantifier(share: number) {
  if (share > 1 - TOLERANCE) return 'all';
  return Math.abs(share - 0.5) < TOLERANCE ? 'half' : 'some';
}

/** Such as "all carry blue; half carry dilute, smoky". */
export function formatGeneNotes(row: ColourRow, wording: Wording): string {
  const { t } = wording;
  const notes = sortBy(listGeneNotes(row), [({ share }) => -Math.round(share / TOLERANCE)]);
  const groups = groupBy(notes, ({ kind, share }): string =>
    t(`genetics.notes.${kind}.${getQuantifier(share)}`, { percent: formatShare(share, wording) }),
  );
  const clauses = Object.entries(groups).map(
    ([opening, genes]) => `${opening} ${genes.map((gene) => formatAllele(gene, wording)).join(', ')}`,
  );
  const hasFlecks = row.phenotype.b === 'BA' && notes.some(({ locus }) => locus.id === 'b');
  return [...clauses, ...(hasFlecks ? [t('genetics.notes.flecks')] : [])].join('; ');
}

/** Such as "The mother, 24 AB 1, is silver bar." */
export function formatReason(loft: Loft, reason: Reason, wording: Wording): string {
  const { t, language } = wording;
  if (!('birdId' in reason)) return t(`genetics.reasons.${reason.kind}`);
  const colourId = loft.get('bird', reason.birdId)?.colourId;
  const variety = varietyOf(loft, 'colourVariety', colourId);
  const phenotype = findColourPhenotype(loft, colourId);
  return t(`genetics.reasons.${reason.kind}`, {
    relative: t(`genetics.relations.${reason.relation}`),
    ring: linkedRing(loft, reason.birdId, wording),
    colour: phenotype && !variety?.isOwn ? getColourName(phenotype)[language] : variety?.[language],
  });
}
