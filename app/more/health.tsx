import { Screen } from '@/components/ui/screen';
import { useWording } from '@/hooks/use-wording';

export function HealthScreen() {
  return <Screen title={useWording().t('health.title')}>{null}</Screen>;
}
