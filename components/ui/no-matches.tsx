import { View } from 'react-native';

import { useWording } from '@/hooks/use-wording';

import { Button, type ButtonProps } from './button';
import { Text } from './text';

interface NoMatchesProps {
  /** Defaults to "Nothing found". */
  text?: string;
  resetButton?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** The empty state of a list whose filter or search matches no row. */
export function NoMatches({ text, resetButton }: NoMatchesProps) {
  const { t } = useWording();
  return (
    <View className="items-center gap-3 py-6">
      <Text variant="muted" className="max-w-full text-center">
        {text ?? t('common.nothingFound')}
      </Text>
      {resetButton && <Button variant="secondary" className="max-w-full" {...resetButton} />}
    </View>
  );
}
