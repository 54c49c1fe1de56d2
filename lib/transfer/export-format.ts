import { z } from 'zod';

import type { StoredRecord } from '@/lib/records';
import { moment } from '@/lib/records/fields';

export const APP_ID = 'pedigeon';

/** The fields that identify an export in every format version, past and future. */
export const exportSignatureSchema = z.object({ app: z.literal(APP_ID), formatVersion: z.int().min(1) });

export const exportEnvelopeSchema = exportSignatureSchema.extend({
  exportedAt: moment,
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
