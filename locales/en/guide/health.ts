import type { GuidePage } from '../../guide-page';

export const healthPages = {
  recordHealth: {
    title: 'Record a vaccination or treatment',
    intro:
      'One entry can cover one bird, a selection or the whole flock. It then appears on the page of each bird.',
    steps: [
      'Open More, Health, and tap the plus. For a single bird you can also open its page and tap Health.',
      'Tap “Whole flock”, “Youngsters” or “Adults”. For any other selection tap the Birds field: filter by breed, sex or age and tap “Select all”, or tick single birds.',
      'Choose vaccination, treatment or observation, and check the date.',
      'Type the product and dose, or tap a product that you have used before. For a vaccination, add the batch number.',
      'Tap Save. Undo takes the entry back for all birds at once.',
    ],
    notes: [
      'To correct an entry for all its birds, open it under More, Health and tap Edit. A change on a bird’s page is for that bird alone.',
      'With an earlier date, the app offers to leave out birds that had not yet hatched or arrived.',
      'The printer button on Health makes the vaccination list for your vet to sign.',
    ],
  },
} satisfies Record<string, GuidePage>;
