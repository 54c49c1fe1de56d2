import { Screen } from '@/components/ui/screen';
import { useWording } from '@/hooks/use-wording';

export function FinancesScreen() {
  return <Screen title={useWording().t('finances.title')}>{null}</Screen>;
}
