import { Pressable } from 'react-native';

import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';

/** A header button, whose text scales no further than the title beside it. */
export function TodayButton({ onPress }: { onPress(): void }) {
  return (
    <Pressable role="button" onPress={onPress} className="min-h-11 justify-center px-2 active:opacity-60">
      <Text
        maxFontSizeMultiplier={1.3}
        className="font-semibold text-primary web:text-[min(1rem,21px)] web:leading-[1.5]"
      >
        {useWording().t('calendar.today')}
      </Text>
    </Pressable>
  );
}
