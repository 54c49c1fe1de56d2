import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bird from 'lucide-react-native/icons/bird';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Egg from 'lucide-react-native/icons/egg';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heart from 'lucide-react-native/icons/heart';
import { Pressable, View } from 'react-native';

import { AttentionBadge } from '@/components/sync/attention-badge';
import { cx } from '@/components/ui/cx';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';

export const TABS = [
  { name: 'birds', home: 'Birds', icon: Bird },
  { name: 'pairs', home: 'Pairs', icon: Heart },
  { name: 'broods', home: 'Broods', icon: Egg },
  { name: 'calendar', home: 'Calendar', icon: CalendarDays },
  { name: 'more', home: 'More', icon: Ellipsis },
] as const;

export const TAB_BAR_HEIGHT = 60;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useWording();
  return (
    <View
      className="border-t border-border bg-background"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View
        role="tablist"
        className="w-full max-w-page flex-row self-center"
        style={{ minHeight: TAB_BAR_HEIGHT }}
      >
        {TABS.map(({ name, icon }, index) => {
          const isOpen = state.index === index;
          function open() {
            // A stack hears this and returns to its first screen when its tab is pressed again.
            navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
            if (!isOpen) navigation.navigate(name);
          }
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isOpen}
              onPress={open}
              className="flex-1 items-center justify-center gap-0.5 py-1 active:opacity-60"
            >
              <View className={cx('rounded-full px-4 py-0.5', isOpen ? 'bg-primary-soft' : 'bg-transparent')}>
                <Icon icon={icon} size={24} tone={isOpen ? 'primary' : 'muted-foreground'} />
                {name === 'more' && <AttentionBadge />}
              </View>
              {/* Five labels share the width, so they stay at their size, as in the system's tab bars. */}
              <Text
                allowFontScaling={false}
                className={cx(
                  'font-semibold text-[12px] leading-[16px]',
                  isOpen ? 'text-primary' : 'text-muted-foreground',
                )}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
