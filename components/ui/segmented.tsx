import { Pressable, useWindowDimensions, View } from 'react-native';

import { useFontScale } from '@/context/theme-context';

import { cx } from './cx';
import type { Option } from './option';
import { Text } from './text';

/** Upper bounds, in points at the default text size. */
const CHARACTER_WIDTH = 8;
const SEGMENT_PADDING = 18;
const SURROUNDING_PADDING = 64;

interface SegmentedProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>) {
  const availableWidth = useWindowDimensions().width - SURROUNDING_PADDING;
  const maxLabelLength = Math.max(...options.map((option) => option.label.length));
  const segmentWidth = maxLabelLength * CHARACTER_WIDTH * useFontScale() + SEGMENT_PADDING;
  // Segments are equally wide if the longest label allows it. Otherwise each is sized by its label.
  const minWidthPercent =
    segmentWidth * options.length <= availableWidth ? Math.floor(100 / options.length) : 0;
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
