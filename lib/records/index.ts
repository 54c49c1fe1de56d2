import { memoize } from 'es-toolkit';
import { z } from 'zod';

import { birdSchema, breedSchema, colourVarietySchema, contactSchema } from './bird';
import { broodSchema, nestBoxSchema, pairSchema, ringStockSchema } from './breeding';
import { calendarEventSchema } from './calendar-event';
import { financeEntrySchema, healthEntrySchema, photoSchema, showResultSchema, showSchema } from './entries';
import { envelopeSchema } from './fields';
import { breederSchema, preferencesSchema } from './owner';

export * from './bird';
export * from './breeding';
export * from './calendar-event';
export * from './entries';
export * from './owner';

export const recordSchemas = {
  bird: birdSchema,
  breed: breedSchema,
  colourVariety: colourVarietySchema,
  contact: contactSchema,
  nestBox: nestBoxSchema,
  pair: pairSchema,
  brood: broodSchema,
  ringStock: ringStockSchema,
  photo: photoSchema,
  healthEntry: healthEntrySchema,
  show: showSchema,
  showResult: showResultSchema,
  financeEntry: financeEntrySchema,
  calendarEvent: calendarEventSchema,
  breeder: breederSchema,
  preferences: preferencesSchema,
};

export type RecordType = keyof typeof recordSchemas;
export type RecordOf<Type extends RecordType> = {
  [T in RecordType]: z.infer<(typeof recordSchemas)[T]>;
}[Type];
export type LoftRecord = RecordOf<RecordType>;

/** Any record, live or tombstone, of a known type or of one from a newer version. */
export interface StoredRecord {
  /** Not `type`, which is a field of finance entries. */
  recordType: string;
  id: string;
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
}

/** What it takes to make a record of this type. */
export type FieldsOf<Type extends RecordType> = Omit<
  z.input<(typeof recordSchemas)[Type]>,
  keyof StoredRecord
>;

const schemasByType = new Map<unknown, z.ZodType<StoredRecord>>(Object.entries(recordSchemas));

// Every record is validated at start-up, and a compiled schema does that in less than half the time.
const compileSchema = memoize((schema: z.ZodType<StoredRecord>) => z.compile(schema));

/** Of an unknown type only the envelope can be checked; the rest is passed on untouched. */
export const schemaFor = (recordType: unknown): z.ZodType<StoredRecord> =>
  compileSchema(schemasByType.get(recordType) ?? envelopeSchema);

export const isOfType = <Type extends RecordType>(
  record: StoredRecord,
  type: Type,
): record is RecordOf<Type> => record.recordType === type;
