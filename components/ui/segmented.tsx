import { Pressable, View } from 'react-native';

import { cx } from './cx';
import type { Option } from './option';
import { Text } from './text';

interface SegmentedProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>) {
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
