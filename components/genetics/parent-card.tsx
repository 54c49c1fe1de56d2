import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { usePress, type OnPress } from '@/components/ui/use-press';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { KNOWN_SEXES, type KnownSex } from '@/lib/genetics/genotype';

import { SexLabel } from './sex-label';

/** Sire and dam side by side, or stacked when the text needs the width. */
export function ParentColumns({ renderParent }: { renderParent(sex: KnownSex): ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {KNOWN_SEXES.map((sex) => (
        <View key={sex} className="max-w-full grow basis-scaled-144 gap-2">
          {renderParent(sex)}
        </View>
      ))}
    </View>
  );
}

interface ParentCardProps {
  sex: KnownSex;
  swatch: ReactNode;
  title: string;
  detail?: string;
  onPress: OnPress;
}

export function ParentCard({ sex, swatch, title, detail, onPress }: ParentCardProps) {
  const label = useWording().t(`genetics.parent.${sex}`);
  const { press } = usePress(onPress);
  return (
    <Card aria-label={`${label}: ${dotted(title, detail)}`} onPress={press} className="grow gap-2">
      <View className="flex-row items-center justify-between">
        <SexLabel sex={sex} label={label} />
        <Icon icon={ChevronDown} tone="muted-foreground" />
      </View>
      {swatch}
      <View>
        <Text variant="strong" className="text-[0.9375rem]">
          {title}
        </Text>
        {detail ? <Text variant="muted">{detail}</Text> : null}
      </View>
    </Card>
  );
}
