import { once } from 'es-toolkit';

import type { Loft } from '@/lib/loft/loft';
import { lookup } from '@/lib/loft/lookup';
import type { FinanceType } from '@/lib/records';
import { searchKey } from '@/lib/text/compare';
import { wordingIn, type Wording } from '@/lib/text/wording';
import { LANGUAGES } from '@/locales';

const BUILT_IN_CATEGORIES = {
  income: ['birdSales', 'prizeMoney', 'other'],
  expense: [
    'feed',
    'supplements',
    'rings',
    'vet',
    'entryFees',
    'catalogue',
    'travel',
    'clubDues',
    'birdPurchases',
    'equipment',
    'other',
  ],
} as const;
export type BuiltInCategory = (typeof BUILT_IN_CATEGORIES)[FinanceType][number];

const BUILT_IN_IDS = new Set<string>([...BUILT_IN_CATEGORIES.income, ...BUILT_IN_CATEGORIES.expense]);

const isBuiltIn = (category: string): category is BuiltInCategory => BUILT_IN_IDS.has(category);

const getIdsByLabel = once(
  () =>
    new Map(
      LANGUAGES.flatMap((language) =>
        [...BUILT_IN_IDS].map((id) => [searchKey(formatCategory(id, wordingIn(language))), id]),
      ),
    ),
);

/** Maps the label of a built-in category in either language, such as `Futter`, to its id. */
export const normaliseCategory = (category: string): string =>
  isBuiltIn(category) ? category : (getIdsByLabel().get(searchKey(category)) ?? category);

/** Translates a built-in id, and returns a user-defined `category` unchanged. */
export const formatCategory = (category: string, { t }: Wording): string =>
  isBuiltIn(category) ? t(`finances.categories.${category}`) : category;

const createCustomCategoryLookup = (type: FinanceType) =>
  lookup('financeEntry', (entry) =>
    entry.type === type && !isBuiltIn(normaliseCategory(entry.category)) ? [entry.category] : [],
  );

const CUSTOM_CATEGORY_LOOKUPS = {
  income: createCustomCategoryLookup('income'),
  expense: createCustomCategoryLookup('expense'),
};

/** The built-in categories of `type`, then the user-defined ones in use. */
export const listCategories = (loft: Loft, type: FinanceType): string[] => [
  ...BUILT_IN_CATEGORIES[type],
  ...CUSTOM_CATEGORY_LOOKUPS[type].keys(loft).sort(),
];
