import { Screen } from '@/components/ui/screen';
import { useWording } from '@/hooks/use-wording';

export function FindMateScreen() {
  return <Screen title={useWording().t('planning.title')}>{null}</Screen>;
}
