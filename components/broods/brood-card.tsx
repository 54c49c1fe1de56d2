import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card, CardHead } from '@/components/ui/card';
import { StatTile, StatTiles } from '@/components/ui/stat-tile';
import { ProgressBar } from '@/components/ui/states';
import { useGo } from '@/hooks/use-go';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { broodName, matesOf } from '@/lib/breeding/labels';
import { stageOf, weaningDayOf } from '@/lib/breeding/nest';
import { youngOfBrood } from '@/lib/loft/relations';
import type { Brood } from '@/lib/records';
import { daysBetween } from '@/lib/time/day';

export function BroodCard({ brood }: { brood: Brood }) {
  const wording = useWording();
  const { t, day } = wording;
  const loft = useLoft();
  const today = useToday();
  const go = useGo();
  const stage = stageOf(loft, brood, today);
  const isBusy = stage === 'sitting' || stage === 'inNest';
  const parents = dotted(
    matesOf(loft, loft.get('pair', brood.pairId), wording),
    brood.fosterPairId && t('broods.fostered'),
  );
  return (
    <Card testID="brood-card" onPress={() => go('Brood', { id: brood.id })}>
      <CardHead title={broodName(loft, brood, wording)} detail={parents}>
        <Badge label={t(`broods.stages.${stage}`)} tint={isBusy ? 'good' : 'neutral'} />
      </CardHead>
      {isBusy && (
        <View aria-hidden>
          <ProgressBar
            label={t(`broods.stages.${stage}`)}
            share={
              daysBetween(brood.layDate, today) / Math.max(1, daysBetween(brood.layDate, weaningDayOf(brood)))
            }
          />
        </View>
      )}
      <StatTiles>
        <StatTile label={t('broods.eggs')} value={brood.eggs} />
        {stage === 'sitting' ? (
          <StatTile label={t('broods.due')} value={day(brood.expectedHatch, 'dayMonth')} />
        ) : (
          <StatTile label={t('broods.hatched')} value={brood.hatched} />
        )}
        <StatTile
          label={t('broods.ringed')}
          value={brood.hatched ? youngOfBrood(loft, brood.id).length : '–'}
        />
      </StatTiles>
    </Card>
  );
}
