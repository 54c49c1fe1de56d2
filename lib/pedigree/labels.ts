import { linkedRing } from '@/lib/birds/labels';
import { ringWithYear } from '@/lib/birds/ring';
import type { Loft } from '@/lib/loft/loft';
import type { Wording } from '@/lib/text/wording';

import type { InbreedingResult } from './matings';

const SMALLEST_PERCENT = 0.1;

/** Formats a fraction from 0 to 1. A value above 0 never reads as 0.0 %. */
export function formatFraction(fraction: number, { percent }: Wording): string {
  const value = fraction * 100;
  return value > 0 && value < SMALLEST_PERCENT / 2 ? `<\u00a0${percent(SMALLEST_PERCENT)}` : percent(value);
}

/** A dash where a figure would mean nothing: in an ancestry cycle, or for 0 with a parent missing. */
export function formatInbreeding(result: InbreedingResult, wording: Wording): string {
  const { coefficient, completeGenerationCount } = result;
  if (coefficient === undefined || (coefficient === 0 && completeGenerationCount === 0)) return '–';
  return formatFraction(coefficient, wording);
}

export function formatCompleteness(result: InbreedingResult, { t }: Wording): string {
  const { cycleIds, completeGenerationCount, maxGenerationCount } = result;
  if (cycleIds) return t('pedigree.cycle.short');
  if (completeGenerationCount > 0) return t('pedigree.generationsKnown', { count: completeGenerationCount });
  return t(maxGenerationCount > 0 ? 'pedigree.oneParentKnown' : 'pedigree.noParentsKnown');
}

export function formatCycle(loft: Loft, cycleIds: readonly string[], wording: Wording): string {
  const rings = cycleIds.map((id) => linkedRing(loft, id, wording, ringWithYear));
  return wording.t('pedigree.cycle.long', { rings: [...rings, rings[0]].join(' → ') });
}
