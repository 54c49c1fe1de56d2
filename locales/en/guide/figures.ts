import type { GuidePage } from '../../guide-page';

export const figuresPages = {
  comparePairs: {
    title: 'Decide which pairs to keep',
    intro:
      'Season figures ranks your pairs by what they bred and reared, and by how their young did at shows.',
    steps: [
      'Open More, then “Season figures”, and choose a season or “All seasons”.',
      'Compare pairs, cocks, hens or breeds. A cock’s or hen’s figures cover all its mates.',
      'Choose what to rank by, such as young weaned, fertility or grades v and hv.',
      'Tap a card to open the pair or bird.',
      '“Across seasons” shows the whole loft, year beside year.',
    ],
    notes: [
      'A red label warns of a rate that is at least 20 percentage points below that of your loft, with at least three eggs or chicks lost.',
      'In a tie, grades v and hv decide, then marked young, then the number of young, then fertility.',
    ],
  },
  readFigures: {
    title: 'Understand the season figures',
    intro:
      'The rates come from the eggs and chicks that you record for each brood. A dash means that there is nothing to count yet.',
    steps: [
      'Fertility is the share of fertile eggs among the fertile and the clear ones. An egg is fertile if it hatched, died in the shell or was candled fertile.',
      'Hatch rate is the share of fertile eggs that hatched.',
      'Rearing rate is the share of hatched chicks that were weaned.',
      'Mean points cover all results of the offspring on the German scale, without those with 0 points.',
    ],
    notes: [
      'Eggs that are still being sat on count in no rate. Chicks in the nest count as hatched, but not yet for the rearing rate.',
      'If you record no weaning, living chicks count as weaned from the age of 40 days.',
      'Birds that have left the flock still count. A fostered brood counts for its true parents.',
      'Young without a brood, such as imported ones, count as ringed offspring of their parents’ pair, but in no rate.',
    ],
  },
} satisfies Record<string, GuidePage>;
