import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { ENTRY_KINDS, type EntryKind } from '@/lib/calendar/entries';

/** A ring, an egg, a diamond and a bar: the shape tells the kinds apart without their colour. */
const MARKER_CLASSES: Record<EntryKind, string> = {
  ringing: 'h-[10px] w-[10px] rounded-full border-2 border-primary',
  hatch: 'h-[10px] w-[8px] rounded-full bg-primary',
  show: 'h-[7px] w-[7px] rotate-45 bg-info',
  event: 'h-[4px] w-[8px] bg-foreground',
};

export function EntryMarker({ kind }: { kind: EntryKind }) {
  return <View className={MARKER_CLASSES[kind]} />;
}

export function MarkerLegend() {
  const { t } = useWording();
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
      {ENTRY_KINDS.map((kind) => (
        <View key={kind} className="flex-row items-center gap-1.5">
          <EntryMarker kind={kind} />
          <Text className="text-xs text-muted-foreground">{t(`calendar.kinds.${kind}`)}</Text>
        </View>
      ))}
    </View>
  );
}
