import type { Day } from '@/lib/time/day';

const MS_PER_DAY = 86_400_000;
/** Day 0 of Excel's 1900 date system, valid from March 1900. UTC keeps the device's time zone out. */
const EPOCH_MS = Date.UTC(1899, 11, 30);
/** 31 December 9999. */
const MAX_SERIAL = 2_958_465;

/** Ignores the time of day. Returns `undefined` for a serial outside Excel's range. */
export function convertSerialToDay(serial: number): Day | undefined {
  if (!(serial >= 1 && serial <= MAX_SERIAL)) return undefined;
  return new Date(EPOCH_MS + Math.floor(serial) * MS_PER_DAY).toISOString().slice(0, 10);
}

export const convertDayToSerial = (day: Day): number => (Date.parse(day) - EPOCH_MS) / MS_PER_DAY;
