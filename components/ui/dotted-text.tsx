import { compact } from 'es-toolkit';
import { View } from 'react-native';

import { Text, type TextProps } from './text';

interface DottedTextProps extends Pick<TextProps, 'variant'> {
  parts: readonly (string | false | undefined)[];
}

/** `parts` wrap as whole units. Each dot lies in the gap before its part, so a line start clips it. */
export function DottedText({ parts, variant = 'muted' }: DottedTextProps) {
  return (
    <View className="flex-row flex-wrap gap-x-3 overflow-hidden">
      {compact(parts).map((part, index) => (
        <View key={index} className="max-w-full">
          {index > 0 && (
            <View className="absolute -left-[7px] top-1/2 h-0.5 w-0.5 rounded-full bg-muted-foreground" />
          )}
          <Text variant={variant}>{part}</Text>
        </View>
      ))}
    </View>
  );
}
