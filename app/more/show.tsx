import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { View } from 'react-native';

import { AddButton, HeaderEdit } from '@/components/editing/add-buttons';
import { HeaderPrint } from '@/components/reports/header-print';
import { EnterBirdsButton } from '@/components/shows/enter-birds-button';
import { ShowResultCard } from '@/components/shows/result-card';
import { ResultForm } from '@/components/shows/result-form';
import { ShowForm } from '@/components/shows/show-form';
import { ShowOverview } from '@/components/shows/show-overview';
import { GoneScreen } from '@/components/ui/gone-screen';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/hooks/use-go';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { listResultsInPenOrder, summariseResults } from '@/lib/shows/results';
import { findShow } from '@/lib/shows/shows';

export function ShowScreen({ route }: ScreenProps<'Show'>) {
  const { t, day } = useWording();
  const navigation = useNavigation();
  const loft = useLoft();
  // Saving a derived show gives it a record id, and Undo restores the derived id of the route.
  const [savedId, setSavedId] = useState<string>();
  const show = findShow(loft, savedId) ?? findShow(loft, route.params.id);
  if (!show) return <GoneScreen />;

  const results = listResultsInPenOrder(loft, show);
  return (
    <Screen
      title={t('shows.fields.show')}
      subtitle={t('birds.count.birds', { count: summariseResults(results).birdCount })}
      actions={
        <>
          <HeaderPrint request={{ kind: 'shows', showId: show.id }} />
          <HeaderEdit form={<ShowForm show={show} onSaved={setSavedId} onDeleted={navigation.goBack} />} />
        </>
      }
    >
      <List
        header={
          <>
            <View>
              <Text variant="heading">{show.name}</Text>
              <Text variant="muted">{dotted(day(show.date), show.place)}</Text>
            </View>
            {results.length > 0 && <ShowOverview show={show} results={results} />}
          </>
        }
        items={results}
        keyOf={({ id }) => id}
        renderItem={(result) => <ShowResultCard result={result} />}
        empty={
          <EmptyState icon={Trophy} title={t('shows.empty.showTitle')} text={t('shows.empty.showText')}>
            <EnterBirdsButton show={show} />
            <AddButton variant="soft" label={t('shows.addResult')} form={<ResultForm showId={show.id} />} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
