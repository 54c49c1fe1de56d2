import type { GuidePage } from '../../guide-page';

export const movementsPages = {
  recordDeparture: {
    title: 'Record a sale or another departure',
    intro: 'Greying a bird stays one double tap. Why it left and who took it can follow at any time.',
    steps: [
      'Double-tap the bird in the Birds list, then tap “Add reason” in the message. Later, open the bird and tap “Add why it left”.',
      'Choose sold, given away, died or lost, and check the date.',
      'Choose the buyer or new keeper. Type a new name once, and it is in the list from then on.',
      'For a sale, type the price. It is booked as income under Finances.',
    ],
    notes: [
      'You can change the price at the bird or under Finances. Both always show the same amount.',
      'If a sold bird comes back or is deleted, its sale stays in your finances.',
      'More, Buyers and sellers holds addresses and shows who has which bird. Its printer button makes the flock register.',
    ],
  },
  recordArrival: {
    title: 'Record a bird from another loft',
    intro:
      'A home-bred bird arrives by hatching. For a bought one, the flock register needs the day and the seller.',
    steps: [
      'Add the bird as usual, open it and tap Details.',
      'Tap “Came from another loft”, then choose the date and the seller.',
      'Type the price, if you paid one. It is booked as an expense under Finances.',
    ],
    notes: [
      'Tap the arrival under Details to change or delete it. Deleting it also removes the booked price.',
    ],
  },
} satisfies Record<string, GuidePage>;
