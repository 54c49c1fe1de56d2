import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

/** Tiles share a line evenly, and wrap when long words or large text need the room. */
export function StatTiles({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

interface StatTileProps {
  label: string;
  value: string | number;
  note?: string;
  testID?: string;
}

export function StatTile({ label, value, note, testID }: StatTileProps) {
  return (
    <View accessible className="min-w-[28%] max-w-full grow rounded-xl bg-muted px-3 py-2">
      <Text variant="label">{label}</Text>
      <Text variant="figure" tabular testID={testID}>
        {value}
      </Text>
      {note ? <Text className="text-xs text-muted-foreground">{note}</Text> : null}
    </View>
  );
}
