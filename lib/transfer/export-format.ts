import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { isOfType, type StoredRecord } from '@/lib/records';
import { moment } from '@/lib/records/fields';

export const APP_ID = 'pedigeon';

/** The fields that identify an export in every format version, past and future. */
export const exportSignatureSchema = z.object({ app: z.literal(APP_ID), formatVersion: z.int().min(1) });

const TIMESTAMP_WITH_OFFSET = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/;

/** Converts an ISO timestamp with any offset or precision to the stored format. Other values pass through. */
export function normalizeTimestamp(value: unknown): unknown {
  if (typeof value !== 'string' || !TIMESTAMP_WITH_OFFSET.test(value)) return value;
  const date = parseISO(value);
  return Number.isNaN(date.getTime()) ? value : date.toISOString();
}

export const exportEnvelopeSchema = exportSignatureSchema.extend({
  exportedAt: z.preprocess(normalizeTimestamp, moment),
  incomplete: z.boolean().default(false),
  records: z.custom<unknown[]>(Array.isArray),
});

export interface LoftExport {
  exportedAt: string;
  /** The store was damaged at `exportedAt`, so records may be missing. */
  incomplete: boolean;
  /** Includes tombstones and records of unknown types. */
  records: readonly StoredRecord[];
}

export interface PhotoFile {
  /** The `localUri` of a live photo among the records. */
  path: string;
  readBytes(): Promise<Uint8Array>;
}

/** A validated export, backup or snapshot. Only a backup has `photoFiles`. */
export interface ImportFile extends LoftExport {
  photoFiles: PhotoFile[];
}

/** The name of the export inside a backup. */
export const BACKUP_EXPORT_NAME = 'pedigeon.json';

/** Returns the distinct file paths of the live photos among `records`. */
export function listPhotoPaths(records: readonly StoredRecord[]): string[] {
  const paths = new Set<string>();
  for (const record of records) if (isOfType(record, 'photo') && !record.deleted) paths.add(record.localUri);
  return [...paths];
}
