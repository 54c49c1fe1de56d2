import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { CappedText } from '@/components/ui/capped-text';
import { cx } from '@/components/ui/cx';
import { useWording } from '@/hooks/use-wording';
import type { DaySummary } from '@/lib/calendar/entries';
import { splitIntoWeeks, type Month } from '@/lib/calendar/month';
import type { Day } from '@/lib/time/day';

import { EntryMarker } from './entry-marker';

/** Monday to Sunday, as date-fns numbers them. */
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;
/** Seven columns cannot wrap, so their text scales only as far as fits 320 px. */
const MAX_FONT_SCALE = 1.5;
const MIN_SWIPE_PX = 48;

interface DayCellProps {
  summary: DaySummary;
  isToday: boolean;
  isSelected: boolean;
  onSelect(date: Day): void;
}

function DayCell({ summary: { date, kinds }, isToday, isSelected, onSelect }: DayCellProps) {
  const { t, day } = useWording();
  const kindNames = kinds.map((kind) => t(`calendar.kinds.${kind}`));
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[day(date, 'weekday'), ...(isToday ? [t('calendar.today')] : []), ...kindNames].join(', ')}
      onPress={() => onSelect(date)}
      className={cx(
        'min-h-12 flex-1 items-center justify-center rounded-xl border-2 active:opacity-60',
        isSelected ? 'border-primary' : 'border-transparent',
        isToday ? 'bg-primary-soft' : 'bg-transparent',
      )}
    >
      <CappedText
        tabular
        fontSize={16}
        maxScale={MAX_FONT_SCALE}
        className={cx(isToday && 'font-extrabold text-primary')}
      >
        {Number(date.slice(8))}
      </CappedText>
      <View className="h-3 flex-row items-center gap-0.5">
        {kinds.map((kind) => (
          <EntryMarker key={kind} kind={kind} />
        ))}
      </View>
    </Pressable>
  );
}

function WeekdayRow() {
  const { dateLocale } = useWording();
  return (
    <View aria-hidden className="flex-row pb-1">
      {WEEKDAYS.map((weekday) => (
        <CappedText
          key={weekday}
          variant="label"
          fontSize={12}
          maxScale={MAX_FONT_SCALE}
          className="flex-1 text-center"
        >
          {dateLocale.localize.day(weekday, { width: 'short' })}
        </CappedText>
      ))}
    </View>
  );
}

interface MonthGridProps {
  month: Month;
  days: readonly DaySummary[];
  today: Day;
  selectedDay: Day | undefined;
  onSelect(date: Day): void;
  /** Called with 1 for a swipe to the next month, and -1 for one to the previous. */
  onSwipe(monthOffset: number): void;
}

export function MonthGrid({ month, days, today, selectedDay, onSelect, onSwipe }: MonthGridProps) {
  const { t } = useWording();
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-16, 16])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_PX) onSwipe(translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      {/* The negative margin keeps each cell 44 px wide on a 320 px screen. */}
      <View collapsable={false} role="radiogroup" aria-label={t('calendar.days')} className="-mx-2.5">
        <WeekdayRow />
        {splitIntoWeeks(month, days).map((week, weekIndex) => (
          <View key={weekIndex} className="flex-row">
            {week.map((summary, columnIndex) =>
              summary ? (
                <DayCell
                  key={columnIndex}
                  summary={summary}
                  isToday={summary.date === today}
                  isSelected={summary.date === selectedDay}
                  onSelect={onSelect}
                />
              ) : (
                <View key={columnIndex} className="flex-1 border-2 border-transparent" />
              ),
            )}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}
