import { z } from 'zod';

import { defineSetting } from '@/lib/storage/device-store';

export const PAPERS = ['a4', 'letter'] as const;
export type Paper = (typeof PAPERS)[number];
export type Orientation = 'portrait' | 'landscape';

export interface Size {
  width: number;
  height: number;
}

/** Unset until the user chooses; `getDefaultPaper` applies until then. */
export const paperSetting = defineSetting('paper', z.enum(PAPERS).optional(), undefined);

// Integers, because expo-print's Android module reads `width` and `height` as Int.
const PORTRAIT_POINTS: Record<Paper, Size> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const getDefaultPaper = (regionCode: string | null): Paper =>
  LETTER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4';

/** In points (1/72 inch). */
export function getPageSize(paper: Paper, orientation: Orientation): Size {
  const { width, height } = PORTRAIT_POINTS[paper];
  return orientation === 'portrait' ? { width, height } : { width: height, height: width };
}
