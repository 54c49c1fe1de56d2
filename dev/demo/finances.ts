import type { BuiltInCategory } from '@/lib/finances/categories';
import type { Bird, FieldsOf } from '@/lib/records';

import { listFlockOn } from './flock';
import type { World } from './world';

interface RecurringExpense {
  category: BuiltInCategory;
  monthDays: string[];
  baseCents: number;
  centsPerBird: number;
  note: [en: string, de: string];
}

const RECURRING_EXPENSES: RecurringExpense[] = [
  {
    category: 'feed',
    monthDays: ['01-29', '03-06', '04-24', '05-27', '07-09', '08-21', '10-02', '12-04'],
    baseCents: 500,
    centsPerBird: 110,
    note: ['Grain mix', 'Körnermischung'],
  },
  {
    category: 'supplements',
    monthDays: ['02-12', '06-18', '09-10'],
    baseCents: 900,
    centsPerBird: 20,
    note: ['Grit and minerals', 'Grit und Mineralien'],
  },
  { category: 'rings', monthDays: ['01-30'], baseCents: 400, centsPerBird: 90, note: ['', ''] },
  {
    category: 'vet',
    monthDays: ['09-12'],
    baseCents: 2500,
    centsPerBird: 45,
    note: ['PMV vaccination', 'Paramyxo-Impfung'],
  },
  { category: 'clubDues', monthDays: ['02-01'], baseCents: 4500, centsPerBird: 0, note: ['', ''] },
  {
    category: 'equipment',
    monthDays: ['02-07'],
    baseCents: 1500,
    centsPerBird: 60,
    note: ['Nest bowls', 'Nistschalen'],
  },
];

export const addFinanceEntry = (
  { add }: World,
  fields: Omit<FieldsOf<'financeEntry'>, 'currency'> & { category: BuiltInCategory },
) => add('financeEntry', fields.date, { ...fields, currency: 'EUR' });

export function addDemoExpenses(world: World, birds: readonly Bird[], years: readonly number[]) {
  const { random, today, typed } = world;
  for (const { category, monthDays, baseCents, centsPerBird, note } of RECURRING_EXPENSES) {
    const dates = years.flatMap((year) => monthDays.map((monthDay) => `${year}-${monthDay}`));
    for (const date of dates.filter((candidate) => candidate <= today)) {
      const variableCents = listFlockOn(birds, date).length * centsPerBird * random.real(0.9, 1.1);
      const amountCents = baseCents + Math.round(variableCents / 10) * 10;
      addFinanceEntry(world, { date, type: 'expense', category, amountCents, note: typed(...note) });
    }
  }
}
