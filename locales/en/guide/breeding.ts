import type { GuidePage } from '../../guide-page';

export const breedingPages = {
  pair: {
    title: 'Pair two birds',
    intro: 'A pair is an adult cock and an adult hen from your flock, usually with a nest box.',
    steps: [
      'Under Pairs, tap the green plus.',
      'Pick the cock and the hen. The form shows how they are related and what colours to expect.',
      'Pick a nest box, or type a new code, and save.',
    ],
    notes: [
      'If a bird or the box is in another active pair, the app offers to end that pair.',
      'To separate a pair, open it and tap “End pair”. Its broods and offspring stay.',
      '“Nest boxes”, at the top of Pairs, shows which boxes are free.',
    ],
  },
  brood: {
    title: 'Log a brood and ring the young',
    intro: 'Record the first egg, and the app works out the other dates.',
    steps: [
      'Under Broods, tap the green plus, and pick the pair and the lay date.',
      'When the chicks are out, open the brood and record them as hatched.',
      'On ringing day, tap “Add young”. The parents, the hatch date and the next ring are filled in.',
    ],
    notes: [
      'The expected hatch is 18 days after the lay date, until you change it.',
      'Enter the year’s rings once under Broods, “Ring stock”. Then the next free ring is always offered.',
    ],
  },
  today: {
    title: 'The daily round',
    intro:
      '“Today in the loft”, at the top of Broods, lists what is due: overdue work first, then box by box.',
    steps: [
      'Walk the boxes in the order of the list.',
      'Tap the green button beside a task, and confirm what you found.',
    ],
    notes: [
      'Eggs are candled 7 days after laying. Chicks are ringed 7 days after hatching, or on the day chosen in Settings, and weaned after 25.',
      'A task that is more than 14 days overdue leaves the list. You can still record it on the brood.',
    ],
  },
  losses: {
    title: 'Lost eggs and foster pairs',
    intro: 'Recording what became of each egg makes the season figures right.',
    steps: [
      'Open the brood and tap an egg or a chick.',
      'Choose what happened: clear, broken, dead in the shell or died.',
      'If another pair rears the brood, tap “Move to a foster pair”.',
    ],
    notes: [
      'With fosters, the daily round names their box. The pedigree and the offspring totals keep the true parents.',
      'Tap a loss again to take it back.',
    ],
  },
} satisfies Record<string, GuidePage>;
