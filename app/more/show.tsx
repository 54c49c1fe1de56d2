import { Screen } from '@/components/ui/screen';
import { useWording } from '@/hooks/use-wording';

export function ShowScreen() {
  return <Screen title={useWording().t('shows.title')}>{null}</Screen>;
}
