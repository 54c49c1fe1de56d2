import type { GuidePage } from '../../guide-page';

export const geneticsPages = {
  predictColours: {
    title: 'See which colours will hatch',
    intro:
      'The calculator shows the colours of the young cocks and hens from any two parents. It is free at all times.',
    steps: [
      'Open More, then Genetics.',
      'Under “By colour”, choose the colour of the sire and of the dam.',
      'If a parent carries something that it does not show, tap “Hidden genes” and tick it.',
      'To set every gene yourself, choose “By gene” and tap a parent.',
      'To use two of your own birds with all that their relatives reveal, choose “My birds”.',
    ],
    notes: [
      'Percentages are chances per egg. A single nest can turn out quite differently.',
      'A red warning means that some of the young would die or suffer. Choose another mate.',
      'Pied markings, most bronzes and the depth of a colour cannot be predicted. Red, yellow and white each have several causes, so the app asks which one you mean.',
    ],
  },
  birdGenes: {
    title: 'Find out what a bird carries',
    intro:
      'Pedigeon works out a bird’s hidden genes from its colour, its ancestors and its young, and says why.',
    steps: [
      'Open the bird and choose “Genes”.',
      'Read each hidden gene with its reason. It is sure, assumed, or has a percentage.',
      'If you know more, such as from the seller, tap “Enter known genes”, then “Add a gene”.',
      'If the bird has a colour variety that you added yourself, tap “Enter the genes of this colour”. You can take them from another colour.',
    ],
    notes: [
      'Record the colour of every youngster, also of those that leave. Each one tells more about its parents.',
      '“Sure” holds as long as the recorded colours and parents are right.',
      'Where a youngster’s colour settles its sex, its page offers to record that sex.',
      'If the recorded parents cannot give a colour, the bird’s page says so. The record stays as you entered it.',
    ],
  },
} satisfies Record<string, GuidePage>;
