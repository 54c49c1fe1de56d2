import { View } from 'react-native';

import { usePalette } from '@/context/theme-context';
import type { Tone } from '@/theme/palette';

import { Text } from './text';

interface BarListProps {
  /** `text` is the formatted `value`. */
  rows: readonly { label: string; value: number; text: string }[];
  tone: Tone;
  /** The value of a full-width bar, if larger than every row's `value`. */
  maxValue?: number;
}

/** Horizontal bars, each below its label and figure. */
export function BarList({ rows, tone, maxValue = 0 }: BarListProps) {
  const backgroundColor = usePalette()[tone];
  const fullValue = Math.max(maxValue, ...rows.map(({ value }) => value)) || 1;
  return (
    <View className="gap-2.5">
      {rows.map(({ label, value, text }, index) => (
        <View key={index} accessible className="gap-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text className="max-w-full text-sm">{label}</Text>
            <Text tabular className="font-semibold text-sm">
              {text}
            </Text>
          </View>
          <View className="h-2 rounded-full bg-muted">
            <View
              className="h-full rounded-full"
              style={{ backgroundColor, width: `${(value / fullValue) * 100}%` }}
            />
          </View>
        </View>
      ))}
    </View>
  );
}
