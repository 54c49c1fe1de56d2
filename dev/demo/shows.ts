import { sortBirds } from '@/lib/birds/roster';
import type { Bird, Show } from '@/lib/records';
import { suggestClassName } from '@/lib/shows/classes';
import { findGradeByPoints } from '@/lib/shows/german-scale';
import { wordingIn } from '@/lib/text/wording';
import { clamp } from 'es-toolkit';

import { addFinanceEntry } from './finances';
import { listFlockOn } from './flock';
import type { World } from './world';

type Translations = [en: string, de: string];

const ANNUAL_SHOWS: { monthDay: string; name: Translations; place: Translations }[] = [
  { monthDay: '10-17', name: ['Club show', 'Vereinsschau'], place: ['Sampleton', 'Musterstadt'] },
  { monthDay: '11-07', name: ['District show', 'Kreisschau'], place: ['Market hall', 'Markthalle'] },
  {
    monthDay: '12-05',
    name: ['Breed club championship', 'Hauptsonderschau'],
    place: ['Exhibition centre', 'Messehalle'],
  },
];

const REMARKS: Translations[] = [
  [
    'Merits: type, stance and colour. Wishes: a fuller forehead.',
    'Vorzüge: Typ, Stand und Farbe. Wünsche: Stirn voller.',
  ],
  [
    'Merits: head profile and eye. Wishes: tighter feathering.',
    'Vorzüge: Kopfprofil und Auge. Wünsche: Gefieder straffer.',
  ],
  [
    'Merits: strong body, clean markings. Wishes: a finer eye cere.',
    'Vorzüge: kräftiger Körper, reine Zeichnung. Wünsche: Augenrand zarter.',
  ],
];

const POINTS_OF_MARKED_BIRDS = [93, 94, 94, 95, 95, 95, 95, 96, 96, 96, 97];
const POINTS_OF_OTHER_BIRDS = [91, 92, 93, 93, 93, 94, 94, 94, 95, 95, 96];
const MIN_AGE_DAYS = 120;
const MAX_ENTRY_COUNT = 24;
const ENTRY_FEE_CENTS = 450;
const PRIZE_CENTS = 800;

function createJudgement({ random, typed }: World, bird: Bird) {
  const points = random.pick(bird.marked ? POINTS_OF_MARKED_BIRDS : POINTS_OF_OTHER_BIRDS);
  const awards: Record<number, string> = { 97: typed('Ribbon', 'Band'), 96: 'E', 95: random.pick(['Z', '']) };
  const remarks = points < 97 && random.bool(0.4) ? { remarks: typed(...random.pick(REMARKS)) } : {};
  return { grade: findGradeByPoints(points), points, award: awards[points], ...remarks };
}

function addResults(world: World, birds: readonly Bird[], { id: showId, name: showName, date }: Show) {
  const { random, today, typed, add } = world;
  const candidates = listFlockOn(birds, date, MIN_AGE_DAYS).filter(({ sex }) => sex !== 'unknown');
  const entryCount = Math.min(
    candidates.length,
    clamp(Math.round(candidates.length / 5), 4, MAX_ENTRY_COUNT),
  );
  const firstPenNumber = random.integer(20, 600);
  const isPast = date <= today;
  const results = sortBirds(random.sample(candidates, entryCount)).map((bird, index) =>
    add('showResult', date, {
      birdId: bird.id,
      showId,
      showName,
      date,
      className: typed(
        suggestClassName(bird, date, wordingIn('en')),
        suggestClassName(bird, date, wordingIn('de')),
      ),
      ...(isPast && { penNumber: String(firstPenNumber + index), ...createJudgement(world, bird) }),
    }),
  );
  if (!isPast || entryCount === 0) return;

  const prizeCents = results.filter(({ award }) => award).length * PRIZE_CENTS;
  const entry = { date, note: showName };
  addFinanceEntry(world, {
    ...entry,
    type: 'expense',
    category: 'entryFees',
    amountCents: entryCount * ENTRY_FEE_CENTS,
  });
  if (prizeCents > 0)
    addFinanceEntry(world, { ...entry, type: 'income', category: 'prizeMoney', amountCents: prizeCents });
}

/** Adds every past show of `years`, and the first upcoming one. */
export function addDemoShows(world: World, birds: readonly Bird[], years: readonly number[]) {
  const { today, typed, add } = world;
  for (const year of [...years, Math.max(...years) + 1]) {
    for (const { monthDay, name, place } of ANNUAL_SHOWS) {
      const date = `${year}-${monthDay}`;
      addResults(world, birds, add('show', date, { name: typed(...name), date, place: typed(...place) }));
      if (date > today) return;
    }
  }
}
