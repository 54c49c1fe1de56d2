import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';

import { AddButton, HeaderAdd } from '@/components/editing/add-buttons';
import { HeaderPrint } from '@/components/reports/header-print';
import { BirdRankingList } from '@/components/shows/bird-ranking-list';
import { ShowForm } from '@/components/shows/show-form';
import { ShowList } from '@/components/shows/show-list';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import { EmptyState } from '@/components/ui/states';
import { useGo } from '@/hooks/use-go';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { listShows } from '@/lib/shows/shows';

const VIEWS = ['byShow', 'byBird'] as const;

export function ShowsScreen() {
  const { t } = useWording();
  const go = useGo();
  const shows = listShows(useLoft());
  const [view, setView] = useState<(typeof VIEWS)[number]>('byShow');
  const hasShows = shows.length > 0;
  const addProps = { label: t('shows.add'), form: <ShowForm onSaved={(id) => go('Show', { id })} /> };
  return (
    <Screen
      title={t('shows.title')}
      subtitle={hasShows && t('shows.count', { count: shows.length })}
      actions={
        <>
          <HeaderPrint request={{ kind: 'shows' }} />
          <HeaderAdd {...addProps} />
        </>
      }
      toolbar={
        hasShows && (
          <Segmented
            label={t('shows.view')}
            options={VIEWS.map((value) => ({ value, label: t(`shows.${value}`) }))}
            value={view}
            onChange={setView}
          />
        )
      }
    >
      {hasShows && view === 'byBird' ? (
        <BirdRankingList />
      ) : (
        <ShowList
          shows={shows}
          empty={
            <EmptyState icon={Trophy} title={t('shows.empty.title')} text={t('shows.empty.text')}>
              <AddButton {...addProps} />
            </EmptyState>
          }
        />
      )}
    </Screen>
  );
}
