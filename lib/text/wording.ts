import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { memoize } from 'es-toolkit';

import { dateOf, type Day } from '@/lib/time/day';
import { i18n, type Language } from '@/locales';

import { say, type Message } from './message';

const DAY_PATTERNS = {
  long: { en: 'd MMMM yyyy', de: 'd. MMMM yyyy' },
  short: { en: 'd MMM yyyy', de: 'dd.MM.yyyy' },
  dayMonth: { en: 'd MMM', de: 'd. MMM' },
  weekday: { en: 'EEEE, d MMMM', de: 'EEEE, d. MMMM' },
  monthYear: { en: 'LLLL yyyy', de: 'LLLL yyyy' },
  month: { en: 'LLL', de: 'LLL' },
};

function createWording(language: Language) {
  const t = i18n.getFixedT(language);
  const dateLocale = { en: enGB, de }[language];
  const tag = dateLocale.code;
  const decimals = memoize(
    (digits: number) =>
      new Intl.NumberFormat(tag, { minimumFractionDigits: digits, maximumFractionDigits: digits }),
  );
  const amounts = memoize((currency: string) => new Intl.NumberFormat(tag, { style: 'currency', currency }));
  return {
    language,
    dateLocale,
    t,
    say: (words: Message) => say(t, words),
    day: (day: Day, style: keyof typeof DAY_PATTERNS = 'long') =>
      format(dateOf(day), DAY_PATTERNS[style][language], { locale: dateLocale }),
    moment: (iso: string) =>
      format(new Date(iso), `${DAY_PATTERNS.short[language]}, HH:mm`, { locale: dateLocale }),
    number: (value: number, digits = 0) => decimals(digits).format(value),
    /** Takes a figure from 0 to 100. */
    percent: (percent: number, digits = 1) => `${decimals(digits).format(percent)}\u00a0%`,
    money: (cents: number, currency: string) => amounts(currency).format(cents / 100),
  };
}

/** Texts, dates and figures in one language, for screens, printouts and scripts alike. */
export type Wording = ReturnType<typeof createWording>;

export const wordingIn: (language: Language) => Wording = memoize(createWording);
