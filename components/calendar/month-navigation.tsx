import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { CappedText } from '@/components/ui/capped-text';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { openSheet } from '@/components/ui/sheet-stack';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { getFirstDay, listMonths, shiftMonth, type Month } from '@/lib/calendar/month';
import { yearOf } from '@/lib/time/day';

interface MonthControlProps {
  month: Month;
  onChange(month: Month): void;
}

function MonthPicker({ month, onChange }: MonthControlProps) {
  const { t, day } = useWording();
  const [year, setYear] = useState(yearOf(month));
  return (
    <Sheet title={t('calendar.chooseMonth')}>
      <View className="flex-row items-center">
        <IconButton icon={ChevronLeft} label={t('calendar.previousYear')} onPress={() => setYear(year - 1)} />
        <Text variant="figure" tabular accessibilityLiveRegion="polite" className="flex-1 text-center">
          {year}
        </Text>
        <IconButton icon={ChevronRight} label={t('calendar.nextYear')} onPress={() => setYear(year + 1)} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {listMonths(year).map((option) => (
          <Button
            key={option}
            variant={option === month ? 'primary' : 'secondary'}
            label={day(getFirstDay(option), 'month')}
            spoken={day(getFirstDay(option), 'monthYear')}
            className="grow basis-[30%]"
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function MonthNavigation({ month, onChange }: MonthControlProps) {
  const { t, day } = useWording();

  async function pickMonth() {
    const picked = await openSheet<Month>((close) => <MonthPicker month={month} onChange={close} />);
    if (picked) onChange(picked);
  }

  return (
    <View className="-mx-2 -my-1 flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        label={t('calendar.previousMonth')}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Pressable
        role="button"
        accessibilityHint={t('calendar.chooseMonth')}
        onPress={pickMonth}
        className="min-h-11 flex-1 flex-row items-center justify-center gap-1 active:opacity-60"
      >
        <CappedText
          fontSize={18}
          maxScale={1.7}
          variant="figure"
          accessibilityLiveRegion="polite"
          className="shrink text-center"
        >
          {day(getFirstDay(month), 'monthYear')}
        </CappedText>
        <Icon icon={ChevronDown} tone="muted-foreground" size={18} />
      </Pressable>
      <IconButton
        icon={ChevronRight}
        label={t('calendar.nextMonth')}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </View>
  );
}
