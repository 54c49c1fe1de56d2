import { Screen } from '@/components/ui/screen';
import { useWording } from '@/hooks/use-wording';

export function GeneticsScreen() {
  return <Screen title={useWording().t('genetics.title')}>{null}</Screen>;
}
