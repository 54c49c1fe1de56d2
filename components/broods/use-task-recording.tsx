import { range, rangeRight } from 'es-toolkit';

import { useEdit } from '@/components/editing/use-edit';
import { useWording } from '@/hooks/use-wording';
import { recordCandling, recordEggLoss, recordHatch, recordWeaning } from '@/lib/breeding/broods';
import type { Task } from '@/lib/breeding/tasks';

import { RingingForm } from './ringing-form';

/** Records a task of the daily round in at most one more tap. */
export function useTaskRecording() {
  const { t } = useWording();
  const { commit, commitOneOf, openForm } = useEdit();

  return ({ kind, brood, count }: Task, place: string) => {
    const { id } = brood;
    const title = `${place}: ${t(`tasks.${kind}.title`, { count })}`;
    switch (kind) {
      case 'candle':
        return commitOneOf(
          title,
          range(count + 1).map((clear) => ({
            label: clear ? t('tasks.candle.clear', { count: clear }) : t('tasks.candle.fertile', { count }),
            action: recordCandling(id, clear),
          })),
        );
      case 'hatch':
        return commitOneOf(title, [
          ...rangeRight(1, count + 1).map((chicks) => ({
            label: t('tasks.hatch.hatched', { count: chicks }),
            action: recordHatch(id, chicks),
          })),
          { label: t('tasks.hatch.dead', { count }), action: recordEggLoss(id, 'deadInShell', count) },
          ...(brood.candled
            ? []
            : [{ label: t('tasks.candle.clear', { count }), action: recordEggLoss(id, 'clear', count) }]),
        ]);
      case 'ring':
        return openForm(<RingingForm brood={brood} count={count} />);
      case 'wean':
        return commit(recordWeaning(id), { done: `${place}: ${t('tasks.wean.done', { count })}` });
    }
  };
}
