import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Import from 'lucide-react-native/icons/import';

import { useEdit } from '@/components/editing/use-edit';
import { withProgress } from '@/components/ui/progress-sheet';
import { Row, RowGroup } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { showToast } from '@/components/ui/toast';
import { useApp } from '@/context/app-context';
import { useGo } from '@/hooks/use-go';
import { useWording } from '@/hooks/use-wording';
import { shareWorkbook } from '@/lib/spreadsheets/share-workbook';

export function SheetSettings() {
  const app = useApp();
  const wording = useWording();
  const { t } = wording;
  const { gated } = useEdit();
  const go = useGo();

  async function exportToExcel() {
    const { isIncomplete } = await withProgress(t('spreadsheets.export.progress'), (onProgress) =>
      shareWorkbook(app, wording, onProgress),
    );
    const text = t(isIncomplete ? 'transfer.sharedIncomplete' : 'spreadsheets.export.done');
    showToast({ text, alert: isIncomplete });
  }

  return (
    <Section title={t('spreadsheets.title')}>
      <RowGroup>
        <Row
          icon={Import}
          label={t('spreadsheets.settings.import')}
          detail={t('spreadsheets.settings.importDetail')}
          onPress={() => gated(() => go('ImportSheet'))}
        />
        <Row
          icon={FileSpreadsheet}
          label={t('spreadsheets.settings.export')}
          detail={t('spreadsheets.settings.exportDetail')}
          onPress={exportToExcel}
        />
      </RowGroup>
    </Section>
  );
}
