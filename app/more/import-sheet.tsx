import { useState } from 'react';

import { ImportPreview } from '@/components/spreadsheets/import-preview';
import { ImportResult, type FinishedImport } from '@/components/spreadsheets/import-result';
import { ImportStart } from '@/components/spreadsheets/import-start';
import type { Spreadsheet } from '@/lib/spreadsheets/open-spreadsheet';

export function ImportSheetScreen() {
  const [spreadsheet, setSpreadsheet] = useState<Spreadsheet>();
  const [finishedImport, setFinishedImport] = useState<FinishedImport>();
  if (!spreadsheet) return <ImportStart onOpen={setSpreadsheet} />;
  if (finishedImport)
    return <ImportResult {...finishedImport} onUndone={() => setFinishedImport(undefined)} />;
  return <ImportPreview spreadsheet={spreadsheet} onChange={setSpreadsheet} onFinish={setFinishedImport} />;
}
