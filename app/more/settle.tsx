import { Screen } from '@/components/ui/screen';
import { useWording } from '@/hooks/use-wording';

export function SettleScreen() {
  return <Screen title={useWording().t('sync.title')}>{null}</Screen>;
}
