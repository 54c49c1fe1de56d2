import stableStringify from 'fast-json-stable-stringify';

import type { StoredRecord } from '@/lib/records';

import { UNSTAMPED } from './action';

/** A record's fields as one text, whatever their order and whenever they were saved. */
export const contentOf = (record: StoredRecord): string =>
  stableStringify({ ...record, createdAt: undefined, updatedAt: undefined });

export const sameContent = (a: StoredRecord, b: StoredRecord): boolean =>
  a === b || contentOf(a) === contentOf(b);

/** An edit is always later than the version that it changes, however slow this phone's clock is. */
export function stamped(record: StoredRecord, before: StoredRecord | undefined, now: Date): StoredRecord {
  const latestSeen = Math.max(Date.parse(record.updatedAt), Date.parse(before?.updatedAt ?? UNSTAMPED));
  const updatedAt = new Date(Math.max(now.getTime(), latestSeen + 1)).toISOString();
  const createdAt = record.createdAt === UNSTAMPED ? (before?.createdAt ?? updatedAt) : record.createdAt;
  return { ...record, createdAt, updatedAt };
}
