import Archive from 'lucide-react-native/icons/archive';
import FileDown from 'lucide-react-native/icons/file-down';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import History from 'lucide-react-native/icons/history';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { useEdit } from '@/components/editing/use-edit';
import { Banner } from '@/components/ui/banner';
import { withProgress } from '@/components/ui/progress-sheet';
import { Row, RowGroup } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { ask, Sheet } from '@/components/ui/sheet';
import { openSheet } from '@/components/ui/sheet-stack';
import { Text } from '@/components/ui/text';
import { useApp } from '@/context/app-context';
import { useSetting } from '@/hooks/use-setting';
import { useWording } from '@/hooks/use-wording';
import type { Saved } from '@/lib/loft/undo';
import { snapshotFailedSetting } from '@/lib/transfer/maintenance';
import { lastBackupSetting, shareBackup, shareExport } from '@/lib/transfer/share';
import type { Snapshot } from '@/lib/transfer/snapshot-files';

import { DamageBanner } from './damage-banner';
import { setLastImport, useUndoableImport } from './last-import';
import { showShareResult } from './share-result';
import { SnapshotList } from './snapshot-list';
import { useImport } from './use-import';

const SHARE_FUNCTIONS = { export: shareExport, backup: shareBackup };

export function TransferSettings() {
  const app = useApp();
  const wording = useWording();
  const { t, moment } = wording;
  const { undo } = useEdit();
  const { importFile, restoreSnapshot } = useImport();
  const undoableImport = useUndoableImport();
  const lastBackupAt = useSetting(lastBackupSetting);
  const hasSnapshotFailed = useSetting(snapshotFailedSetting);

  async function shareFile(kind: keyof typeof SHARE_FUNCTIONS) {
    const result = await withProgress(t(`transfer.${kind}.busy`), (onProgress) =>
      SHARE_FUNCTIONS[kind](app, wording, onProgress),
    );
    showShareResult(kind, result, wording);
  }

  async function chooseSnapshot() {
    const snapshot = await openSheet<Snapshot>((close) => (
      <Sheet title={t('transfer.snapshots.label')}>
        <Text>{t('transfer.snapshots.intro')}</Text>
        <SnapshotList onSelect={close} />
      </Sheet>
    ));
    if (snapshot) restoreSnapshot(snapshot);
  }

  async function undoImport(saved: Saved) {
    const isConfirmed = await ask({
      title: t('transfer.undo.title'),
      body: [t('transfer.undo.text')],
      answers: [{ value: true, label: t('transfer.undo.confirm'), variant: 'destructive' }],
    });
    if (isConfirmed && (await undo(saved))) setLastImport(undefined);
  }

  return (
    <Section title={t('transfer.title')} note={t('transfer.note')}>
      <DamageBanner />
      {hasSnapshotFailed && <Banner tint="danger" text={t('transfer.snapshots.dailyFailed')} />}
      <RowGroup>
        <Row
          icon={Archive}
          label={t('transfer.backup.label')}
          detail={
            lastBackupAt
              ? t('transfer.backup.last', { time: moment(lastBackupAt) })
              : t('transfer.backup.never')
          }
          onPress={() => shareFile('backup')}
        />
        <Row
          icon={FileDown}
          label={t('transfer.export.label')}
          detail={t('transfer.export.detail')}
          onPress={() => shareFile('export')}
        />
        <Row
          icon={FolderOpen}
          label={t('transfer.import.label')}
          detail={t('transfer.import.detail')}
          onPress={importFile}
        />
        {undoableImport && (
          <Row icon={Undo2} label={t('transfer.undo.label')} onPress={() => undoImport(undoableImport)} />
        )}
        <Row
          icon={History}
          label={t('transfer.snapshots.label')}
          detail={t('transfer.snapshots.detail')}
          onPress={chooseSnapshot}
        />
      </RowGroup>
    </Section>
  );
}
