import { Screen } from '@/components/ui/screen';
import { useWording } from '@/hooks/use-wording';

export function ContactsScreen() {
  return <Screen title={useWording().t('movements.title')}>{null}</Screen>;
}
