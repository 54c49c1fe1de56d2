import { memoize, sumBy } from 'es-toolkit';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { AgendaItem } from '@/components/calendar/agenda-item';
import { MarkerLegend } from '@/components/calendar/entry-marker';
import { EventForm } from '@/components/calendar/event-form';
import { LinkPanel } from '@/components/calendar/link-panel';
import { MonthGrid } from '@/components/calendar/month-grid';
import { MonthNavigation } from '@/components/calendar/month-navigation';
import { TodayButton } from '@/components/calendar/today-button';
import { AddButton, HeaderAdd } from '@/components/editing/add-buttons';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { listEntries, summarizeDay } from '@/lib/calendar/entries';
import { buildAgenda, getFirstDay, listDays, shiftMonth, type Month } from '@/lib/calendar/month';
import { monthOf, type Day } from '@/lib/time/day';

const INITIAL_ROW_COUNT = 8;
/** The rendered area, in screen heights. */
const WINDOW_SIZE = 2;

interface Selection {
  month: Month;
  /** Without a day, the list shows the whole month. */
  selectedDay?: Day;
}

export function CalendarScreen() {
  const { t, day } = useWording();
  const loft = useLoft();
  const today = useToday();
  // Until the user selects something, the screen follows today, also past midnight.
  const [selection, setSelection] = useState<Selection>();
  const { month, selectedDay } = selection ?? { month: monthOf(today), selectedDay: today };
  const days = listDays(month).map((date) => summarizeDay(loft, date));
  const getEntries = memoize((date: Day) => listEntries(loft, date));

  const selectMonth = (nextMonth: Month) => setSelection({ month: nextMonth });
  const selectDay = (date: Day) => setSelection({ month: monthOf(date), selectedDay: date });
  const eventForm = <EventForm event={{ date: selectedDay ?? getFirstDay(month) }} onSaved={selectDay} />;

  return (
    <Screen
      title={t('calendar.title')}
      subtitle={t('calendar.entryCount', {
        month: day(getFirstDay(month), 'monthYear'),
        count: sumBy(days, ({ entryCount }) => entryCount),
      })}
      actions={
        <>
          {selectedDay !== today && <TodayButton onPress={() => setSelection(undefined)} />}
          <HeaderAdd label={t('calendar.event.add')} form={eventForm} />
        </>
      }
    >
      {/* Unlike FlashList, FlatList subtracts the tall header from the area that it fills with rows. */}
      <FlatList
        contentContainerClassName="px-4 pb-24"
        ListHeaderComponent={
          <View className="gap-3 py-3">
            <MonthNavigation month={month} onChange={selectMonth} />
            <MonthGrid
              month={month}
              days={days}
              today={today}
              selectedDay={selectedDay}
              onSelect={selectDay}
              onSwipe={(monthOffset) => selectMonth(shiftMonth(month, monthOffset))}
            />
            <MarkerLegend />
            <LinkPanel />
          </View>
        }
        data={buildAgenda(days, selectedDay)}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        renderItem={({ item: row }) => (
          <View className="pb-2">
            <AgendaItem
              row={row}
              entry={getEntries(row.date)[row.entryIndex]}
              loft={loft}
              onEventSaved={selectDay}
            />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState icon={CalendarDays} title={t('calendar.empty.title')} text={t('calendar.empty.text')}>
            <AddButton label={t('calendar.event.add')} form={eventForm} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
