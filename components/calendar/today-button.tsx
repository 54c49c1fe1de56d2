import { Pressable } from 'react-native';

import { CappedText } from '@/components/ui/capped-text';
import { useWording } from '@/hooks/use-wording';

/** A header button, whose text scales no further than the title beside it. */
export function TodayButton({ onPress }: { onPress(): void }) {
  return (
    <Pressable role="button" onPress={onPress} className="min-h-11 justify-center px-2 active:opacity-60">
      <CappedText fontSize={16} maxScale={1.3} className="font-semibold text-primary">
        {useWording().t('calendar.today')}
      </CappedText>
    </Pressable>
  );
}
