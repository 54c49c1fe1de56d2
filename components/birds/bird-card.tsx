import Paperclip from 'lucide-react-native/icons/paperclip';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { cx } from '@/components/ui/cx';
import { DottedText } from '@/components/ui/dotted-text';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-layout';
import { useGo } from '@/hooks/use-go';
import { useLoftValue } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { ageOn } from '@/lib/birds/age';
import { ringShowsYear } from '@/lib/birds/ring';
import { breedName, colourName } from '@/lib/catalogue';
import type { Bird } from '@/lib/records';

import { SexSymbol } from './sex-symbol';
import { ColourSwatch } from './wing-swatch';

export function BirdVariety({ bird, prefix }: { bird: Bird; prefix: string | false }) {
  const { language } = useWording();
  const { breed, colour } = useLoftValue((loft) => ({
    breed: breedName(loft, bird.breedId, language),
    colour: colourName(loft, bird.colourId, language),
  }));
  return <DottedText parts={[prefix, breed, colour]} />;
}

interface BirdCardProps {
  bird: Bird;
  /** Give the ring and the paperclip touch areas of their own. The paperclip shows only with its wrapper. */
  wrapRing?(ring: ReactElement): ReactNode;
  wrapClip?(clip: ReactElement): ReactNode;
}

/** A bird as every list shows it. A marked bird that has left shows grey and keeps its star. */
export function BirdCard({ bird, wrapRing, wrapClip }: BirdCardProps) {
  const { t, say } = useWording();
  const isLargeText = useIsLargeText();
  const age = ageOn(bird.hatchDate, useToday());
  const look = bird.greyed ? 'greyed' : bird.marked ? 'marked' : 'plain';
  const faded = bird.greyed ? 'muted-foreground' : undefined;

  // The padding makes the ring a full target for a thumb without making the row taller.
  const ring = (
    <View
      collapsable={false}
      testID="ring"
      className="z-10 -my-2.5 min-w-11 max-w-full flex-row items-center gap-1 self-start py-2.5"
    >
      {bird.marked && <Icon icon={Star} tone={faded ?? 'mark'} size={16} filled />}
      <Text
        variant="cardTitle"
        tabular
        className={cx('shrink', {
          'text-mark': look === 'marked',
          'text-muted-foreground': bird.greyed,
        })}
      >
        {bird.ringNumber}
      </Text>
    </View>
  );

  const swatch = (
    <View className={bird.greyed ? 'opacity-50' : 'opacity-100'}>
      <ColourSwatch colourId={bird.colourId} />
    </View>
  );

  // With large text, the ring and the variety take the full width and the rest wraps below them.
  return (
    <View
      testID={`bird-${look}`}
      className={cx('min-h-[68px] flex-row items-center gap-x-2.5 rounded-2xl border px-3 py-2.5', {
        'flex-wrap': isLargeText,
        'border-solid border-border bg-card': look === 'plain',
        'border-solid border-mark-border bg-mark-soft': look === 'marked',
        'border-dashed border-input bg-muted': look === 'greyed',
      })}
    >
      {!isLargeText && swatch}
      <View className={isLargeText ? 'w-full' : 'flex-1'}>
        {wrapRing ? wrapRing(ring) : ring}
        <BirdVariety bird={bird} prefix={!ringShowsYear(bird) && String(bird.ringYear)} />
      </View>
      {isLargeText && swatch}
      {wrapClip?.(
        <View
          collapsable={false}
          testID="paperclip"
          className="-mx-2.5 h-11 w-11 items-center justify-center"
        >
          <Icon icon={Paperclip} tone="muted-foreground" />
        </View>,
      )}
      <View
        className={
          isLargeText ? 'ml-auto max-w-full flex-row flex-wrap items-center gap-2' : 'items-end gap-0.5'
        }
      >
        {bird.greyed && (
          <Badge
            label={t(bird.ancestorOnly ? 'birds.ancestor' : 'birds.left')}
            className="bg-border px-2 py-0.5"
          />
        )}
        <View className={bird.greyed || isLargeText ? 'flex-row items-center gap-1' : 'items-end gap-0.5'}>
          <SexSymbol sex={bird.sex} tone={faded} size={20} />
          {age && <Text variant="muted">{say(age)}</Text>}
        </View>
      </View>
    </View>
  );
}

/** A card that opens its bird, unless `onPress` does something else. */
export function BirdLink({ bird, onPress }: { bird: Bird; onPress?(): void }) {
  const go = useGo();
  return (
    <Pressable
      role="button"
      className="active:opacity-60"
      onPress={onPress ?? (() => go('Bird', { id: bird.id }))}
    >
      <BirdCard bird={bird} />
    </Pressable>
  );
}
