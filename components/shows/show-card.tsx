import { Badge } from '@/components/ui/badge';
import { Card, CardHead } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { summariseResults } from '@/lib/shows/results';
import { listShowResults, type ShowInfo } from '@/lib/shows/shows';
import { daysBetween } from '@/lib/time/day';

import { GradeLabel } from './grade-label';

export function ShowCard({ show }: { show: ShowInfo }) {
  const { t, day } = useWording();
  const go = useGo();
  const daysUntilShow = daysBetween(useToday(), show.date);
  const { birdCount, awardCount, unjudgedCount, bestResult } = summariseResults(
    listShowResults(useLoft(), show),
  );
  const counts = dotted(
    t('birds.count.birds', { count: birdCount }),
    awardCount > 0 && t('shows.awardCount', { count: awardCount }),
    daysUntilShow < 0 && unjudgedCount > 0 && t('shows.unjudgedCount', { count: unjudgedCount }),
  );
  return (
    <Card className="gap-0.5" onPress={() => go('Show', { id: show.id })}>
      <CardHead title={show.name}>
        {bestResult && <GradeLabel result={bestResult} />}
        {!bestResult && daysUntilShow >= 0 && (
          <Badge
            tint="info"
            label={daysUntilShow === 0 ? t('shows.today') : t('shows.inDays', { count: daysUntilShow })}
          />
        )}
      </CardHead>
      <Text variant="muted">{dotted(day(show.date), show.place)}</Text>
      <Text className="text-sm">{counts}</Text>
    </Card>
  );
}
