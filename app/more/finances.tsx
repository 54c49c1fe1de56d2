import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';

import { AddButton, HeaderAdd } from '@/components/editing/add-buttons';
import { useEdit } from '@/components/editing/use-edit';
import { FinanceCard } from '@/components/finances/finance-card';
import { FinanceFilters } from '@/components/finances/finance-filters';
import { FinanceForm } from '@/components/finances/finance-form';
import { SeasonOverview } from '@/components/finances/season-overview';
import { ChipTabs, yearOptions } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { List } from '@/components/ui/list';
import { NoMatches } from '@/components/ui/no-matches';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { EmptyState } from '@/components/ui/states';
import { useLoft } from '@/hooks/use-loft';
import { useSeason } from '@/hooks/use-season';
import { useWording } from '@/hooks/use-wording';
import { filterEntries, type FinanceFilter } from '@/lib/finances/filter';
import { listFinanceEntries, listFinanceSeasons, summariseSeason } from '@/lib/finances/totals';
import type { FinanceEntry } from '@/lib/records';
import { yearOf } from '@/lib/time/day';

export function FinancesScreen() {
  const { t } = useWording();
  const { openForm } = useEdit();
  const loft = useLoft();
  const seasons = listFinanceSeasons(loft);
  const [season, setSeason] = useSeason(seasons);
  const [filter, setFilter] = useState<FinanceFilter>({});
  const summaries = summariseSeason(loft, season);
  const summary = summaries.find(({ currency }) => currency === filter.currency) ?? summaries[0];
  const entries = filterEntries(listFinanceEntries(loft, season), { ...filter, currency: summary?.currency });

  function selectSeason(nextSeason: number, currency?: string) {
    setSeason(nextSeason);
    setFilter({ currency });
  }
  const revealEntry = ({ date, currency }: Pick<FinanceEntry, 'date' | 'currency'>) =>
    selectSeason(yearOf(date), currency);
  const addProps = { label: t('finances.add'), form: <FinanceForm onSaved={revealEntry} /> };

  const header = summary && (
    <>
      <ChipTabs options={yearOptions(seasons)} value={season} onChange={selectSeason} />
      {summaries.length > 1 && (
        <Field label={t('finances.fields.currency')} hint={t('finances.separateCurrencies')}>
          <Segmented
            label={t('finances.fields.currency')}
            options={summaries.map(({ currency }) => ({ value: currency, label: currency }))}
            value={summary.currency}
            onChange={(currency) => setFilter({ currency })}
          />
        </Field>
      )}
      <SeasonOverview summary={summary} />
      <Section title={t('finances.count', { count: entries.length })}>
        <FinanceFilters summary={summary} filter={filter} onChange={setFilter} />
      </Section>
    </>
  );

  return (
    <Screen
      title={t('finances.title')}
      subtitle={summary && t('finances.season', { season })}
      actions={<HeaderAdd {...addProps} />}
    >
      <List
        header={header}
        items={entries}
        keyOf={({ id }) => id}
        renderItem={(entry) => (
          <FinanceCard
            entry={entry}
            onPress={() => openForm(<FinanceForm entry={entry} onSaved={revealEntry} />)}
          />
        )}
        empty={
          summary ? (
            <NoMatches
              resetButton={{
                label: t('finances.showAll'),
                onPress: () => setFilter({ currency: summary.currency }),
              }}
            />
          ) : (
            <EmptyState icon={Wallet} title={t('finances.empty.title')} text={t('finances.empty.text')}>
              <AddButton {...addProps} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
