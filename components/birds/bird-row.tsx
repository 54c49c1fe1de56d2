import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, type GestureType } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { cx } from '@/components/ui/cx';
import { Text } from '@/components/ui/text';
import { useLoftValue } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { ageOn, youngTest } from '@/lib/birds/age';
import { breedAndColour, dotted } from '@/lib/birds/labels';
import { photosOfBird } from '@/lib/loft/relations';
import { sexSchema } from '@/lib/records';

import { BirdCard } from './bird-card';
import { SexSymbol } from './sex-symbol';
import type { BirdCommand, RunBirdCommand } from './use-bird-commands';
import { useRowGestures } from './use-row-gestures';

// React Native implements `onClick` on a focusable view, but its bundled typings omit it.
declare module 'react-native' {
  interface ViewProps {
    onClick?(event: { nativeEvent: { pointerType?: string } }): void;
  }
}

const detecting = (gesture: GestureType) =>
  function wrap(area: ReactElement) {
    return (
      <GestureDetector gesture={gesture} touchAction="pan-y">
        {area}
      </GestureDetector>
    );
  };

function SwipeGround({ sex }: { sex: 'cock' | 'hen' }) {
  const { t } = useWording();
  return (
    <View
      aria-hidden
      className={cx(
        'absolute inset-0 flex-row items-center gap-1 rounded-2xl px-3',
        sex === 'cock' ? 'justify-start bg-cock' : 'justify-end bg-hen',
      )}
    >
      <SexSymbol sex={sex} tone="background" />
      <Text className="font-semibold text-background">{t(`sex.${sex}`)}</Text>
    </View>
  );
}

/** A row of the Birds list, with its gestures. */
export function BirdRow({ id, run }: { id: string; run: RunBirdCommand }) {
  const wording = useWording();
  const { t, say } = wording;
  const today = useToday();
  const { bird, isYoung, hasPhotos, variety } = useLoftValue((loft) => {
    const record = loft.get('bird', id);
    return {
      bird: record,
      isYoung: record !== undefined && youngTest(loft, today)(record),
      hasPhotos: photosOfBird(loft, id).length > 0,
      variety: record && breedAndColour(loft, record, wording),
    };
  });
  const { row, ring, clip, style, swipingTo } = useRowGestures(id, isYoung, run);
  if (!bird) return null;

  const age = ageOn(bird.hatchDate, today);
  const spoken = dotted(
    bird.ringNumber,
    bird.sex !== 'unknown' && t(`sex.${bird.sex}`),
    variety,
    age && say(age),
    bird.marked && t('birds.marked'),
    bird.greyed && t('birds.leftTheFlock'),
  );
  const actions: { name: BirdCommand | 'activate'; label?: string }[] = [
    { name: 'activate', label: t('common.open') },
    { name: 'mark', label: t(bird.marked ? 'birds.unmark' : 'birds.mark') },
    { name: 'grey', label: t(bird.greyed ? 'birds.backInFlock' : 'birds.leftTheFlock') },
    ...(isYoung ? sexSchema.options.map((sex) => ({ name: sex, label: t(`birds.setSex.${sex}`) })) : []),
    ...(hasPhotos ? [{ name: 'photos' as const, label: t('birds.tabs.photos') }] : []),
  ];

  return (
    <GestureDetector gesture={row} touchAction="pan-y">
      <View
        collapsable={false}
        testID="bird-row"
        accessible
        role="button"
        aria-label={spoken}
        focusable
        // A click without `pointerType` comes from a keyboard. Touches are handled by the gestures.
        onClick={({ nativeEvent }) => !nativeEvent.pointerType && run(id, 'open')}
        onAccessibilityTap={() => run(id, 'open')}
        accessibilityActions={actions}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          run(id, actionName === 'activate' ? 'open' : (actionName as BirdCommand))
        }
      >
        {swipingTo && <SwipeGround sex={swipingTo} />}
        <Animated.View style={style}>
          <BirdCard
            bird={bird}
            wrapRing={detecting(ring)}
            wrapClip={hasPhotos ? detecting(clip) : undefined}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
