import { range } from 'es-toolkit';
import { useState } from 'react';

import { useEdit } from '@/components/editing/use-edit';
import { setLastImport } from '@/components/transfer/last-import';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { NoMatches } from '@/components/ui/no-matches';
import { withProgress } from '@/components/ui/progress-sheet';
import { Screen } from '@/components/ui/screen';
import { ProgressState } from '@/components/ui/states';
import { useApp } from '@/context/app-context';
import { useWording } from '@/hooks/use-wording';
import { formatConfirmLabel, summarizeImport } from '@/lib/spreadsheets/labels';
import type { Spreadsheet } from '@/lib/spreadsheets/open-spreadsheet';
import type { ImportPlan } from '@/lib/spreadsheets/plan';
import { getOutcome } from '@/lib/spreadsheets/problem';
import type { Answers } from '@/lib/spreadsheets/questions';
import { progressBetween } from '@/lib/time/slices';
import { createImportSnapshot } from '@/lib/transfer/snapshots';

import { FileSummary } from './file-summary';
import { ImportQuestions } from './import-questions';
import type { FinishedImport } from './import-result';
import { DraftCard, ProblemCard } from './preview-cards';
import { PreviewTabs, type PreviewTab } from './preview-tabs';
import { useImportAnalysis } from './use-import-analysis';

const TABS_BY_PRIORITY = ['problems', 'newBirds', 'matchedBirds'] as const;

function PreviewItem({ plan, tab, index }: { plan: ImportPlan; tab: PreviewTab; index: number }) {
  const item = plan[tab][index];
  if (!item) return null;
  return 'cause' in item ? (
    <ProblemCard problem={item} />
  ) : (
    <DraftCard draft={item} loftAfter={plan.loftAfter} />
  );
}

interface ImportPreviewProps {
  spreadsheet: Spreadsheet;
  onChange(spreadsheet: Spreadsheet): void;
  onPickFile(): Promise<void>;
  onFinish(finishedImport: FinishedImport): void;
}

export function ImportPreview({ spreadsheet, onChange, onPickFile, onFinish }: ImportPreviewProps) {
  const wording = useWording();
  const { t, say, number } = wording;
  const app = useApp();
  const { commit } = useEdit();
  const [answers, setAnswers] = useState<Answers>({});
  const [selectedTab, setSelectedTab] = useState<PreviewTab>();
  const { analysis, failure, isPending, percent } = useImportAnalysis(spreadsheet.tables, answers);
  const plan = isPending ? undefined : analysis?.plan;
  const tab = selectedTab ?? TABS_BY_PRIORITY.find((candidate) => plan?.[candidate].length) ?? 'newBirds';
  const skippedCount = plan?.problems.filter((problem) => getOutcome(problem) === 'skipped').length ?? 0;

  async function confirmImport() {
    if (!plan) return;
    const saved = await withProgress(t('spreadsheets.progress.saving'), async (onProgress) => {
      await createImportSnapshot(app, progressBetween(onProgress, 0, 0.2));
      return commit(plan.action, { imported: 'stamped', onProgress: progressBetween(onProgress, 0.2, 1) });
    });
    if (!saved) return;
    setLastImport(saved);
    onFinish({ summary: summarizeImport(plan, wording), problems: plan.problems, saved });
  }

  const header = (
    <>
      <FileSummary
        {...spreadsheet}
        onChangeTables={(tables) => onChange({ ...spreadsheet, tables })}
        onPickFile={onPickFile}
      />
      {analysis && <ImportQuestions analysis={analysis} answers={answers} onChange={setAnswers} />}
      {isPending && <ProgressState label={t('spreadsheets.progress.checking')} share={percent / 100} />}
      {!isPending && failure && <Banner tint="danger" text={say(failure)} />}
      {plan && <PreviewTabs plan={plan} value={tab} onChange={setSelectedTab} />}
      {skippedCount > 0 && (
        <Banner
          tint="danger"
          text={t('spreadsheets.preview.skipped', { count: skippedCount, total: number(skippedCount) })}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('spreadsheets.screenTitle')}
      subtitle={t('spreadsheets.preview.subtitle')}
      footer={
        plan && (
          <Button
            label={formatConfirmLabel(plan, wording)}
            disabled={!plan.records.length}
            onPress={confirmImport}
          />
        )
      }
    >
      <List
        header={header}
        items={range(plan?.[tab].length ?? 0)}
        keyOf={(index) => `${tab} ${index}`}
        kindOf={() => tab}
        renderItem={(index) => (plan ? <PreviewItem plan={plan} tab={tab} index={index} /> : null)}
        empty={plan && <NoMatches text={t(`spreadsheets.preview.empty.${tab}`)} />}
      />
    </Screen>
  );
}
