import { Screen } from '@/components/ui/screen';
import { useWording } from '@/hooks/use-wording';

export function FiguresScreen() {
  return <Screen title={useWording().t('figures.title')}>{null}</Screen>;
}
