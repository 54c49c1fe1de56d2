import { Screen } from '@/components/ui/screen';
import { useWording } from '@/hooks/use-wording';

export function PlanSeasonScreen() {
  return <Screen title={useWording().t('planning.title')}>{null}</Screen>;
}
