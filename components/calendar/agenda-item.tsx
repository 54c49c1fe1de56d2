import CircleDot from 'lucide-react-native/icons/circle-dot';
import Egg from 'lucide-react-native/icons/egg';
import Pin from 'lucide-react-native/icons/pin';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';

import { useEdit } from '@/components/editing/use-edit';
import { Card } from '@/components/ui/card';
import { cx } from '@/components/ui/cx';
import { IconTile } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import type { CalendarEntry } from '@/lib/calendar/entries';
import { formatEntryDetail, formatEntryTitle } from '@/lib/calendar/labels';
import type { AgendaRow } from '@/lib/calendar/month';
import type { Loft } from '@/lib/loft/loft';
import type { Day } from '@/lib/time/day';

import { EventForm } from './event-form';

const KIND_STYLES = {
  ringing: { icon: CircleDot, tint: 'good' },
  hatch: { icon: Egg, tint: 'good' },
  show: { icon: Trophy, tint: 'info' },
  event: { icon: Pin, tint: 'neutral' },
} as const;

interface EntryCardProps {
  loft: Loft;
  entry: CalendarEntry;
  onEventSaved(date: Day): void;
}

function EntryCard({ loft, entry, onEventSaved }: EntryCardProps) {
  const wording = useWording();
  const go = useGo();
  const { openForm } = useEdit();

  function openEntry() {
    if (entry.kind === 'event') openForm(<EventForm event={entry.record} onSaved={onEventSaved} />);
    else go(entry.kind === 'show' ? 'Show' : 'Brood', { id: entry.record.id });
  }

  return (
    <Card testID={`entry-${entry.date}`} className="flex-row items-center py-2" onPress={openEntry}>
      <IconTile {...KIND_STYLES[entry.kind]} />
      <View className="flex-1">
        <Text variant="strong">{formatEntryTitle(loft, entry, wording)}</Text>
        <Text variant="muted">{formatEntryDetail(loft, entry, wording)}</Text>
      </View>
    </Card>
  );
}

function DayHeading({ date }: { date: Day }) {
  const { t, day } = useWording();
  const isToday = date === useToday();
  return (
    <Text
      variant="label"
      role="heading"
      aria-level={2}
      className={cx('px-1 pt-2', isToday && 'text-primary')}
    >
      {dotted(isToday && t('calendar.today'), day(date, 'weekday'))}
    </Text>
  );
}

interface AgendaItemProps extends Omit<EntryCardProps, 'entry'> {
  row: AgendaRow;
  /** `undefined` on a day without entries. */
  entry: CalendarEntry | undefined;
}

export function AgendaItem({ row, entry, loft, onEventSaved }: AgendaItemProps) {
  const { t } = useWording();
  if (row.type === 'heading') return <DayHeading date={row.date} />;
  if (entry) return <EntryCard loft={loft} entry={entry} onEventSaved={onEventSaved} />;
  return (
    <Text variant="muted" className="px-1">
      {t('calendar.emptyDay')}
    </Text>
  );
}
