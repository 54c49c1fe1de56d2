import fc from 'fast-check';

import { MAX_ROW_CHARS } from '@/lib/storage/packing';
import { make, makeBird } from '@/test/support/test-loft';

import { parseDocument, serializeRecord } from './documents';

const METADATA = { writeId: 'write-1', baseUpdatedAt: null };

test('a finance entry has its record type in `type` and its own type in `escapedFields`', () => {
  const entry = make('financeEntry', {
    date: '2026-05-01',
    type: 'income',
    category: 'other',
    amountCents: 1,
    currency: 'EUR',
  });
  expect(serializeRecord(entry, METADATA).data).toMatchObject({
    type: 'financeEntry',
    escapedFields: { type: 'income' },
    amountCents: 1,
  });
});

test('unknown types and fields survive a round trip, including reserved field names', () => {
  const fieldName = fc.constantFrom(
    'type',
    'syncedAt',
    'writeId',
    'baseUpdatedAt',
    'escapedFields',
    'eyeColour',
  );
  fc.assert(
    fc.property(
      fc.constantFrom('bird', 'feedPlan'),
      fc.dictionary(fieldName, fc.jsonValue()),
      (recordType, fields) => {
        const record = { ...makeBird('A 1'), ...fields, recordType };
        expect(parseDocument(serializeRecord(record, METADATA))).toEqual(record);
      },
    ),
    { seed: 1 },
  );
});

test('a document that is too large to store is unreadable', () => {
  const record = { ...makeBird('A 1'), attachment: 'x'.repeat(MAX_ROW_CHARS) };
  expect(parseDocument(serializeRecord(record, METADATA))).toBeUndefined();
});
