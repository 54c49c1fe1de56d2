import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { cx } from './cx';
import { Icon } from './icon';
import type { Option } from './option';
import { Text } from './text';

interface ChipProps {
  label: string;
  on: boolean;
  onPress(): void;
  /** A `button` opens a list of choices, a `checkbox` toggles, and a `tab` is one of several. */
  role: 'button' | 'checkbox' | 'tab';
}

export function Chip({ label, on, onPress, role }: ChipProps) {
  const tone = on ? 'primary' : 'foreground';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'checkbox' ? on : undefined}
      aria-selected={role === 'tab' ? on : undefined}
      onPress={onPress}
      className={cx(
        'min-h-11 grow flex-row items-center justify-center gap-1 rounded-full border active:opacity-60',
        role === 'button' ? 'pl-3 pr-2' : 'px-3',
        on ? 'border-primary bg-primary-soft' : 'border-border bg-card',
      )}
    >
      {role === 'checkbox' && on && <Icon icon={Check} tone={tone} size={16} />}
      <Text className={cx('font-semibold text-sm', on && 'text-primary')}>{label}</Text>
      {role === 'button' && <Icon icon={ChevronDown} tone={tone} size={16} />}
    </Pressable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  role?: 'tablist';
  /** Wraps instead of scrolling, so that every chip is visible. */
  wrap?: boolean;
}

/** Scrolls sideways, out to the edges of the page or sheet that it stands in. */
export function ChipRow({ children, role, wrap }: ChipRowProps) {
  if (wrap) {
    return (
      <View role={role} className="flex-row flex-wrap gap-1.5">
        {children}
      </View>
    );
  }
  return (
    <View className="-mx-4">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role={role} className="flex-row gap-1.5 px-4">
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

interface ChipTabsProps<Value> extends Pick<ChipRowProps, 'wrap'> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function ChipTabs<Value>({ options, value, onChange, wrap }: ChipTabsProps<Value>) {
  return (
    <ChipRow role="tablist" wrap={wrap}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="tab"
          label={option.label}
          on={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

export const yearOptions = (years: readonly number[]) =>
  years.map((value) => ({ value, label: String(value) }));
