import type { OnProgress } from '@/lib/time/slices';
import type { Source } from '@/lib/transfer/files';

import { readSheets } from './read-sheets';
import { detectTables, type Table } from './tables';

export interface Spreadsheet {
  fileName: string;
  tables: Table[];
}

export async function openSpreadsheet(source: Source, onProgress?: OnProgress): Promise<Spreadsheet> {
  return { fileName: source.name, tables: detectTables(await readSheets(source, onProgress)) };
}
