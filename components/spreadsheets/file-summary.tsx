import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import { Row, RowGroup } from '@/components/ui/rows';
import { openSheet } from '@/components/ui/sheet-stack';
import { useWording } from '@/hooks/use-wording';
import { summarizeTables } from '@/lib/spreadsheets/labels';
import type { Spreadsheet } from '@/lib/spreadsheets/open-spreadsheet';
import type { Table } from '@/lib/spreadsheets/tables';

import { ColumnsSheet } from './columns-sheet';

interface FileSummaryProps extends Spreadsheet {
  onChangeTables(tables: Table[]): void;
  onPickFile(): Promise<void>;
}

export function FileSummary({ fileName, tables, onChangeTables, onPickFile }: FileSummaryProps) {
  const wording = useWording();
  const { t } = wording;

  function editColumns() {
    void openSheet<Table[]>((close) => <ColumnsSheet tables={tables} onApply={close} />).then(
      (editedTables) => editedTables && onChangeTables(editedTables),
    );
  }

  return (
    <RowGroup>
      <Row
        icon={FileSpreadsheet}
        label={fileName}
        detail={t('spreadsheets.start.chooseAnother')}
        onPress={onPickFile}
      />
      <Row
        icon={Columns3}
        label={t(tables.length > 1 ? 'spreadsheets.columns.titleWithSheets' : 'spreadsheets.columns.title')}
        detail={summarizeTables(tables, wording)}
        onPress={editColumns}
      />
    </RowGroup>
  );
}
