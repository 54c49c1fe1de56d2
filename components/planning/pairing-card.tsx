import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { SexSymbol } from '@/components/birds/sex-symbol';
import { ColourSwatch } from '@/components/birds/wing-swatch';
import { PairSwatches } from '@/components/genetics/pair-colours';
import { Card } from '@/components/ui/card';
import { cx } from '@/components/ui/cx';
import { DottedText } from '@/components/ui/dotted-text';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-layout';
import { useGo } from '@/hooks/use-go';
import { useLoftValue } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { ringShowsYear, ringWithYear, shortRing } from '@/lib/birds/ring';
import { breedName, colourName } from '@/lib/catalogue';
import { formatCompleteness, formatFraction, formatInbreeding } from '@/lib/pedigree/labels';
import type { RankedPairing } from '@/lib/planning/mates';
import { areSameBreed, type BreederSex } from '@/lib/planning/pairing';
import type { Bird } from '@/lib/records';
import { findBestResult, formatGrade } from '@/lib/shows/grades';
import type { Wording } from '@/lib/text/wording';

import { RelationshipBadge } from './relationship-badge';

interface BreederRowProps {
  bird: Bird;
  isInCouple: boolean;
  showBreed: boolean;
}

function BreederRow({ bird, isInCouple, showBreed }: BreederRowProps) {
  const wording = useWording();
  const go = useGo();
  const isLargeText = useIsLargeText();
  const details = useLoftValue((loft) => {
    const bestResult = findBestResult(loft, bird.id);
    return [
      showBreed && breedName(loft, bird.breedId, wording.language),
      colourName(loft, bird.colourId, wording.language),
      bestResult && formatGrade(bestResult, wording),
    ];
  });
  return (
    <Pressable
      role="button"
      onPress={() => go('Bird', { id: bird.id })}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      {!isLargeText && <ColourSwatch colourId={bird.colourId} size={36} />}
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          {isInCouple && <SexSymbol sex={bird.sex} size={16} />}
          {bird.marked && <Icon icon={Star} tone="mark" size={14} filled />}
          <Text variant="strong" tabular className={cx('shrink', bird.marked && 'text-mark')}>
            {isInCouple && ringShowsYear(bird) ? shortRing(bird) : ringWithYear(bird)}
          </Text>
        </View>
        <DottedText parts={details} />
      </View>
    </Pressable>
  );
}

function describeColourChance({ colourChance }: RankedPairing, wording: Wording) {
  const { t } = wording;
  if (!colourChance) return { value: '–', caption: t('mates.chance.unknown') };
  const { cock, hen, overall } = colourChance;
  if (cock > 0 && hen === 0)
    return { value: formatFraction(overall, wording), caption: t('mates.chance.cocksOnly') };
  if (hen > 0 && cock === 0)
    return { value: formatFraction(overall, wording), caption: t('mates.chance.hensOnly') };
  return { value: formatFraction(overall, wording), caption: t('mates.chance.ofYoung') };
}

export interface PairingCardProps {
  pairing: RankedPairing;
  /** The bird to show, or `pair` for both. */
  subject: BreederSex | 'pair';
  /** Shows the chance of the target colour as the main figure, in place of the inbreeding. */
  showColourChance?: boolean;
}

/** A possible pair with what to expect of its young. `children` are its buttons. */
export function PairingCard({
  pairing,
  subject,
  showColourChance,
  note,
  children,
}: PairingCardProps & { note?: string; children: ReactNode }) {
  const wording = useWording();
  const { t } = wording;
  const { cock, hen, inbreeding } = pairing;
  const coefficient = formatInbreeding(inbreeding, wording);
  const figure = showColourChance
    ? describeColourChance(pairing, wording)
    : { value: coefficient, caption: t('mates.inbreeding') };
  return (
    <Card testID="pairing" className="gap-2">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <View className="max-w-full grow basis-scaled-168 gap-1">
          {(subject === 'pair' ? [cock, hen] : [pairing[subject]]).map((bird) => (
            <BreederRow
              key={bird.sex}
              bird={bird}
              isInCouple={subject === 'pair'}
              showBreed={!areSameBreed(cock, hen)}
            />
          ))}
        </View>
        <View accessible className="ml-auto max-w-full items-end">
          <Text variant="figure" tabular>
            {figure.value}
          </Text>
          <Text className="text-xs text-muted-foreground">{figure.caption}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="max-w-full grow basis-scaled-144 gap-1">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <RelationshipBadge pairing={pairing} subject={subject} />
            <PairSwatches cock={cock} hen={hen} />
          </View>
          <Text className="text-xs text-muted-foreground">
            {dotted(
              showColourChance && t('mates.inbreedingValue', { value: coefficient }),
              formatCompleteness(inbreeding, wording),
            )}
          </Text>
          {note ? <Text className="font-semibold text-xs text-info">{note}</Text> : null}
        </View>
        {children}
      </View>
    </Card>
  );
}
