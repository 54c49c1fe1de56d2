import { createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { wordingIn } from '@/lib/text/wording';
import { i18n } from '@/locales';

export const WordingContext = createContext(wordingIn('en'));

/** The only caller of `useTranslation`, which is too slow to mount in every list row. */
export function WordingProvider({ children }: { children: ReactNode }) {
  const { language } = useTranslation(undefined, { i18n }).i18n;
  return <WordingContext value={wordingIn(language === 'de' ? 'de' : 'en')}>{children}</WordingContext>;
}
