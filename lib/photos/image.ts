import { day } from '@/lib/records/fields';
import type { Day } from '@/lib/time/day';

/** Enough to zoom in on an eye or a feather, at about 400 kB a photo. */
const MAX_EDGE_PIXELS = 1600;
export const JPEG_QUALITY = 0.8;

export interface ImageSize {
  width: number;
  height: number;
}

/** Fits the size within `MAX_EDGE_PIXELS`, keeping the aspect ratio. Never enlarges. */
export function getScaledSize({ width, height }: ImageSize): ImageSize {
  const factor = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));
  const scaleEdge = (pixels: number) => Math.max(1, Math.round(pixels * factor));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

/** Parses an EXIF timestamp such as `2026:05:01 08:30:00`, which is in the photographer's local time. */
export function parseExifDay(timestamp: unknown): Day | undefined {
  if (typeof timestamp !== 'string') return undefined;
  return day.safeParse(timestamp.slice(0, 10).replace(/:/g, '-')).data;
}
