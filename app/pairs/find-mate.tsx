import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { pickBird } from '@/components/birds/bird-picker';
import { listPredictableColours } from '@/components/genetics/colour-options';
import { IncrementalList } from '@/components/planning/incremental-list';
import { MateCard } from '@/components/planning/mate-card';
import { MateFilters } from '@/components/planning/mate-filters';
import { useMateRanking } from '@/components/planning/use-mate-ranking';
import { Banner, RetryBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { pickOption } from '@/components/ui/option-sheet';
import { Screen } from '@/components/ui/screen';
import { Busy, EmptyState, ProgressBar } from '@/components/ui/states';
import { useGo, type ScreenProps } from '@/hooks/use-go';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { createPairingAgeTest } from '@/lib/birds/age';
import { dotted } from '@/lib/birds/labels';
import { getMateSex, type MateQuery } from '@/lib/planning/mates';
import { getCoupleKey } from '@/lib/planning/pairing';

const INITIAL_QUERY: MateQuery = { order: 'inbreeding', sameBreedOnly: true, unpairedOnly: false };

export function FindMateScreen({ route }: ScreenProps<'FindMate'>) {
  const { t, say, language } = useWording();
  const loft = useLoft();
  const today = useToday();
  const go = useGo();
  const [query, setQuery] = useState(INITIAL_QUERY);
  const record = loft.get('bird', route.params.birdId);
  const bird = record?.sex === 'unknown' ? undefined : record;
  const subject = bird ? getMateSex(bird) : 'pair';
  const { ranking, progress, failure, retry } = useMateRanking(bird, query);
  const pairings = ranking?.pairings ?? [];
  const isByColour = query.order === 'colour';
  const hasCriterion = bird !== undefined || isByColour;

  async function chooseColour() {
    const options = listPredictableColours(loft, language);
    const option = await pickOption({ title: t('mates.targetColour'), options, value: query.colourId });
    if (option) setQuery({ ...query, order: 'colour', colourId: option.value });
  }

  async function chooseBird() {
    const birdId = await pickBird(t('mates.start.chooseBird'), {
      where: ({ greyed, sex }) => !greyed && sex !== 'unknown',
    });
    if (birdId) go('FindMate', { birdId });
  }

  function renderEmptyState() {
    if (!hasCriterion) {
      return (
        <EmptyState icon={Heart} title={t('mates.start.title')} text={t('mates.start.text')}>
          <Button label={t('mates.start.chooseBird')} onPress={() => void chooseBird()} />
          <Button variant="soft" label={t('mates.start.chooseColour')} onPress={() => void chooseColour()} />
        </EmptyState>
      );
    }
    if (failure) {
      return <RetryBanner text={say(failure)} onRetry={retry} />;
    }
    if (!ranking) return <Busy />;
    const reason = bird ? 'noMate' : 'noPairing';
    return <EmptyState icon={SearchX} title={t(`mates.${reason}.title`)} text={t(`mates.${reason}.text`)} />;
  }

  const header = (
    <>
      <MateFilters
        query={query}
        hasBird={bird !== undefined}
        onChange={setQuery}
        onChooseColour={chooseColour}
      />
      {bird && !createPairingAgeTest(loft, today)(bird) && <Banner text={t('mates.tooYoung')} />}
      {isByColour && pairings[0] && !pairings[0].colourChance?.overall && (
        <Banner text={t('mates.noChance')} />
      )}
      {ranking && ranking.totalCount > pairings.length && (
        <Banner tint="neutral" text={t('mates.truncated', { limit: pairings.length })} />
      )}
      {isByColour && !ranking && !failure && (
        <ProgressBar share={progress} label={t('pedigree.calculating')} />
      )}
    </>
  );

  return (
    <Screen
      title={t('birds.findMate')}
      subtitle={dotted(
        bird && t('mates.forBird', { ring: bird.ringNumber }),
        hasCriterion && ranking && t(`mates.count.${subject}`, { count: ranking.totalCount }),
      )}
    >
      <IncrementalList
        header={hasCriterion ? header : undefined}
        items={pairings}
        keyOf={(pairing) => getCoupleKey(pairing)}
        renderItem={(pairing) => (
          <MateCard pairing={pairing} subject={subject} showColourChance={isByColour} />
        )}
        empty={renderEmptyState()}
        footer={
          pairings.length ? (
            <Button variant="secondary" label={t('mates.planSeason')} onPress={() => go('PlanSeason')} />
          ) : undefined
        }
      />
    </Screen>
  );
}
