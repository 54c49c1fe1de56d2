import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { usePalette } from '@/context/theme-context';
import type { Tone } from '@/theme/palette';

import { ControlLabel } from './capped-text';
import { cx } from './cx';
import { Icon } from './icon';
import { useIsLargeText } from './use-layout';
import { usePress, type OnPress } from './use-press';

const VARIANTS = {
  primary: {
    backgroundClass: 'bg-primary',
    textClass: 'text-primary-foreground',
    tone: 'primary-foreground',
  },
  secondary: { backgroundClass: 'bg-muted', textClass: 'text-foreground', tone: 'foreground' },
  /** On the tinted background of a `Banner`. */
  banner: { backgroundClass: 'bg-card', textClass: 'text-foreground', tone: 'foreground' },
  soft: { backgroundClass: 'bg-primary-soft', textClass: 'text-primary', tone: 'primary' },
  ghost: { backgroundClass: 'bg-transparent', textClass: 'text-foreground', tone: 'foreground' },
  link: { backgroundClass: 'bg-transparent', textClass: 'text-primary', tone: 'primary' },
  destructive: { backgroundClass: 'bg-destructive-soft', textClass: 'text-destructive', tone: 'destructive' },
  mark: { backgroundClass: 'bg-mark-soft', textClass: 'text-mark', tone: 'mark' },
} satisfies Record<string, { backgroundClass: string; textClass: string; tone: Tone }>;

export interface ButtonProps {
  label: string;
  /** While a promise from it is pending the button is busy; if that rejects, a toast says why. */
  onPress: OnPress;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  disabled?: boolean;
  /** What a screen reader says where the label alone would not tell this button from its neighbours. */
  spoken?: string;
  className?: string;
}

export function Button({
  label,
  spoken,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  className,
}: ButtonProps) {
  const { press, busy } = usePress(onPress);
  const { backgroundClass, textClass, tone } = VARIANTS[variant];
  const hasRoomForIcon = !useIsLargeText() || label === '';
  const color = usePalette()[tone];
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      aria-busy={busy}
      disabled={disabled}
      onPress={press}
      className={cx(
        'min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-3 py-2 active:opacity-60',
        backgroundClass,
        disabled && 'opacity-40',
        className,
      )}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && icon && hasRoomForIcon && (
        <Icon icon={icon} tone={tone} size={label ? 18 : 22} filled={variant === 'mark'} />
      )}
      {label !== '' && (
        <ControlLabel className={cx('shrink text-center font-semibold', textClass)}>{label}</ControlLabel>
      )}
    </Pressable>
  );
}

/** Shows its icon alone; the label is for screen readers. */
export function IconButton({
  label,
  variant = 'ghost',
  className,
  ...props
}: ButtonProps & { icon: LucideIcon }) {
  return (
    <Button
      label=""
      spoken={label}
      variant={variant}
      className={cx('h-11 min-h-11 w-11 p-0', className)}
      {...props}
    />
  );
}

/** Buttons side by side, or one below the other when their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (button) => button && <View className="max-w-full grow">{button}</View>)}
    </View>
  );
}
