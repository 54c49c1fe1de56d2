import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { PickerButton } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { openSheet } from '@/components/ui/sheet-stack';
import type { DateInputProps } from '@/context/services';
import { usePalette, useScheme } from '@/context/theme-context';
import { useWording } from '@/hooks/use-wording';
import { dateOf, dayOf } from '@/lib/time/day';

const MONDAY = 1;

/** iOS reports no tap on the day that is already chosen, so a button confirms it. */
function CalendarSheet({ title, start, onDone }: { title: string; start: Date; onDone(date: Date): void }) {
  const { t, dateLocale } = useWording();
  const [date, setDate] = useState(start);
  return (
    <Sheet title={title} footer={<Button label={t('common.done')} onPress={() => onDone(date)} />}>
      <View className="items-center">
        <DateTimePicker
          testID="date-picker"
          mode="date"
          display="inline"
          value={date}
          onValueChange={(_event, picked) => setDate(picked)}
          locale={dateLocale.code}
          themeVariant={useScheme()}
          accentColor={usePalette().primary}
        />
      </View>
    </Sheet>
  );
}

export function DateInput({ label, value, onChange, invalid }: DateInputProps) {
  const { t, day } = useWording();

  async function choose() {
    const start = value ? dateOf(value) : new Date();
    if (Platform.OS === 'android') {
      return DateTimePickerAndroid.open({
        mode: 'date',
        value: start,
        firstDayOfWeek: MONDAY,
        positiveButton: { label: t('common.done') },
        negativeButton: { label: t('common.cancel') },
        onValueChange: (_event, picked) => onChange(dayOf(picked)),
      });
    }
    const picked = await openSheet<Date>((close) => (
      <CalendarSheet title={label} start={start} onDone={close} />
    ));
    if (picked) onChange(dayOf(picked));
  }

  return (
    <PickerButton
      label={label}
      text={value && day(value)}
      icon={CalendarDays}
      invalid={invalid}
      onPress={choose}
    />
  );
}
