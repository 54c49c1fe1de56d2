import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Printer from 'lucide-react-native/icons/printer';

import { AddButton } from '@/components/editing/add-buttons';
import { useEdit } from '@/components/editing/use-edit';
import { openReport } from '@/components/reports/report-sheet';
import { Button, ButtonRow } from '@/components/ui/button';
import { StatTile, StatTiles } from '@/components/ui/stat-tile';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import type { ShowResult } from '@/lib/records';
import { formatGrade, isJudged } from '@/lib/shows/grades';
import { summariseResults } from '@/lib/shows/results';
import type { ShowInfo } from '@/lib/shows/shows';

import { EnterBirdsButton } from './enter-birds-button';
import { ResultForm } from './result-form';

/** The figures and actions of a show. `results` are in the order in which they are recorded. */
export function ShowOverview({ show, results }: { show: ShowInfo; results: readonly ShowResult[] }) {
  const wording = useWording();
  const { t, number } = wording;
  const { openForm } = useEdit();
  const hasStarted = show.date <= useToday();
  const { bestResult, meanPoints, awardCount } = summariseResults(results);
  const [nextResult, ...queue] = results.filter((result) => !isJudged(result));
  return (
    <>
      {bestResult && (
        <StatTiles>
          <StatTile label={t('shows.best')} value={formatGrade(bestResult, wording)} />
          {meanPoints !== undefined && (
            <StatTile testID="mean-points" label={t('shows.meanPoints')} value={number(meanPoints, 1)} />
          )}
          <StatTile label={t('shows.awards')} value={awardCount} />
        </StatTiles>
      )}
      {hasStarted && nextResult && (
        <Button
          icon={ClipboardPen}
          label={t('shows.recordResults')}
          onPress={() => openForm(<ResultForm result={nextResult} queue={queue} />)}
        />
      )}
      <ButtonRow>
        <EnterBirdsButton show={show} variant="soft" />
        {hasStarted && (
          <AddButton variant="soft" label={t('shows.addResult')} form={<ResultForm showId={show.id} />} />
        )}
        {!bestResult && (
          <Button
            variant="soft"
            icon={Printer}
            label={t('reports.kinds.vaccinations.title')}
            onPress={() => openReport({ kind: 'vaccinations', showId: show.id })}
          />
        )}
      </ButtonRow>
    </>
  );
}
