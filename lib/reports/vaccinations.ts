import { difference, groupBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { flockOf } from '@/lib/birds/flock';
import { findBirds } from '@/lib/birds/roster';
import type { Loft } from '@/lib/loft/loft';
import { healthOfBird } from '@/lib/loft/relations';
import type { Bird, HealthEntry } from '@/lib/records';
import { listShowResults, type ShowInfo } from '@/lib/shows/shows';
import { defineSetting } from '@/lib/storage/device-store';
import { compareText } from '@/lib/text/compare';
import { plusDays, type Day } from '@/lib/time/day';

/** In days. Organisers accept vaccinations of different ages. */
export const VACCINATION_WINDOWS = [90, 180, 365];

/** `null` lists vaccinations of any age. */
export const vaccinationWindowSetting = defineSetting(
  'vaccinationWindow',
  z.int().positive().nullable(),
  365,
);

/** The birds that received one vaccine batch on one day. */
export interface Vaccination extends Pick<HealthEntry, 'date' | 'product' | 'batch'> {
  birds: Bird[];
}

interface VaccinationFilter {
  /** Selects the birds entered for it, if any, and replaces today as the end of the window. */
  show?: ShowInfo;
  product?: string;
  markedOnly?: boolean;
  windowDays?: number;
}

const getProductKey = (product: string) => product.toUpperCase();

const listBirdVaccinations = (loft: Loft, bird: Bird) =>
  healthOfBird(loft, bird.id).filter(({ kind }) => kind === 'vaccination');

/** The named vaccines that birds of the current flock have received, alphabetically. */
export function listVaccines(loft: Loft): string[] {
  const products = flockOf(loft).flatMap((bird) =>
    listBirdVaccinations(loft, bird).map(({ product }) => product),
  );
  return uniqBy(products.filter(Boolean), getProductKey).sort(compareText);
}

/**
 * Groups each bird's latest vaccination with each vaccine, newest first. `omittedBirds` match the
 * filter but have no vaccination in the window.
 */
export function selectVaccinations(loft: Loft, today: Day, filter: VaccinationFilter) {
  const { show, product, markedOnly, windowDays } = filter;
  const lastDay = show?.date ?? today;
  const firstDay = windowDays ? plusDays(lastDay, -windowDays) : '';
  const enteredIds = new Set(show && listShowResults(loft, show).map(({ birdId }) => birdId));
  const isEntered = (bird: Bird) =>
    enteredIds.has(bird.id) && (!bird.greyed || (bird.greyedAt ?? '') >= lastDay);
  const candidates = findBirds(
    loft,
    (bird) => (enteredIds.size > 0 ? isEntered(bird) : !bird.greyed) && (!markedOnly || bird.marked),
  );

  const rows = candidates.flatMap((bird) => {
    const entries = listBirdVaccinations(loft, bird)
      .filter(({ date }) => date >= firstDay && date <= lastDay)
      .filter((entry) => !product || getProductKey(entry.product) === getProductKey(product))
      .sort((a, b) => compareText(b.date, a.date));
    return uniqBy(entries, (entry) => getProductKey(entry.product)).map((entry) => ({ bird, entry }));
  });
  const groups = groupBy(rows, ({ entry }) =>
    [entry.date, getProductKey(entry.product), entry.batch].join('\n'),
  );
  const vaccinations = Object.values(groups)
    .map((members): Vaccination => {
      const { entry } = members[0]!;
      return {
        date: entry.date,
        product: entry.product,
        batch: entry.batch,
        birds: members.map(({ bird }) => bird),
      };
    })
    .sort((a, b) => compareText(b.date, a.date) || compareText(a.product, b.product));

  const omittedBirds = difference(
    candidates,
    rows.map(({ bird }) => bird),
  );
  return { vaccinations, omittedBirds };
}
