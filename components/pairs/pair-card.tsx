import { View } from 'react-native';

import { SexSymbol } from '@/components/birds/sex-symbol';
import { ColourSwatch } from '@/components/birds/wing-swatch';
import { Badge } from '@/components/ui/badge';
import { Card, CardHead } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { ringWithYear } from '@/lib/birds/ring';
import { boxName } from '@/lib/breeding/labels';
import { offspringOfPair } from '@/lib/breeding/offspring';
import { MATES } from '@/lib/breeding/rules';
import { broodsOfPair } from '@/lib/loft/relations';
import type { Pair } from '@/lib/records';

export function PairCard({ pair }: { pair: Pair }) {
  const wording = useWording();
  const { t } = wording;
  const loft = useLoft();
  const go = useGo();
  const totals = dotted(
    t('pairs.inSeason', { season: pair.season }),
    t('broods.count', { count: broodsOfPair(loft, pair.id).length }),
    t('birds.count.young', { count: offspringOfPair(loft, pair).length }),
  );
  return (
    <Card className="gap-2" onPress={() => go('Pair', { id: pair.id })}>
      <CardHead
        title={boxName(loft.get('nestBox', pair.nestBoxId), wording) ?? t('boxes.none')}
        detail={totals}
      >
        <Badge
          label={t(pair.active ? 'pairs.active' : 'pairs.ended')}
          tint={pair.active ? 'good' : 'neutral'}
        />
      </CardHead>
      {MATES.map(({ field, sex }) => {
        const bird = loft.get('bird', pair[field]);
        return (
          <View key={field} className="flex-row items-center gap-2">
            <SexSymbol sex={sex} />
            <ColourSwatch colourId={bird?.colourId} size={30} />
            <Text tabular className="shrink font-semibold">
              {bird ? ringWithYear(bird) : t('birds.deletedBird')}
            </Text>
            {bird?.greyed && (
              <Badge label={t('birds.left')} tint={pair.active ? 'danger' : 'neutral'} className="shrink-0" />
            )}
          </View>
        );
      })}
    </Card>
  );
}
