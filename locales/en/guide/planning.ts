import type { GuidePage } from '../../guide-page';

export const planningPages = {
  readPedigree: {
    title: 'Read a pedigree and its inbreeding',
    intro:
      'Every bird shows four generations of ancestors, and its inbreeding over all the generations that you have recorded.',
    steps: [
      'Open a bird. Under “Pedigree” each father stands above the mother. Swipe sideways for the earlier generations.',
      'Tap an ancestor to open it. Tap “Unknown” to enter a missing parent.',
      'Look for boxes marked “Repeat”. The same letter means the same bird.',
      'Read the inbreeding at the top together with the line below it, such as “3 generations known”.',
    ],
    notes: [
      'The young of full siblings, or of father and daughter, have 25 %. Half-siblings give 12.5 %, and first cousins 6.3 %. Earlier common ancestors add to that.',
      'A generation is known when none of its birds is missing. Missing ancestors count as unrelated, so 0 % with one known generation tells you little.',
      'A deleted parent shows as “Unknown (deleted)”. Its young still count as siblings.',
    ],
  },
  findMate: {
    title: 'Find a mate or breed for a colour',
    intro: 'Compare all possible mates of one bird, or search the flock for pairings that can give a colour.',
    steps: [
      'Open a cock or a hen and tap “Find a mate”.',
      'Rank the mates by “Least related”, “Best grade” or “Colour”. The small wings are the likeliest colours of the young.',
      'Tap “Pair”. The pair starts today, in the cock’s last nest box or the next free one.',
      'To start from a colour, open Pairs, tap “Find a mate” and then “Choose a colour”.',
    ],
    notes: [
      'The list holds the adults in the flock. Switch off “Same breed” to see other breeds too.',
      'Pedigeon asks first if a pairing is harmful or if a bird already has a mate.',
    ],
  },
  planSeason: {
    title: 'Plan the pairs of a season',
    intro:
      'Pedigeon proposes as many pairs as possible, with the lowest total inbreeding and no harmful pairing.',
    steps: [
      'Open Pairs and tap “Plan the season”. The plan starts with your marked adults.',
      'Tap the number of cocks or hens to choose other birds. The numbers need not match.',
      'Set the pairing date under “Plan settings”, at the top right.',
      'Tap “Pin” to keep a pair, or “Forbid” to rule it out. The other pairs are worked out again. Tap a nest box to change it.',
      'Tap the button at the bottom to create all pairs. One “Undo” takes all of them back.',
    ],
    notes: [
      'Your choices stay on this phone for half a year, so you can come back to the plan. “Start again” in the plan settings clears them.',
      'A cock keeps his last nest box where he can. Missing boxes are added unless you switch that off.',
      'Harmful pairings can only be found for birds whose colour or genes are recorded.',
    ],
  },
} satisfies Record<string, GuidePage>;
