import type { GuidePage } from '../../guide-page';

export const birdsPages = {
  add: {
    title: 'Add a bird',
    intro: 'A bird needs only its ring number and ring year. Everything else can follow later.',
    steps: [
      'Under Birds, tap the green plus.',
      'Type the ring as it reads, and check the ring year.',
      'Pick the breed and the colour variety. If one is missing, type its name and tap “Add”.',
      'Tap “Save”, or “Save and add next” to go on with the next ring of the run.',
    ],
    notes: [
      'A ring can be recorded once for each year. Spaces, dashes and letter case make no difference.',
      'A bird counts as a youngster for six months after hatching. Without a hatch date it is an adult, unless you choose otherwise under “Counts as”.',
      'Your own breeds and colours can be renamed, merged and deleted under More, “Own breeds and colours”.',
    ],
  },
  gestures: {
    title: 'Mark, grey out and sex with one hand',
    intro: 'Five gestures in the Birds list do the daily work. A tap anywhere else on a row opens the bird.',
    showsGestures: true,
    steps: [],
    notes: [
      'After each gesture a message offers Undo. Marking or greying a second time also takes it back.',
      'Every gesture is also a button on the bird’s page.',
      'A greyed bird leaves the flock count, but stays in pedigrees and offspring totals.',
      'Marked birds are listed under More, “Top birds”, by breed, age and sex.',
      'The sex of an adult is changed in its form.',
    ],
  },
  find: {
    title: 'Find a bird',
    intro: 'The list shows the newest ring year first.',
    steps: [
      'Type the last digits of the ring into the search field.',
      'Narrow the list by breed, sex or age.',
      'Turn “Greyed” off to see only the birds that are in the flock.',
    ],
    notes: [
      'A row that you change stays where it is until you filter again, so nothing moves under your finger.',
    ],
  },
  ancestors: {
    title: 'Enter the pedigree of a bought bird',
    intro: 'Parents that were never in your loft are recorded as ancestors. They do not count in your flock.',
    steps: [
      'Open the bird and tap the pencil.',
      'Tap “Father” or “Mother”, then “Add as ancestor only”.',
      'Enter the ring. In the same way, give this ancestor its own parents.',
      'Save the ancestor, then the bird.',
    ],
    notes: ['All such birds are listed under More, “Ancestors”.'],
  },
  correct: {
    title: 'Correct or delete a bird',
    intro: 'Delete only a bird that was entered by mistake. Grey out one that has left.',
    steps: [
      'Open the bird and tap the pencil.',
      'Change what is wrong and save, or tap “Delete” at the end of the form.',
    ],
    notes: [
      'Photos, health entries and show results are deleted with the bird. Its young, pairs and broods stay.',
      'A change that contradicts the pedigree is refused, such as a father who hatched after his son.',
    ],
  },
} satisfies Record<string, GuidePage>;
