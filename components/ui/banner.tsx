import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cx } from './cx';
import { Icon } from './icon';
import { Text } from './text';
import { TINTS, type Tint } from './tints';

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
