import { showSeasonOf } from '@/lib/birds/age';
import type { Bird } from '@/lib/records';
import type { Wording } from '@/lib/text/wording';
import type { Day } from '@/lib/time/day';

/** Such as `1,0 jung`. Shows count a bird as young by its ring year. Empty if its sex is unknown. */
export function suggestClassName({ sex, ringYear }: Bird, showDate: Day, { t }: Pick<Wording, 't'>): string {
  if (sex === 'unknown') return '';
  return t(`shows.classes.${sex}.${ringYear >= showSeasonOf(showDate) ? 'young' : 'adult'}`);
}
