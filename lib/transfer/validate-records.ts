import { z } from 'zod';

import { PARENT_ROLES } from '@/lib/birds/rules';
import { isOfType, recordSchemas, schemaFor, type RecordType, type StoredRecord } from '@/lib/records';
import { inWordsOf } from '@/lib/text/issues';
import { Refusal } from '@/lib/text/message';
import type { Wording } from '@/lib/text/wording';
import { inSlices, type OnProgress } from '@/lib/time/slices';

import { normalizeTimestamp } from './export-format';

const MAX_LABEL_LENGTH = 60;
/** The fields that can identify a record to the user, best first. */
const LABEL_FIELDS = ['ringNumber', 'name', 'code', 'title', 'id'];
const rawFieldsSchema = z.record(z.string(), z.unknown()).catch({});

interface FieldError {
  field: string;
  reason: string;
}

const isKnownType = (value: unknown): value is RecordType =>
  Object.keys(recordSchemas).some((type) => type === value);

function describeRecord(raw: unknown, { t }: Wording): string {
  const fields = rawFieldsSchema.parse(raw);
  const type = t(`transfer.recordTypes.${isKnownType(fields.recordType) ? fields.recordType : 'unknown'}`);
  const label = LABEL_FIELDS.map((field) => fields[field]).find(
    (value) => value && typeof value === 'string',
  );
  return label ? `${type} ${String(label).slice(0, MAX_LABEL_LENGTH)}` : type;
}

/** Also accepts what other tools write: `null` for an empty field, and timestamps with an offset. */
function parseRecord(raw: unknown, { t }: Wording) {
  const schema = schemaFor((raw as Partial<StoredRecord> | null)?.recordType);
  const result = schema.safeParse(raw);
  if (result.success) return result;

  const fields = { ...rawFieldsSchema.parse(raw) };
  for (const issue of result.error.issues) {
    const field = String(issue.path[0]);
    fields[field] = normalizeTimestamp(fields[field]) ?? undefined;
  }
  return schema.safeParse(fields, inWordsOf(t));
}

/**
 * Checks the rules within one record. Rules between records are not checked: sync can merge two valid
 * edits into a conflict, and an export with such a conflict must still import.
 */
function findContradiction(record: StoredRecord, { t }: Wording): FieldError | undefined {
  if (record.deleted) return undefined;
  if (isOfType(record, 'brood') && record.hatched > record.eggs)
    return { field: 'hatched', reason: t('broods.errors.moreThanEggs') };
  if (isOfType(record, 'bird')) {
    const role = PARENT_ROLES.find(({ field }) => record[field] === record.id);
    if (role) return { field: role.field, reason: t('birds.errors.ownParent') };
  }
}

/** Rejects with a `Refusal` that names the record and field of the first error. */
export async function validateRecords(
  rawRecords: readonly unknown[],
  wording: Wording,
  onProgress?: OnProgress,
): Promise<StoredRecord[]> {
  const { t } = wording;
  const records = new Map<string, StoredRecord>();

  function validateRecord(raw: unknown, index: number) {
    const createRefusal = (error: FieldError) =>
      new Refusal('transfer.errors.invalidRecord', {
        position: index + 1,
        record: describeRecord(raw, wording),
        ...error,
      });

    const result = parseRecord(raw, wording);
    if (!result.success) throw createRefusal(getFirstFieldError(result.error));
    const record = result.data;
    const contradiction = findContradiction(record, wording);
    if (contradiction) throw createRefusal(contradiction);
    if (records.has(record.id))
      throw createRefusal({ field: 'id', reason: t('transfer.errors.duplicateId') });
    records.set(record.id, record);
  }

  await inSlices(rawRecords, validateRecord, onProgress);
  return [...records.values()];
}

/** An empty path means that the value is not an object, so `recordType` is the first field it lacks. */
export function getFirstFieldError({ issues: [issue] }: z.ZodError): FieldError {
  return { field: issue?.path.join('.') || 'recordType', reason: issue?.message ?? '' };
}
