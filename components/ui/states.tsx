import * as Progress from '@rn-primitives/progress';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/context/theme-context';
import { useWording } from '@/hooks/use-wording';

import { CappedText } from './capped-text';
import { cx } from './cx';
import { Icon } from './icon';
import { Text } from './text';
import { useIsLargeText } from './use-layout';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  text: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps) {
  return (
    <View className={cx('items-center gap-2 py-8', !useIsLargeText() && 'px-4')}>
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-3xl bg-primary-soft">
        <Icon icon={icon} tone="primary" size={32} />
      </View>
      <CappedText variant="heading" fontSize={20} maxScale={1.6} className="max-w-full text-center">
        {title}
      </CappedText>
      <Text className="w-full max-w-96 text-center text-muted-foreground">{text}</Text>
      {children ? <View className="w-full max-w-80 gap-2 pt-3">{children}</View> : null}
    </View>
  );
}

export function Busy() {
  const { t } = useWording();
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator accessibilityLabel={t('common.loading')} size="large" color={usePalette().primary} />
    </View>
  );
}

/** `share` runs from 0 to 1. */
export function ProgressBar({ share, label }: { share: number; label: string }) {
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <Progress.Root value={percent} aria-label={label} asChild>
      <View className="h-1.5 overflow-hidden rounded-full bg-border">
        <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </Progress.Root>
  );
}

/** The busy state of content whose progress is known. `share` runs from 0 to 1. */
export function ProgressState({ share, label }: { share: number; label: string }) {
  return (
    <View className="gap-3 p-8">
      {/* The spinner is native, so it keeps turning while the JavaScript thread is blocked. */}
      <ActivityIndicator aria-hidden size="large" color={usePalette().primary} />
      <Text className="text-center text-muted-foreground">{label}</Text>
      <ProgressBar share={share} label={label} />
    </View>
  );
}
