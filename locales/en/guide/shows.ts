import type { GuidePage } from '../../guide-page';

export const showsPages = {
  planShow: {
    title: 'Plan a show and enter birds',
    intro: 'You type a show once for all its birds, even months ahead. It then appears in the calendar.',
    steps: [
      'Open More, Shows, and tap the plus. Type the name, date and place, and tap Save.',
      'Tap “Enter birds”, tick the birds that will go, and tap Done.',
      'When the pen numbers arrive, tap a bird to add its number.',
      'Tap “Vaccination list” to print the list of these birds for your vet.',
    ],
    notes: [
      'The class is suggested from sex and ring year. A bird of the season’s ring year counts as young, also in January.',
      'A new name or date applies to all results of the show. Deleting a show deletes its results too.',
    ],
  },
  recordShowResults: {
    title: 'Record show results',
    intro:
      'A result holds grade, points, award and the judge’s remarks. A bird’s best grade also appears in pedigrees.',
    steps: [
      'From the day of the show on, open it and tap “Record results”. The birds come up in pen order.',
      'Tap the grade, such as hv 96. Or type the grade or the points, and the other is filled in.',
      'Add the award and the judge’s remarks, then tap “Save and go to next bird”.',
      'For a bird that you had not entered, tap “Add result”, at the show or under Shows on the bird’s page.',
    ],
    notes: [
      'The German scale: v 97, hv 96, sg 93 to 95, g 91 or 92, b 90. The grades u, o.B. and n.a. have no points and stay out of the mean.',
      'For placings or another scale, turn “German scale” off and type any text. The app remembers your choice.',
      '“By bird” on Shows lists the birds of a show season, best first.',
    ],
  },
} satisfies Record<string, GuidePage>;
