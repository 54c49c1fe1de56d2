import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { cx } from './cx';
import { Icon } from './icon';
import { Text } from './text';
import { TINTS, type Tint } from './tints';

interface BadgeProps {
  label: string;
  tint?: Tint;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({ label, tint = 'neutral', icon, className }: BadgeProps) {
  const { ground, ink, tone } = TINTS[tint];
  return (
    <View className={cx('shrink flex-row items-center gap-1 rounded-2xl px-2.5 py-1', ground, className)}>
      {icon && <Icon icon={icon} tone={tone} size={14} />}
      <Text className={cx('shrink font-semibold text-xs', ink)}>{label}</Text>
    </View>
  );
}
