import { Screen } from '@/components/ui/screen';
import { useWording } from '@/hooks/use-wording';

export function PrintScreen() {
  return <Screen title={useWording().t('reports.title')}>{null}</Screen>;
}
