import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export function Section({ title, note, children }: { title: string; note?: string; children: ReactNode }) {
  return (
    <View className="gap-2 pt-1">
      <Text variant="label" role="heading" aria-level={2} className="px-1">
        {title}
      </Text>
      {children}
      {note ? (
        <Text variant="muted" className="px-1">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
