import { useState } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';

import { useFontScale, usePalette } from '@/context/theme-context';
import { useWording } from '@/hooks/use-wording';
import { computeAxisTicks } from '@/lib/charts/axis';
import type { Tone } from '@/theme/palette';

import { Button } from './button';
import { Text } from './text';

interface BarSeries {
  label: string;
  tone: Tone;
}

interface BarGroup {
  label: string;
  /** Replaces `label` on the axis. */
  shortLabel?: string;
  /** One non-negative value per series; undefined draws no bar. */
  values: readonly (number | undefined)[];
}

interface BarChartProps {
  /** The chart's accessible name. */
  label: string;
  /** At most three. */
  series: readonly BarSeries[];
  groups: readonly BarGroup[];
  formatValue(value: number): string;
  /** Defaults to `formatValue`. */
  formatTick?(value: number): string;
  /** The axis reaches at least this value, such as 100 for percentages. */
  maxValue?: number;
}

const PLOT_HEIGHT = 144;
/** Upper bound for the width of one character of an axis label at the default text size. */
const LABEL_CHARACTER_WIDTH = 8;
const LABEL_PADDING = 8;
/** Hex alpha by series index (solid, outlined, half-tone), so that series differ in more than hue. */
const FILL_ALPHAS = ['ff', '1a', '80'];

function Bar({ tone, seriesIndex, style }: { tone: Tone; seriesIndex: number; style: ViewStyle }) {
  const colour = usePalette()[tone];
  const backgroundColor = colour + (FILL_ALPHAS[seriesIndex] ?? '');
  return (
    <View style={[{ backgroundColor, borderColor: colour, borderWidth: 1.5, borderRadius: 2 }, style]} />
  );
}

function Legend({ series }: Pick<BarChartProps, 'series'>) {
  return series.map(({ label, tone }, index) => (
    <View key={label} aria-hidden className="max-w-full flex-row items-center gap-1.5">
      <Bar tone={tone} seriesIndex={index} style={{ width: 12, height: 12 }} />
      <Text variant="muted" className="shrink">
        {label}
      </Text>
    </View>
  ));
}

/** Vertical bars in groups, with an axis, a legend and the exact figures on request. */
export function BarChart({ label, series, groups, formatValue, formatTick, maxValue = 0 }: BarChartProps) {
  const { t } = useWording();
  const fontScale = useFontScale();
  const [showFigures, setShowFigures] = useState(false);
  const values = groups.flatMap((group) => group.values.map((value) => value ?? 0));
  const ticks = computeAxisTicks(Math.max(maxValue, ...values));
  const axisMax = Math.max(...ticks);
  const labelLength = Math.max(1, ...groups.map((group) => (group.shortLabel ?? group.label).length));
  const labelWidth = labelLength * LABEL_CHARACTER_WIDTH * fontScale + LABEL_PADDING;

  const formatFigures = (group: BarGroup) =>
    series.map(({ label: seriesLabel }, index) => {
      const value = group.values[index];
      return `${seriesLabel} ${value === undefined ? '–' : formatValue(value)}`;
    });

  return (
    <View role="group" aria-label={label} className="gap-1 pt-3">
      <View className="flex-row gap-1.5">
        <View aria-hidden style={{ marginVertical: -PLOT_HEIGHT / 4, pointerEvents: 'none' }}>
          {ticks.map((tick) => (
            <View key={tick} className="items-end justify-center" style={{ height: PLOT_HEIGHT / 2 }}>
              <Text tabular className="text-xs text-muted-foreground">
                {(formatTick ?? formatValue)(tick)}
              </Text>
            </View>
          ))}
        </View>
        <View className="flex-1">
          <View className="absolute inset-x-0 justify-between" style={{ height: PLOT_HEIGHT }}>
            {ticks.map((tick) => (
              <View key={tick} className="h-px bg-border" />
            ))}
          </View>
          <ScrollView horizontal tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
            {groups.map((group) => (
              <View
                key={group.label}
                accessible
                role="img"
                aria-label={`${group.label}: ${formatFigures(group).join(', ')}`}
                className="grow gap-1"
              >
                <View
                  className="flex-row items-end justify-center gap-px"
                  style={{ height: PLOT_HEIGHT, paddingHorizontal: series.length > 2 ? 6 : 2 }}
                >
                  {series.map(({ label: seriesLabel, tone }, index) => {
                    const height = ((group.values[index] ?? 0) / axisMax) * PLOT_HEIGHT;
                    return (
                      <View key={seriesLabel} className="min-w-[5px] max-w-6 flex-1">
                        {height > 0 && <Bar tone={tone} seriesIndex={index} style={{ height }} />}
                      </View>
                    );
                  })}
                </View>
                <Text
                  className="px-0.5 text-center text-xs text-muted-foreground"
                  style={{ minWidth: labelWidth }}
                >
                  {group.shortLabel ?? group.label}
                </Text>
              </View>
            ))}
          </ScrollView>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Legend series={series} />
        <Button
          variant="link"
          className="ml-auto min-h-11 max-w-full px-0"
          label={t(showFigures ? 'chart.hideFigures' : 'chart.showFigures')}
          onPress={() => setShowFigures(!showFigures)}
        />
      </View>
      {showFigures &&
        groups.map((group) => (
          <View
            key={group.label}
            accessible
            className="flex-row flex-wrap justify-between gap-x-3 border-t border-border py-1.5"
          >
            <Text className="max-w-full font-semibold text-sm">{group.label}</Text>
            <Text tabular className="ml-auto max-w-full text-right text-sm">
              {formatFigures(group).join('\n')}
            </Text>
          </View>
        ))}
    </View>
  );
}
