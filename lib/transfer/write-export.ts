import { FORMAT_VERSION } from '@/lib/records/fields';
import { breathe, type OnProgress } from '@/lib/time/slices';

import { APP_ID, type LoftExport } from './export-format';
import type { Content } from './files';

const RECORDS_PER_WRITE = 100;
const FOREGROUND_SLICE_MS = 25;
/** Leaves most of each frame to the user while a snapshot is written in the background. */
export const BACKGROUND_SLICE_MS = 3;

export interface ExportOptions {
  onProgress?: OnProgress;
  /** The time after which the writer yields to the event loop. */
  sliceMs?: number;
}

/** Streams an export as JSON, one record a line. */
export const streamExport =
  (
    { exportedAt, incomplete, records }: LoftExport,
    { onProgress, sliceMs = FOREGROUND_SLICE_MS }: ExportOptions = {},
  ): Content =>
  async (write) => {
    const encoder = new TextEncoder();
    const writeText = (text: string) => write(encoder.encode(text));

    writeText(
      `{"app":"${APP_ID}","formatVersion":${FORMAT_VERSION},` +
        `"exportedAt":"${exportedAt}","incomplete":${incomplete},"records":[`,
    );
    let deadline = performance.now() + sliceMs;
    for (let index = 0; index < records.length; index += RECORDS_PER_WRITE) {
      const lines = records.slice(index, index + RECORDS_PER_WRITE).map((record) => JSON.stringify(record));
      writeText((index > 0 ? ',\n' : '\n') + lines.join(',\n'));
      if (performance.now() > deadline) {
        onProgress?.(index / records.length);
        await breathe();
        deadline = performance.now() + sliceMs;
      }
    }
    writeText('\n]}\n');
    onProgress?.(1);
  };
