import { View } from 'react-native';

import { Busy, ProgressBar } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';

/** The spinner is native, so it keeps turning while SheetJS blocks the JavaScript thread. */
export function ImportProgress({ label, percent }: { label: string; percent: number }) {
  const wording = useWording();
  return (
    <View className="gap-2">
      <Busy />
      <Text variant="strong">{label}</Text>
      <ProgressBar share={percent / 100} label={label} />
      <Text variant="muted" tabular>
        {wording.percent(percent, 0)}
      </Text>
    </View>
  );
}
