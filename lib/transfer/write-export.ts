import type { LoftStore } from '@/lib/loft/store';
import { FORMAT_VERSION } from '@/lib/records/fields';
import type { Clock } from '@/lib/time/day';

import { visitBatches, type BatchOptions } from './batches';
import { APP_ID, type LoftExport } from './export-format';
import type { Content } from './files';

/** Records are immutable, so edits made while the export is written do not affect it. */
export async function captureExport(store: LoftStore, clock: Clock): Promise<LoftExport> {
  const loft = await store.whenOpen();
  return {
    exportedAt: clock().toISOString(),
    incomplete: store.state.getState().damage.length > 0,
    records: loft.everything(),
  };
}

/** Streams an export as JSON, one record a line. */
export const streamExport =
  ({ exportedAt, incomplete, records }: LoftExport, options?: BatchOptions): Content =>
  async (write) => {
    const encoder = new TextEncoder();
    const writeText = (text: string) => write(encoder.encode(text));

    writeText(
      `{"app":"${APP_ID}","formatVersion":${FORMAT_VERSION},` +
        `"exportedAt":"${exportedAt}","incomplete":${incomplete},"records":[`,
    );
    await visitBatches(
      records,
      (batch, startIndex) => {
        const lines = batch.map((record) => JSON.stringify(record));
        writeText((startIndex > 0 ? ',\n' : '\n') + lines.join(',\n'));
      },
      options,
    );
    writeText('\n]}\n');
  };
