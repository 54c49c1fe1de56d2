import { isPlainObject, omit, pick } from 'es-toolkit';

import { schemaFor, type StoredRecord } from '@/lib/records';
import { MAX_ROW_CHARS } from '@/lib/storage/packing';

import type { CloudDocument } from './cloud';

/** A record field with one of these names, such as the `type` of a finance entry, moves to `escapedFields`. */
const RESERVED_FIELDS = ['type', 'syncedAt', 'writeId', 'baseUpdatedAt', 'escapedFields'];
/** Leaves room for the ledger entry that may have to wrap the document. */
const MAX_DOCUMENT_CHARS = MAX_ROW_CHARS - 5000;

interface WriteMetadata {
  /** Identifies the batch, so that a device recognises its own write after a lost reply. */
  writeId: string;
  /** The `updatedAt` of the version to replace; `null` if the document is not expected to exist. */
  baseUpdatedAt: string | null;
}

export function serializeRecord(
  { recordType, ...rest }: StoredRecord,
  metadata: WriteMetadata,
): CloudDocument {
  const fields: Record<string, unknown> = rest;
  const escapedFields = pick(fields, RESERVED_FIELDS);
  return {
    id: rest.id,
    data: {
      ...omit(fields, RESERVED_FIELDS),
      ...(Object.keys(escapedFields).length > 0 && { escapedFields }),
      ...metadata,
      type: recordType,
    },
  };
}

export const fitsInStorage = ({ data }: CloudDocument): boolean =>
  JSON.stringify(data).length <= MAX_DOCUMENT_CHARS;

/** Returns `undefined` if the document fails the schema of its type or is too large to store. */
export function parseDocument(document: CloudDocument): StoredRecord | undefined {
  if (!fitsInStorage(document)) return undefined;
  const { id, data } = document;
  return schemaFor(data.type).safeParse({
    ...omit(data, RESERVED_FIELDS),
    ...(isPlainObject(data.escapedFields) && data.escapedFields),
    recordType: data.type,
    id,
  }).data;
}
