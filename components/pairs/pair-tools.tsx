import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Search from 'lucide-react-native/icons/search';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useWording } from '@/hooks/use-wording';

/** Links to the screens below Pairs. The icons stand above the labels, so that all three share a line. */
export function PairTools() {
  const { t } = useWording();
  const go = useGo();
  const tools = [
    { icon: LayoutGrid, label: t('boxes.title'), onPress: () => go('NestBoxes') },
    { icon: Search, label: t('birds.findMate'), onPress: () => go('FindMate', {}) },
    { icon: Shuffle, label: t('pairs.plan'), onPress: () => go('PlanSeason') },
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {tools.map(({ icon, label, onPress }) => (
        <Pressable
          key={label}
          role="button"
          onPress={onPress}
          className="grow basis-scaled-88 items-center gap-1 rounded-xl bg-muted px-0.5 py-2.5 active:opacity-60"
        >
          <Icon icon={icon} tone="primary" size={22} />
          <Text className="text-center font-semibold text-[0.8125rem] leading-[1.125rem]">{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}
