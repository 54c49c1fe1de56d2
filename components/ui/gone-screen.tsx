import SearchX from 'lucide-react-native/icons/search-x';

import { useWording } from '@/hooks/use-wording';

import { ScrollScreen } from './screen';
import { EmptyState } from './states';

/** In place of a detail screen whose record has been deleted. */
export function GoneScreen() {
  const { t } = useWording();
  return (
    <ScrollScreen title={t('common.deleted')}>
      <EmptyState icon={SearchX} title={t('common.gone.title')} text={t('common.gone.text')} />
    </ScrollScreen>
  );
}
