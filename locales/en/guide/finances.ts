import type { GuidePage } from '../../guide-page';

export const financesPages = {
  trackFinances: {
    title: 'Keep track of income and expenses',
    intro: 'Finances shows the income, expenses and balance of each season, which is a calendar year.',
    steps: [
      'Open More, Finances, and tap the plus.',
      'Choose Expense or Income, then a category. To add your own, type its name in the category list.',
      'Type the amount with a comma or a point, check the date and tap Save. For a pile of receipts, tap “Save and add next”.',
      'Tap a year to see its totals, and its chart by month or by category. Tap an entry to change or delete it.',
    ],
    notes: [
      'The price of a bird that you sell or buy is booked for you when you record its departure or arrival.',
      'Currencies are never added together or converted. If a season has several, you switch between them above the totals.',
    ],
  },
} satisfies Record<string, GuidePage>;
