import { useTranslation } from 'react-i18next';

import { wordingIn, type Wording } from '@/lib/text/wording';

export function useWording(): Wording {
  const { i18n } = useTranslation();
  return wordingIn(i18n.language === 'de' ? 'de' : 'en');
}
