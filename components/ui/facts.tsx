import { View } from 'react-native';

import { RowGroup } from './rows';
import { Text } from './text';

/** Labelled values in a card. Those without a value are left out. */
export function Facts({ facts }: { facts: [label: string, value: string | undefined][] }) {
  return (
    <RowGroup>
      {facts.map(([label, value]) =>
        value ? (
          <View
            key={label}
            accessible
            className="flex-row flex-wrap items-baseline justify-between gap-x-4 py-3"
          >
            <Text variant="muted">{label}</Text>
            <Text selectable className="max-w-full font-semibold">
              {value}
            </Text>
          </View>
        ) : null,
      )}
    </RowGroup>
  );
}
