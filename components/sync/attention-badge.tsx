import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useProblems } from '@/hooks/use-cloud-sync';
import { useSetting } from '@/hooks/use-setting';
import { modeSetting } from '@/lib/sync/state';

/** Marks the icon of the More tab while `SettleNotice` has something to show. */
export function AttentionBadge() {
  const hasProblems = useProblems().length > 0;
  const isSignedOut = useSetting(modeSetting) === 'signedOut';
  if (!hasProblems && !isSignedOut) return null;
  return (
    <View
      aria-hidden
      testID="attention-badge"
      className="absolute -top-1 right-1 h-[18px] w-[18px] items-center justify-center rounded-full bg-destructive"
    >
      <Text allowFontScaling={false} className="font-bold text-[12px] leading-[16px] text-background">
        !
      </Text>
    </View>
  );
}
