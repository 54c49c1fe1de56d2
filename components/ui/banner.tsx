import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWording } from '@/hooks/use-wording';

import { Button } from './button';
import { cx } from './cx';
import { Icon } from './icon';
import { Text } from './text';
import { TINTS, type Tint } from './tints';
import { type OnPress } from './use-press';

const ICONS = { neutral: Info, info: Info, good: Check, danger: TriangleAlert };

interface BannerProps {
  text: string;
  tint?: Tint;
  /** Buttons that deal with it. */
  children?: ReactNode;
}

export function Banner({ text, tint = 'info', children }: BannerProps) {
  const { ground, ink, tone } = TINTS[tint];
  return (
    <View role={tint === 'danger' ? 'alert' : undefined} className={cx('gap-3 rounded-xl p-3', ground)}>
      <View className="flex-row gap-2">
        <Icon icon={ICONS[tint]} tone={tone} />
        <Text className={cx('flex-1 font-semibold text-sm', ink)}>{text}</Text>
      </View>
      {children}
    </View>
  );
}

export function RetryBanner({ text, onRetry }: { text: string; onRetry: OnPress }) {
  const { t } = useWording();
  return (
    <Banner tint="danger" text={text}>
      <Button variant="banner" label={t('common.retry')} onPress={onRetry} />
    </Banner>
  );
}
