import { memoize, sumBy } from 'es-toolkit';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';

import { AgendaItem } from '@/components/calendar/agenda-item';
import { MarkerLegend } from '@/components/calendar/entry-marker';
import { EventForm } from '@/components/calendar/event-form';
import { LinkPanel } from '@/components/calendar/link-panel';
import { MonthGrid } from '@/components/calendar/month-grid';
import { MonthNavigation } from '@/components/calendar/month-navigation';
import { TodayButton } from '@/components/calendar/today-button';
import { AddButton, HeaderAdd } from '@/components/editing/add-buttons';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useLoft } from '@/hooks/use-loft';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { listEntries, summarizeDay } from '@/lib/calendar/entries';
import { buildAgenda, getFirstDay, listDays, shiftMonth, type Month } from '@/lib/calendar/month';
import { monthOf, type Day } from '@/lib/time/day';

/** The grid fills most of the screen, so the default would draw a busy month far beyond the visible rows. */
const DRAW_DISTANCE_PX = 100;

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
        month: day(getFirstDay(month), 'month'),
        count: sumBy(days, ({ entryCount }) => entryCount),
      })}
      actions={
        <>
          {selectedDay !== today && <TodayButton onPress={() => setSelection(undefined)} />}
          <HeaderAdd label={t('calendar.event.add')} form={eventForm} />
        </>
      }
    >
      <List
        header={
          <>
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
          </>
        }
        items={buildAgenda(days, selectedDay)}
        keyOf={({ type, date, entryIndex }) => `${date} ${type} ${entryIndex}`}
        drawDistance={DRAW_DISTANCE_PX}
        kindOf={({ type }) => type}
        renderItem={(row) => (
          <AgendaItem
            row={row}
            entry={getEntries(row.date)[row.entryIndex]}
            loft={loft}
            onEventSaved={selectDay}
          />
        )}
        empty={
          <EmptyState icon={CalendarDays} title={t('calendar.empty.title')} text={t('calendar.empty.text')}>
            <AddButton label={t('calendar.event.add')} form={eventForm} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
