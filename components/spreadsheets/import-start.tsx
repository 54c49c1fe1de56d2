import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Monitor from 'lucide-react-native/icons/monitor';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row, RowGroup } from '@/components/ui/rows';
import { ScrollScreen } from '@/components/ui/screen';
import { EmptyState, ProgressState } from '@/components/ui/states';
import { useWording } from '@/hooks/use-wording';

import type { SpreadsheetPicker } from './use-spreadsheet-picker';

const HINTS = [
  { key: 'columns', icon: Columns3 },
  { key: 'programs', icon: Monitor },
  { key: 'safety', icon: ShieldCheck },
] as const;

export function ImportStart({ pickFile, percent, failure }: SpreadsheetPicker) {
  const { t, say } = useWording();
  if (percent !== undefined) {
    return (
      <ScrollScreen title={t('spreadsheets.screenTitle')}>
        <ProgressState label={t('spreadsheets.progress.reading')} share={percent / 100} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen title={t('spreadsheets.screenTitle')}>
      {failure && <Banner tint="danger" text={say(failure)} />}
      <EmptyState
        icon={FileSpreadsheet}
        title={t('spreadsheets.start.title')}
        text={t('spreadsheets.start.text')}
      >
        <Button icon={FolderOpen} label={t('spreadsheets.start.choose')} onPress={pickFile} />
      </EmptyState>
      <RowGroup>
        {HINTS.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            label={t(`spreadsheets.start.hints.${key}.label`)}
            detail={t(`spreadsheets.start.hints.${key}.detail`)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
