import type { LoftExport } from '@/lib/transfer/export-format';
import { streamExport } from '@/lib/transfer/write-export';
import { sortBy } from 'es-toolkit';

/** Sorts the records by type and id, so that equal lofts print equal text. */
export async function formatExport(loftExport: LoftExport): Promise<string> {
  const records = sortBy(loftExport.records, ['recordType', 'id']);
  const chunks: Uint8Array[] = [];
  await streamExport({ ...loftExport, records })((chunk) => chunks.push(chunk));
  return Buffer.concat(chunks).toString().trimEnd();
}
