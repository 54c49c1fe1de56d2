import { Screen } from '@/components/ui/screen';
import { useWording } from '@/hooks/use-wording';

export function CalendarScreen() {
  return <Screen title={useWording().t('calendar.title')}>{null}</Screen>;
}
