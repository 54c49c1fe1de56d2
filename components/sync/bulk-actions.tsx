import { useEdit } from '@/components/editing/use-edit';
import { Button } from '@/components/ui/button';
import { withProgress } from '@/components/ui/progress-sheet';
import { ask } from '@/components/ui/sheet';
import { useApp } from '@/context/app-context';
import { useWording } from '@/hooks/use-wording';
import { mergeDuplicates, type DuplicatePair } from '@/lib/sync/duplicates';

export function MergeAllButton({ pairs }: { pairs: readonly DuplicatePair[] }) {
  const { t } = useWording();
  const { commit, gated } = useEdit();
  const label = t('sync.duplicate.mergeAll', { count: pairs.length });

  async function confirmMerge() {
    const isConfirmed = await ask({
      title: label,
      body: [t('sync.duplicate.mergeAllBody')],
      answers: [{ value: true, label: t('sync.duplicate.merge') }],
    });
    if (!isConfirmed) return;
    const done = t('sync.duplicate.done', { count: pairs.length });
    await withProgress(label, (onProgress) =>
      commit(mergeDuplicates(pairs), { done, onProgress, isRepair: true }),
    );
  }

  return <Button label={label} onPress={() => gated(confirmMerge)} />;
}

export function KeepAllButton({ conflictIds }: { conflictIds: readonly string[] }) {
  const { t } = useWording();
  const { sync } = useApp();
  const label = t('sync.overwritten.keepAll');

  async function confirmDismissal() {
    const isConfirmed = await ask({
      title: label,
      body: [t('sync.overwritten.keepAllBody', { count: conflictIds.length })],
      answers: [{ value: true, label: t('sync.overwritten.discardAll'), variant: 'destructive' }],
    });
    if (isConfirmed) await sync.dismissConflicts(conflictIds);
  }

  return <Button variant="secondary" label={label} onPress={confirmDismissal} />;
}
