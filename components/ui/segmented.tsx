import { sum } from 'es-toolkit';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { useFontScale } from '@/context/theme-context';

import { cx } from './cx';
import type { Option } from './option';
import { Text } from './text';

/** Estimates in points at the default text size. */
const CHARACTER_WIDTH = 8;
const SEGMENT_PADDING = 18;
const SURROUNDING_PADDING = 36;

/** Segments are equally wide if the longest label allows it. If they must wrap, an even count fills two columns. */
function getMinWidthPercent(segmentWidths: number[], availableWidth: number) {
  const segmentCount = segmentWidths.length;
  if (Math.max(...segmentWidths) * segmentCount <= availableWidth) return Math.floor(100 / segmentCount);
  return segmentCount > 2 && segmentCount % 2 === 0 && sum(segmentWidths) > availableWidth ? 50 : 0;
}

interface SegmentedProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>) {
  const availableWidth = useWindowDimensions().width - SURROUNDING_PADDING;
  const fontScale = useFontScale();
  const segmentWidths = options.map(
    (option) => option.label.length * CHARACTER_WIDTH * fontScale + SEGMENT_PADDING,
  );
  const minWidthPercent = getMinWidthPercent(segmentWidths, availableWidth);
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-xl bg-muted p-0.5">
      {options.map((option) => {
        const on = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={on}
            onPress={() => onChange(option.value)}
            style={{ minWidth: `${minWidthPercent}%` }}
            className={cx(
              'min-h-11 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-[10px] border px-2 active:opacity-60',
              on ? 'border-input bg-raised' : 'border-transparent bg-transparent',
            )}
          >
            {option.leading}
            <Text className={cx('shrink font-semibold text-sm', !on && 'text-muted-foreground')}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
