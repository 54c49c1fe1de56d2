import type { GuidePage } from '../../guide-page';

export const settingsPages = {
  access: {
    title: 'Get or restore Full Access',
    intro:
      'Adding and changing records needs Full Access. Viewing, printing, export and sync are always free.',
    steps: [
      'Open More, then Settings, and scroll to “Full Access”.',
      'Choose the monthly or the yearly plan. Both have the same features.',
      'On a new phone, tap “Restore purchases”. If you bought the app before subscriptions, tap “Restore previous purchase”.',
    ],
    notes: [
      'New subscribers can try it free for 14 days. You cancel in your store account.',
      'Without a connection, Full Access lasts for three days past its end date.',
    ],
  },
  display: {
    title: 'Language, appearance and text size',
    intro: 'The app speaks German and English, and has a light and a dark look.',
    steps: [
      'Open More, then Settings.',
      'Choose the language and the appearance. Dates and printouts follow at once.',
    ],
    notes: ['For larger text, raise the text size in your phone’s own settings.'],
  },
} satisfies Record<string, GuidePage>;
