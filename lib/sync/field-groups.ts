import { groupBy, isEqual, union, without } from 'es-toolkit';

import type { StoredRecord } from '@/lib/records';

/** Fields that are only consistent together, and are therefore taken from the same version. */
const COUPLED_FIELDS = [
  ['ringNumber', 'ringYear'],
  ['greyed', 'greyedAt', 'ancestorOnly', 'departureReason', 'buyerId', 'saleEntryId'],
  ['arrivedOn', 'sellerId', 'purchaseEntryId'],
  ['layDate', 'expectedHatch', 'season'],
  ['amountCents', 'currency'],
  ['type', 'category'],
  ['grade', 'points'],
  ['showId', 'showName'],
];

export const getField = (record: StoredRecord, field: string): unknown => Reflect.get(record, field);

/** An absent field is included as `undefined`, so that spreading the result clears it. */
export const pickFields = (record: StoredRecord, fields: readonly string[]): Record<string, unknown> =>
  Object.fromEntries(fields.map((field) => [field, getField(record, field)]));

export const listDifferingFields = (a: StoredRecord, b: StoredRecord): string[] =>
  without(union(Object.keys(a), Object.keys(b)), 'id', 'createdAt', 'updatedAt').filter(
    (field) => !isEqual(getField(a, field), getField(b, field)),
  );

/** The first field of the coupled group that `field` belongs to, or else `field`. */
export const getGroupKey = (field: string) =>
  COUPLED_FIELDS.find((group) => group.includes(field))?.[0] ?? field;

export const groupFields = (fields: readonly string[]): string[][] =>
  Object.values(groupBy(fields, getGroupKey));
