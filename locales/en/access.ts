export const access = {
  title: 'Full Access',
  pitch: 'Adding and changing records needs Full Access.',
  lapsed: 'Your Full Access has ended. All your records are still here.',
  benefits: [
    'Any number of birds, pairs and broods',
    'Photos, health, shows, finances and imports',
    'Viewing, printing and export always stay free',
  ],
  plans: 'Plans',
  plan: { month: 'Monthly', year: 'Yearly' },
  price: { month: '{{price}} a month', year: '{{price}} a year' },
  trial: '{{days}} days free',
  startTrial: 'Start {{days}}-day free trial',
  subscribe: 'Subscribe',
  switchPlan: 'Switch to this plan',
  trialTerms:
    'Free for {{days}} days, then {{price}}. Renews automatically unless you cancel in your store account at least 24 hours before the period ends. Both plans have the same features.',
  terms:
    '{{price}}. Renews automatically unless you cancel in your store account at least 24 hours before the period ends. Both plans have the same features. The free trial is for new subscribers only.',
  restore: 'Restore purchases',
  restoreLegacy: 'Restore previous purchase',
  restored: 'Full Access is restored',
  notFound: {
    restore: 'This store account has no running subscription.',
    restoreLegacy: 'This store account has no purchase from before subscriptions.',
  },
  status: {
    none: 'No Full Access',
    trial: 'Free trial',
    active: 'Subscription active',
    expired: 'Subscription ended',
    legacy: 'Previous purchase',
  },
  detail: {
    none: 'You can view, print and export.',
    trial: 'Runs until {{date}}',
    active: 'Paid until {{date}}',
    expired: 'Ended on {{date}}. You can view, print and export.',
    legacy: 'Full Access for good, with no subscription.',
  },
  errors: {
    plans: 'The plans could not be loaded. Check your connection.',
    purchase: 'The store could not complete the purchase. Please try again.',
    restore: 'The store could not be reached. Check your connection and try again.',
  },
};

export const legal = {
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'On your phone',
        text: 'Pedigeon keeps your records and photos on your phone. It has no advertising and no tracking. Files and printouts leave the app only when you share them.',
      },
      {
        heading: 'Cloud sync',
        text: 'Sync is off until you turn it on. Then your records, including your own details and those of buyers and sellers, are stored with Google Firebase under a random id. In the app, only phones with your sync code can read them. Photos are not uploaded. “Delete cloud data” in Settings removes the records and the account.',
      },
      {
        heading: 'Purchases',
        text: 'Your app store handles payment; we never see your payment details. To confirm a purchase, the app sends its receipt to our server at Google Firebase under a random id, also with sync off. The server keeps the status and its dates, but not the receipt. Like any server, it sees your IP address.',
      },
      {
        heading: 'Permissions',
        text: 'The camera and the photo library are used only for the photos that you add. The calendar is used only for the entries of your loft. Reminders are made on the phone. You can withdraw each permission in the system settings.',
      },
      {
        heading: 'Your rights',
        text: 'You can export all records in Settings at any time, and remove them from the phone by deleting the app. For access, correction, erasure or a complaint, write to the publisher named on the app’s store page.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'What is free',
        text: 'Viewing, calculators, printing, export, the calendar link and sync are free at all times. Adding, changing, deleting and importing records needs Full Access.',
      },
      {
        heading: 'Subscription',
        text: 'Full Access is a monthly or yearly subscription, charged to your store account at the price shown. It renews automatically unless you cancel there at least 24 hours before the period ends. A free trial turns into a paid subscription in the same way. Refunds follow the rules of your store.',
      },
      {
        heading: 'Earlier purchases',
        text: 'If you bought the app before subscriptions, “Restore previous purchase” gives you Full Access for good.',
      },
      {
        heading: 'Your records',
        text: 'Your records belong to you and stay readable when Full Access ends. Make a backup from time to time, and keep it away from the phone.',
      },
      {
        heading: 'No professional advice',
        text: 'Dates, colour forecasts and lists are aids for your own judgement. They replace neither a vet nor the rules of your club or authority. Your statutory rights are unaffected.',
      },
    ],
  },
};
