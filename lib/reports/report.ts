import type { Loft } from '@/lib/loft/loft';
import type { MediaStore } from '@/lib/photos/media';

import type { PagedDocument } from './layout/page';
import { renderTable, type Table, type TableContext } from './layout/table';

export interface ReportContext extends TableContext {
  loft: Loft;
  /** The maximum age of listed vaccinations. Undefined lists all. */
  vaccinationWindowDays?: number;
  media?: MediaStore;
}

export interface Report extends PagedDocument {
  /** No record matches the request. */
  isEmpty: boolean;
  /** Names what the document omits. Shown above the preview and never printed. */
  warning?: string;
}

export async function renderTableReport<Item>(table: Table<Item>, context: ReportContext): Promise<Report> {
  const isEmpty = table.groups.every(({ items }) => items.length === 0);
  const emptyClosing = { closingParagraphs: [context.wording.t('reports.noEntries')], signatureLabels: [] };
  const document = await renderTable(isEmpty ? { ...table, ...emptyClosing } : table, context);
  return { ...document, isEmpty };
}
