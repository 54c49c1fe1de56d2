import { View } from 'react-native';

import { SexSymbol } from '@/components/birds/sex-symbol';
import { Text } from '@/components/ui/text';
import type { KnownSex } from '@/lib/genetics/genotype';

export function SexLabel({ sex, label }: { sex: KnownSex; label: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View aria-hidden>
        <SexSymbol sex={sex} size={16} />
      </View>
      <Text variant="label" className="shrink">
        {label}
      </Text>
    </View>
  );
}
