import { View } from 'react-native';

import { useWording } from '@/hooks/use-wording';

import { Button } from './button';
import { Text } from './text';

/** The empty state of a list whose filter or search matches no row. */
export function NoMatches({ resetLabel, onReset }: { resetLabel: string; onReset(): void }) {
  const { t } = useWording();
  return (
    <View className="items-center gap-3 p-6">
      <Text variant="muted">{t('common.nothingFound')}</Text>
      <Button variant="secondary" className="max-w-full" label={resetLabel} onPress={onReset} />
    </View>
  );
}
