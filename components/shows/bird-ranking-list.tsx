import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';

import { Card, CardHead } from '@/components/ui/card';
import { ChipTabs } from '@/components/ui/chip';
import { List } from '@/components/ui/list';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useLoft } from '@/hooks/use-loft';
import { useSeason } from '@/hooks/use-season';
import { useWording } from '@/hooks/use-wording';
import { breedAndColour, linkedRing } from '@/lib/birds/labels';
import { ringWithYear } from '@/lib/birds/ring';
import { formatGradeWithAward } from '@/lib/shows/grades';
import { listJudgedSeasons, rankBirds, type BirdRanking } from '@/lib/shows/results';
import { formatShowSeason } from '@/lib/shows/sections';
import { getShowOfResult } from '@/lib/shows/shows';

import { GradeLabel } from './grade-label';

function RankingCard({ birdId, bestResult, results }: BirdRanking) {
  const wording = useWording();
  const loft = useLoft();
  const go = useGo();
  const bird = loft.get('bird', birdId);
  const variety = bird && breedAndColour(loft, bird, wording);
  return (
    <Card className="gap-0.5" onPress={() => go('Bird', { id: birdId })}>
      <CardHead title={linkedRing(loft, birdId, wording, ringWithYear)}>
        <GradeLabel result={bestResult} />
      </CardHead>
      {variety ? <Text variant="muted">{variety}</Text> : null}
      {results.map((result) => (
        <View key={result.id} className="flex-row flex-wrap justify-between gap-x-3">
          <Text className="max-w-full text-sm">{getShowOfResult(loft, result).name}</Text>
          <Text tabular className="max-w-full font-semibold text-sm">
            {formatGradeWithAward(result, wording)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

/** The birds judged in one show season, best first. */
export function BirdRankingList() {
  const { t } = useWording();
  const loft = useLoft();
  const seasons = listJudgedSeasons(loft);
  const [season, setSeason] = useSeason(seasons);
  const options = seasons.map((value) => ({ value, label: formatShowSeason(value) }));
  return (
    <List
      header={
        seasons.length > 0 ? <ChipTabs options={options} value={season} onChange={setSeason} /> : undefined
      }
      items={rankBirds(loft, season)}
      keyOf={({ birdId }) => birdId}
      renderItem={(ranking) => <RankingCard {...ranking} />}
      empty={
        <EmptyState icon={Trophy} title={t('shows.empty.resultsTitle')} text={t('shows.empty.resultsText')} />
      }
    />
  );
}
