import { useState } from 'react';

import { yearOf } from '@/lib/time/day';

import { useToday } from './use-today';

/** The season that a screen shows: the user's choice among `seasons`, or else the first of them. */
export function useSeason(seasons: readonly number[]) {
  const thisYear = yearOf(useToday());
  const [chosen, choose] = useState<number>();
  const season = chosen !== undefined && seasons.includes(chosen) ? chosen : (seasons[0] ?? thisYear);
  return [season, (next: number) => choose(next)] as const;
}
