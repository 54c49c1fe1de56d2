import type { GuidePage } from '../../guide-page';

export const reportsPages = {
  print: {
    title: 'Print a list or share it as a PDF',
    intro:
      'Print your flock, your top birds, a season’s offspring or your show results. Printing is always free.',
    steps: [
      'Open More, Print.',
      'The first time, fill in the breeder’s details and choose the paper size. Your details then head every page.',
      'Tap a report. The buttons above the preview narrow it down, for example to one breed or year.',
      'Check the preview. Spread two fingers to enlarge it.',
      'Tap Print to choose a printer, or Share PDF to send or save the file.',
    ],
    notes: [
      'Marked birds have a star, so they also stand out in black and white.',
      'The flock list includes your notes. Turn Notes off before you hand it to someone else.',
      'The printer at the top of Top birds, Shows and a bird’s page opens the same preview.',
    ],
  },
  printPedigree: {
    title: 'Print a pedigree for a buyer',
    intro:
      'One landscape page shows the bird with its photo, its inbreeding and four generations, with their colours and best grades.',
    steps: [
      'Open the bird and tap the printer at the top.',
      'Print the page and sign it, or share it as a PDF.',
    ],
    notes: [
      'The newest photo on this phone is used. Your notes are never printed on a pedigree.',
      'An ancestor’s breed is named only where it differs from that of the bird.',
      'An ancestor that appears several times has the same letter in each of its boxes.',
      'Very long names are shortened to fit their box. Rings are always complete.',
    ],
  },
  vaccinationList: {
    title: 'Have a vaccination list signed',
    intro: 'Many shows admit only birds whose vaccination a vet has confirmed.',
    steps: [
      'Record the vaccination with its vaccine and batch number under More, Health.',
      'Open More, Print, Vaccination list.',
      'Choose the show. If you have entered birds for it, only these are listed.',
      'Choose the period that the organiser accepts, and the vaccine if you use several.',
      'Print the list and have your vet stamp and sign it.',
    ],
    notes: [
      'The list has each bird’s latest vaccination with each vaccine. A message above the preview says if birds are missing.',
      'With a show chosen, the list says how many days before it the birds were vaccinated. Compare this with the show’s rules.',
    ],
  },
  flockRegister: {
    title: 'Print the flock register',
    intro:
      'The register lists a year’s arrivals and departures, with the previous or next keeper and the size of your flock.',
    steps: ['Open More, Print, Flock register.', 'Choose the year and print it.'],
    notes: [
      'A home-bred bird arrives on its hatch date. For a bird from another loft, record its arrival and the seller on its page.',
      'A bird departs on the day you grey it out. Add the reason and the buyer on its page, where you can also correct the day.',
      'Birds entered only as ancestors never appear.',
    ],
  },
} satisfies Record<string, GuidePage>;
