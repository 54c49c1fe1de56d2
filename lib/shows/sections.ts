import { partition } from 'es-toolkit';

import { showSeasonOf } from '@/lib/birds/age';
import type { Day } from '@/lib/time/day';

import type { ShowInfo } from './shows';

export interface ShowRow {
  show: ShowInfo;
  /** A number is a show season. */
  section: 'upcoming' | number;
  isFirstInSection: boolean;
}

/** Such as `2025/26`, since the show season crosses New Year. */
export const formatShowSeason = (season: number): string => `${season}/${String(season + 1).slice(-2)}`;

/** Takes `shows` latest first. Returns the upcoming ones soonest first, then the past ones by season. */
export function buildShowRows(shows: readonly ShowInfo[], today: Day): ShowRow[] {
  const [upcomingShows, pastShows] = partition(shows, ({ date }) => date >= today);
  const rows = [
    ...upcomingShows.reverse().map((show) => ({ show, section: 'upcoming' as const })),
    ...pastShows.map((show) => ({ show, section: showSeasonOf(show.date) })),
  ];
  return rows.map((row, index) => ({ ...row, isFirstInSection: row.section !== rows[index - 1]?.section }));
}
