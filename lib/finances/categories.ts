import type { Loft } from '@/lib/loft/loft';
import { lookup } from '@/lib/loft/lookup';
import type { FinanceType } from '@/lib/records';
import type { Wording } from '@/lib/text/wording';

export const BUILT_IN_CATEGORIES = {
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

/** Translates a built-in id, and returns a user-defined `category` unchanged. */
export const formatCategory = (category: string, { t }: Wording): string =>
  isBuiltIn(category) ? t(`finances.categories.${category}`) : category;

const createCustomCategoryLookup = (type: FinanceType) =>
  lookup('financeEntry', (entry) =>
    entry.type === type && !isBuiltIn(entry.category) ? [entry.category] : [],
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
