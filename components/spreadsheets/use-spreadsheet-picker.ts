import { useState } from 'react';

import { useApp } from '@/context/app-context';
import { openSpreadsheet, type Spreadsheet } from '@/lib/spreadsheets/open-spreadsheet';
import { reasonOf, type Message } from '@/lib/text/message';
import { breathe } from '@/lib/time/slices';
import { rethrowAsRefusal } from '@/lib/transfer/rethrow';

export interface SpreadsheetPicker {
  pickFile(): Promise<void>;
  /** Set while a file is being read. */
  percent?: number;
  /** Why the latest file was refused. */
  failure?: Message;
}

async function waitForPaint(): Promise<void> {
  await new Promise((resolve) => requestAnimationFrame(resolve));
  await breathe();
}

/** `onChange` receives `undefined` when reading starts, and then the spreadsheet. Cancelling changes nothing. */
export function useSpreadsheetPicker(
  onChange: (spreadsheet: Spreadsheet | undefined) => void,
): SpreadsheetPicker {
  const { files } = useApp();
  const [percent, setPercent] = useState<number>();
  const [failure, setFailure] = useState<Message>();

  async function pickFile() {
    const source = await files.pick().catch(rethrowAsRefusal('transfer.errors.readFailed'));
    if (!source) return;
    onChange(undefined);
    setPercent(0);
    // The progress must be on screen before parsing blocks the thread.
    await waitForPaint();
    await openSpreadsheet(source, (share) => setPercent(Math.floor(share * 100)))
      .then(onChange)
      .catch((error: unknown) => setFailure(reasonOf(error)));
    setPercent(undefined);
  }

  return { pickFile, percent, failure };
}
