import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useWording } from '@/hooks/use-wording';

import { IconButton } from './button';
import { ControlLabel } from './capped-text';
import { cx } from './cx';
import { Icon } from './icon';
import { Text } from './text';

export const inputBox = (invalid: boolean | undefined) =>
  cx('min-h-12 rounded-xl border bg-card px-3', invalid ? 'border-2 border-destructive' : 'border-input');

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shows a button that empties the field. */
  onClear?: () => void;
  className?: string;
  children: ReactNode;
}

/** An input with its label above and its error below. */
export function Field({ label, hint, error, onClear, className, children }: FieldProps) {
  const { t } = useWording();
  return (
    <View className={cx('gap-1.5', className)}>
      <Text variant="label">{label}</Text>
      <View className="flex-row items-center">
        <View className="flex-1">{children}</View>
        {onClear && (
          <IconButton
            icon={X}
            label={t('common.clear', { field: label })}
            onPress={onClear}
            className="-mr-2"
          />
        )}
      </View>
      {error ? (
        <View role="alert" className="flex-row items-center gap-1.5">
          <Icon icon={CircleAlert} tone="destructive" size={18} />
          <Text className="flex-1 text-sm text-destructive">{error}</Text>
        </View>
      ) : null}
      {hint && !error ? <Text variant="muted">{hint}</Text> : null}
    </View>
  );
}

interface PickerButtonProps {
  label: string;
  /** What is chosen now. */
  text: string | undefined;
  leading?: ReactNode;
  icon?: LucideIcon;
  invalid?: boolean;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  text,
  leading,
  icon = ChevronDown,
  invalid,
  onPress,
}: PickerButtonProps) {
  const { t } = useWording();
  const shown = text ?? t('common.choose');
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shown}`}
      onPress={onPress}
      className={cx(inputBox(invalid), 'flex-row items-center gap-2 py-2 active:opacity-60')}
    >
      {leading}
      <ControlLabel className={cx('flex-1', !text && 'text-muted-foreground')}>{shown}</ControlLabel>
      <Icon icon={icon} tone="muted-foreground" />
    </Pressable>
  );
}
