import CircleCheck from 'lucide-react-native/icons/circle-check';

import { KeepAllButton, MergeAllButton } from '@/components/sync/bulk-actions';
import { DanglingCard } from '@/components/sync/dangling-card';
import { DuplicateCard } from '@/components/sync/duplicate-card';
import { LoopCard } from '@/components/sync/loop-card';
import { OverwrittenCard } from '@/components/sync/overwritten-card';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useProblems } from '@/hooks/use-cloud-sync';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { listConflictingGroups } from '@/lib/sync/duplicates';
import type { Problem } from '@/lib/sync/problems';

function renderProblem(problem: Problem) {
  switch (problem.kind) {
    case 'loop':
      return <LoopCard links={problem.links} />;
    case 'overwritten':
      return <OverwrittenCard {...problem.edit} />;
    case 'dangling':
      return <DanglingCard references={problem.references} />;
    case 'duplicate':
      return <DuplicateCard pair={problem.pair} />;
  }
}

export function SettleScreen() {
  const { t } = useWording();
  const loft = useLoft();
  const problems = useProblems();
  const conflictIds = problems.flatMap((problem) =>
    problem.kind === 'overwritten' && !problem.edit.hasDependents ? [problem.edit.conflict.id] : [],
  );
  const matchingPairs = problems
    .flatMap((problem) => (problem.kind === 'duplicate' ? [problem.pair] : []))
    .filter((pair) => listConflictingGroups(loft, pair).length === 0);

  return (
    <Screen
      title={t('sync.settle.title')}
      subtitle={problems.length > 0 && t('sync.settle.count', { count: problems.length })}
    >
      <List
        items={problems}
        keyOf={({ key }) => key}
        kindOf={({ kind }) => kind}
        renderItem={renderProblem}
        header={matchingPairs.length > 1 ? <MergeAllButton pairs={matchingPairs} /> : undefined}
        footer={conflictIds.length > 1 ? <KeepAllButton conflictIds={conflictIds} /> : undefined}
        empty={
          <EmptyState
            icon={CircleCheck}
            title={t('sync.settle.emptyTitle')}
            text={t('sync.settle.emptyText')}
          />
        }
      />
    </Screen>
  );
}
