import { compact, partition } from 'es-toolkit';

import type { Loft } from '@/lib/loft/loft';
import { lookup } from '@/lib/loft/lookup';
import type { Brood } from '@/lib/records';
import { monthOf, plusDays, plusMonths, type Day } from '@/lib/time/day';

import { inBoxOrder } from './labels';
import {
  boxOfBrood,
  DAYS_OVERDUE,
  DAYS_TO_CANDLE,
  eggsInNest,
  hatchDayOf,
  livingChicks,
  ringingDayOf,
  unringedChicks,
  weaningDayOf,
} from './nest';

export interface Task {
  kind: 'candle' | 'hatch' | 'ring' | 'wean';
  brood: Brood;
  /** Eggs or chicks. */
  count: number;
  due: Day;
  /** The last day on which it is listed. */
  until: Day;
}

const findBroodsByHatchMonth = lookup('brood', (brood) => [monthOf(hatchDayOf(brood))]);

/** All that is still to be done for a brood, now or later. */
function listBroodTasks(loft: Loft, brood: Brood): Task[] {
  const task = (kind: Task['kind'], count: number, dueDay: () => Day, until?: Day) => {
    if (count <= 0) return undefined;
    const due = dueDay();
    return { kind, brood, count, due, until: until ?? plusDays(due, DAYS_OVERDUE) };
  };
  const { layDate, expectedHatch, hatched, candled, weanedOn } = brood;
  const eggs = eggsInNest(brood);
  if (weanedOn) return [];
  return compact([
    !candled &&
      !hatched &&
      task('candle', eggs, () => plusDays(layDate, DAYS_TO_CANDLE), plusDays(expectedHatch, -1)),
    // The second chick follows a day after the first.
    task('hatch', eggs, () => (hatched ? plusDays(hatchDayOf(brood), 1) : expectedHatch)),
    task('ring', unringedChicks(loft, brood), () => ringingDayOf(loft, brood)),
    task('wean', livingChicks(loft, brood), () => weaningDayOf(brood)),
  ]);
}

/** The tasks that have not lapsed by today, in nest-box order. */
export function openTasks(loft: Loft, today: Day): Task[] {
  const tasks = [-2, -1, 0, 1]
    .flatMap((months) => findBroodsByHatchMonth(loft, monthOf(plusMonths(today, months))))
    .flatMap((brood) => listBroodTasks(loft, brood))
    .filter(({ until }) => until >= today);
  return inBoxOrder(tasks, ({ brood }) => boxOfBrood(loft, brood));
}

/** The round of one day, overdue work first. */
export const dueOn = (tasks: readonly Task[], day: Day): Task[] =>
  partition(
    tasks.filter(({ due, until }) => due <= day && day <= until),
    ({ due }) => due < day,
  ).flat();
