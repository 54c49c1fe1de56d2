import { View } from 'react-native';

import { SexSymbol } from '@/components/birds/sex-symbol';
import { ColourSwatch } from '@/components/birds/wing-swatch';
import { Badge } from '@/components/ui/badge';
import { ControlLabel } from '@/components/ui/capped-text';
import { Card, CardHead } from '@/components/ui/card';
import { DottedText } from '@/components/ui/dotted-text';
import { useIsLargeText } from '@/components/ui/use-layout';
import { useGo } from '@/hooks/use-go';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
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
  const isLargeText = useIsLargeText();
  const totals = [
    t('pairs.inSeason', { season: pair.season }),
    t('broods.count', { count: broodsOfPair(loft, pair.id).length }),
    t('birds.count.young', { count: offspringOfPair(loft, pair).length }),
  ];
  return (
    <Card className="gap-2" onPress={() => go('Pair', { id: pair.id })}>
      <View>
        <CardHead title={boxName(loft.get('nestBox', pair.nestBoxId), wording) ?? t('boxes.none')}>
          <Badge
            label={t(pair.active ? 'pairs.active' : 'pairs.ended')}
            tint={pair.active ? 'good' : 'neutral'}
          />
        </CardHead>
        <DottedText parts={totals} />
      </View>
      {MATES.map(({ field, sex }) => {
        const bird = loft.get('bird', pair[field]);
        return (
          <View key={field} className="flex-row flex-wrap items-center gap-x-2">
            <SexSymbol sex={sex} />
            {!isLargeText && <ColourSwatch colourId={bird?.colourId} size={30} />}
            <ControlLabel tabular className="max-w-full font-semibold">
              {bird ? ringWithYear(bird) : t('birds.deletedBird')}
            </ControlLabel>
            {bird?.greyed && (
              <Badge label={t('birds.left')} tint={pair.active ? 'danger' : 'neutral'} className="shrink-0" />
            )}
          </View>
        );
      })}
    </Card>
  );
}
