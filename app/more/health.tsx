import Syringe from 'lucide-react-native/icons/syringe';
import { useState } from 'react';

import { AddButton, HeaderAdd } from '@/components/editing/add-buttons';
import { HealthCard } from '@/components/health/health-card';
import { HealthForm } from '@/components/health/health-form';
import { HealthGroupSheet } from '@/components/health/health-group-sheet';
import { HeaderPrint } from '@/components/reports/header-print';
import { Chip, ChipRow, ChipTabs, yearOptions } from '@/components/ui/chip';
import { List } from '@/components/ui/list';
import { NoMatches } from '@/components/ui/no-matches';
import { Screen } from '@/components/ui/screen';
import { showSheet } from '@/components/ui/sheet-stack';
import { EmptyState } from '@/components/ui/states';
import { useLoft } from '@/hooks/use-loft';
import { useSeason } from '@/hooks/use-season';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { listHealthGroups, listHealthYears, type HealthDetails } from '@/lib/health/groups';
import { formatBirdSelection } from '@/lib/health/labels';
import { healthKindSchema, type HealthKind } from '@/lib/records';
import { yearOf } from '@/lib/time/day';

export function HealthScreen() {
  const wording = useWording();
  const { t } = wording;
  const loft = useLoft();
  const years = listHealthYears(loft);
  const [year, setYear] = useSeason(years);
  const [kind, setKind] = useState<HealthKind>();
  const groups = listHealthGroups(loft, year);
  const hasEntries = groups.length > 0;

  function revealEntry({ date }: HealthDetails) {
    setYear(yearOf(date));
    setKind(undefined);
  }
  const addProps = { label: t('health.add'), form: <HealthForm onSaved={revealEntry} /> };

  const filters = (
    <>
      <ChipTabs options={yearOptions(years)} value={year} onChange={setYear} />
      <ChipRow>
        {healthKindSchema.options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={t(`health.kinds.${option}`)}
            on={option === kind}
            onPress={() => setKind(option === kind ? undefined : option)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <Screen
      title={t('health.title')}
      subtitle={hasEntries && dotted(String(year), t('health.count', { count: groups.length }))}
      actions={
        <>
          <HeaderPrint request={{ kind: 'vaccinations' }} />
          <HeaderAdd {...addProps} />
        </>
      }
    >
      <List
        header={hasEntries ? filters : undefined}
        items={groups.filter(({ firstEntry }) => !kind || firstEntry.kind === kind)}
        keyOf={({ key }) => key}
        renderItem={({ firstEntry, entryCount }) => (
          <HealthCard
            details={firstEntry}
            birdsLabel={formatBirdSelection(loft, firstEntry.birdId, entryCount, wording)}
            onPress={() => showSheet(<HealthGroupSheet details={firstEntry} onSaved={revealEntry} />)}
          />
        )}
        empty={
          hasEntries ? (
            <NoMatches
              resetButton={{ label: t('health.empty.showAll'), onPress: () => setKind(undefined) }}
            />
          ) : (
            <EmptyState icon={Syringe} title={t('health.empty.title')} text={t('health.empty.text')}>
              <AddButton {...addProps} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
