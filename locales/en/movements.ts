export const movements = {
  title: 'Buyers and sellers',
  arrival: 'Arrival',
  departure: 'Departure',
  arrivalOf: 'Arrival of {{ring}}',
  departureOf: 'Departure of {{ring}}',
  addArrival: 'Came from another loft',
  addDeparture: 'Add why it left',
  from: 'From {{name}}',
  to: 'To {{name}}',
  saleHint: 'A price is booked as income under Finances.',
  purchaseHint: 'A price is booked as an expense under Finances.',
  incomeBooked: 'Saved, with {{amount}} booked as income',
  expenseBooked: 'Saved, with {{amount}} booked as an expense',
  reasons: { sold: 'Sold', givenAway: 'Given away', died: 'Died', lost: 'Lost' },
  fields: { reason: 'Reason', buyer: 'Buyer', recipient: 'New keeper', seller: 'Seller', price: 'Price' },
  removePrice: {
    title: 'Remove the booked price?',
    body: 'The price booked for this bird will be taken out of your finances.',
    agree: 'Remove price',
  },
  deleteArrival: {
    title: 'Delete the arrival of {{ring}}?',
    body: 'The bird stays, and counts as home-bred.',
  },
  errors: {
    beforeHatch: 'The bird had not yet hatched on this day.',
    beforeArrival: 'The bird had not yet arrived on this day.',
    afterDeparture: 'The bird had already left on this day.',
    priceNeedsDate: 'A price needs a date to be booked on.',
  },
};

export const contacts = {
  add: 'Add buyer or seller',
  new: 'New buyer or seller',
  edit: 'Edit buyer or seller',
  addAddress: 'Add address for the flock register',
  count_one: '{{count}} contact',
  count_other: '{{count}} contacts',
  received_one: '{{count}} bird from you',
  received_other: '{{count}} birds from you',
  supplied_one: '{{count}} bird to you',
  supplied_other: '{{count}} birds to you',
  noBirds: 'No bird has gone to or come from this contact yet.',
  fields: { name: 'Name', address: 'Address', phone: 'Phone' },
  empty: {
    title: 'No buyers or sellers yet',
    text: 'Type each one once, then pick them whenever a bird leaves or arrives. Their addresses appear in the flock register.',
  },
  delete: {
    title: 'Delete {{name}}?',
    birds_one:
      '{{count}} bird names this contact. It stays on record with its price, but the flock register loses the name.',
    birds_other:
      '{{count}} birds name this contact. They stay on record with their prices, but the flock register loses the name.',
  },
  errors: { duplicate: 'This name is already recorded with the same address.' },
};
