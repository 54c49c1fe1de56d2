import * as Progress from '@rn-primitives/progress';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/context/theme-context';
import { useWording } from '@/hooks/use-wording';

import { Icon } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  text: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-3xl bg-primary-soft">
        <Icon icon={icon} tone="primary" size={32} />
      </View>
      <Text variant="heading" className="max-w-full text-center">
        {title}
      </Text>
      <Text className="w-full max-w-96 text-center text-muted-foreground">{text}</Text>
      {children ? <View className="w-full max-w-80 gap-2 pt-3">{children}</View> : null}
    </View>
  );
}

export function Busy() {
  const { t } = useWording();
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={usePalette().primary} />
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
