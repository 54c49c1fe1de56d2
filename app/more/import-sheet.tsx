import { Screen } from '@/components/ui/screen';
import { useWording } from '@/hooks/use-wording';

export function ImportSheetScreen() {
  return <Screen title={useWording().t('spreadsheets.title')}>{null}</Screen>;
}
