import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Monitor from 'lucide-react-native/icons/monitor';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row, RowGroup } from '@/components/ui/rows';
import { ScrollScreen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useApp } from '@/context/app-context';
import { useWording } from '@/hooks/use-wording';
import { openSpreadsheet, type Spreadsheet } from '@/lib/spreadsheets/open-spreadsheet';
import { reasonOf, type Message } from '@/lib/text/message';
import { rethrowAsRefusal } from '@/lib/transfer/rethrow';

import { ImportProgress } from './import-progress';

const HINTS = [
  { key: 'columns', icon: Columns3 },
  { key: 'programs', icon: Monitor },
  { key: 'safety', icon: ShieldCheck },
] as const;

const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

export function ImportStart({ onOpen }: { onOpen(spreadsheet: Spreadsheet): void }) {
  const { t, say } = useWording();
  const { files } = useApp();
  const [percent, setPercent] = useState<number>();
  const [failure, setFailure] = useState<Message>();

  async function chooseFile() {
    const source = await files.pick().catch(rethrowAsRefusal('transfer.errors.readFailed'));
    if (!source) return;
    setPercent(0);
    // The progress must be on screen before parsing blocks the thread.
    await waitForFrame();
    await openSpreadsheet(source, (share) => setPercent(Math.floor(share * 100))).then(
      onOpen,
      (error: unknown) => setFailure(reasonOf(error)),
    );
    setPercent(undefined);
  }

  if (percent !== undefined) {
    return (
      <ScrollScreen title={t('spreadsheets.screenTitle')}>
        <ImportProgress label={t('spreadsheets.progress.reading')} percent={percent} />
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
        <Button icon={FolderOpen} label={t('spreadsheets.start.choose')} onPress={chooseFile} />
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
