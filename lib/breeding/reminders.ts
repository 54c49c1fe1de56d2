import { setHours } from 'date-fns/setHours';
import { range, sumBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import type { Loft } from '@/lib/loft/loft';
import { defineSetting } from '@/lib/storage/device-store';
import type { Wording } from '@/lib/text/wording';
import { dateOf, dayOf, plusDays } from '@/lib/time/day';

import { placeOf } from './labels';
import { dueOn, openTasks, type Task } from './tasks';

export interface Reminder {
  at: Date;
  title: string;
  body: string;
}

/** Local notifications. */
export interface Reminders {
  /** Asks the user if that has not been decided. */
  requestPermission(): Promise<boolean>;
  isPermitted(): Promise<boolean>;
  replaceAll(reminders: readonly Reminder[]): Promise<void>;
}

export const reminderSetting = defineSetting(
  'reminder',
  z.object({ on: z.boolean(), hour: z.int().min(0).max(23) }),
  {
    on: false,
    hour: 8,
  },
);

/** One a day: enough for a whole brood, and within the 64 that iOS keeps pending. */
const DAYS_AHEAD = 60;
const PLACES_NAMED = 4;
const MOST_URGENT_FIRST = ['ring', 'hatch', 'candle', 'wean'] as const;

export function planReminders(loft: Loft, now: Date, hour: number, wording: Wording): Reminder[] {
  const { t } = wording;
  const tasks = openTasks(loft, dayOf(now));

  function lineFor(kind: Task['kind'], due: Task[]): string[] {
    const alike = due.filter((task) => task.kind === kind);
    const places = uniq(alike.map(({ brood }) => placeOf(loft, brood, wording)));
    const named = [...places.slice(0, PLACES_NAMED), ...(places.length > PLACES_NAMED ? ['…'] : [])].join(
      ', ',
    );
    return alike.length
      ? [`${t(`tasks.${kind}.title`, { count: sumBy(alike, ({ count }) => count) })}: ${named}`]
      : [];
  }

  return range(DAYS_AHEAD)
    .map((days) => plusDays(dayOf(now), days))
    .map((day) => ({ at: setHours(dateOf(day), hour), due: dueOn(tasks, day) }))
    .filter(({ at, due }) => at > now && due.length)
    .map(({ at, due }) => ({
      at,
      title: t('tasks.title'),
      body: MOST_URGENT_FIRST.flatMap((kind) => lineFor(kind, due)).join('\n'),
    }));
}
