import { useState } from 'react';

import { ImportPreview } from '@/components/spreadsheets/import-preview';
import { ImportResult, type FinishedImport } from '@/components/spreadsheets/import-result';
import { ImportStart } from '@/components/spreadsheets/import-start';
import { useSpreadsheetPicker } from '@/components/spreadsheets/use-spreadsheet-picker';
import type { Spreadsheet } from '@/lib/spreadsheets/open-spreadsheet';

export function ImportSheetScreen() {
  const [spreadsheet, setSpreadsheet] = useState<Spreadsheet>();
  const [finishedImport, setFinishedImport] = useState<FinishedImport>();
  const picker = useSpreadsheetPicker(setSpreadsheet);
  if (!spreadsheet) return <ImportStart {...picker} />;
  if (finishedImport)
    return <ImportResult {...finishedImport} onUndone={() => setFinishedImport(undefined)} />;
  return (
    <ImportPreview
      spreadsheet={spreadsheet}
      onChange={setSpreadsheet}
      onPickFile={picker.pickFile}
      onFinish={setFinishedImport}
    />
  );
}
