import { useEdit } from '@/components/editing/use-edit';
import { withProgress } from '@/components/ui/progress-sheet';
import { ask } from '@/components/ui/sheet';
import { openSheet } from '@/components/ui/sheet-stack';
import { showToast } from '@/components/ui/toast';
import { usePress } from '@/components/ui/use-press';
import { useApp } from '@/context/app-context';
import { useWording } from '@/hooks/use-wording';
import type { Saved } from '@/lib/loft/undo';
import { reasonOf } from '@/lib/text/message';
import { applyImport, countVisibleChanges, type ImportMode } from '@/lib/transfer/apply-import';
import type { Source } from '@/lib/transfer/files';
import { previewImport, type ImportPreview } from '@/lib/transfer/import-preview';
import { repairStore } from '@/lib/transfer/repair';
import { rethrowAsRefusal } from '@/lib/transfer/rethrow';
import type { Snapshot } from '@/lib/transfer/snapshot-files';

import { ImportPreviewSheet } from './import-preview-sheet';
import { setLastImport } from './last-import';

/** The import flows, which need Full Access, and the repair flows, which do not. A sheet shows any failure. */
export function useImport() {
  const app = useApp();
  const wording = useWording();
  const { t, say, number } = wording;
  const { commit, gated } = useEdit();

  const pickFile = () => app.files.pick().catch(rethrowAsRefusal('transfer.errors.readFailed'));

  async function showImportError(error: unknown) {
    const body = [say(reasonOf(error))];
    await ask({ title: t('transfer.import.failed'), body, answers: [], cancel: t('common.close') });
  }

  function describeResult(saved: Saved, { newPhotoCount }: ImportPreview) {
    const count = countVisibleChanges(saved);
    if (count) return t('transfer.import.done', { count, total: number(count) });
    return newPhotoCount
      ? t('transfer.import.photosDone', { count: newPhotoCount })
      : t('transfer.import.noChanges');
  }

  /** Resolves to `undefined` if the user cancels the picker or the preview. */
  async function confirmImport(source: Source | undefined, title: string, modes: ImportMode[]) {
    if (!source) return undefined;
    const preview = await withProgress(t('transfer.import.reading'), (onProgress) =>
      previewImport(app, source, wording, onProgress),
    );
    const mode = await openSheet<ImportMode>((close) => (
      <ImportPreviewSheet title={title} preview={preview} modes={modes} onChoose={close} />
    ));
    return mode && { preview, mode };
  }

  async function saveImport(preview: ImportPreview, mode: ImportMode) {
    const done = (saved: Saved) => ({ text: describeResult(saved, preview) });
    const saved = await withProgress(t('transfer.import.busy'), (onProgress) =>
      applyImport(app, preview, {
        mode,
        onProgress,
        commit: (action, options) => commit(action, { ...options, done }),
      }),
    );
    if (saved?.revisions.length) setLastImport(saved);
  }

  async function importSource(source: Source | undefined, title: string, modes: ImportMode[]) {
    const confirmed = await confirmImport(source, title, modes);
    // Access may have ended during the preview, and the paywall must not open under the progress sheet.
    if (confirmed) gated(() => saveImport(confirmed.preview, confirmed.mode).catch(showImportError));
  }

  async function repairFromSource(source: Source | undefined) {
    const confirmed = await confirmImport(source, t('transfer.damage.title'), ['merge']);
    if (!confirmed) return;
    const count = await withProgress(t('transfer.damage.busy'), (onProgress) =>
      repairStore(app, confirmed.preview.file, onProgress),
    );
    showToast({ text: t('transfer.damage.done', { count, total: number(count) }) });
  }

  // `gated` returns at once, so `usePress` keeps a double press from opening the picker twice.
  const { press: importPickedFile } = usePress(() =>
    pickFile()
      .then((source) => importSource(source, t('transfer.import.title'), ['merge', 'restore']))
      .catch(showImportError),
  );

  return {
    importFile: () => gated(importPickedFile),
    restoreSnapshot: ({ source }: Snapshot) =>
      gated(() =>
        importSource(source, t('transfer.snapshots.restoreTitle'), ['restore']).catch(showImportError),
      ),
    repairFromFile: () => pickFile().then(repairFromSource).catch(showImportError),
    repairFromSnapshot: ({ source }: Snapshot) => repairFromSource(source).catch(showImportError),
  };
}
