import { setHours } from 'date-fns/setHours';
import { memoize, range, sumBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import type { Loft } from '@/lib/loft/loft';
import type { Brood } from '@/lib/records';
import { defineSetting } from '@/lib/storage/device-store';
import type { Wording } from '@/lib/text/wording';
import { dateOf, dayOf, plusDays, type Day } from '@/lib/time/day';
import { inSlices } from '@/lib/time/slices';

import { placeOf } from './labels';
import { ringingDayOf } from './nest';
import { dueOn, openTasks, type Task } from './tasks';

export interface Reminder {
  /** One per day. Scheduling an id again replaces its pending notification. */
  id: string;
  triggerAt: Date;
  title: string;
  body: string;
}

/** Local notifications. */
export interface Reminders {
  /**
   * Shows the system prompt if the permission is undecided. Resolves to whether it is granted.
   * `channelName` labels the reminders in Android's notification settings.
   */
  requestPermission(channelName: string): Promise<boolean>;
  isPermitted(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  replaceAll(reminders: readonly Reminder[], channelName: string): Promise<void>;
  /** Calls `listener` when the user taps a reminder, also one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: () => void): () => void;
}

export const reminderSetting = defineSetting(
  'reminder',
  z.object({ isEnabled: z.boolean(), hour: z.int().min(0).max(23) }),
  { isEnabled: false, hour: 8 },
);

/** One reminder a day: enough for a whole brood, and within the 64 notifications that iOS keeps pending. */
const PLANNED_DAY_COUNT = 60;
const MAX_NAMED_NESTS = 4;
const KINDS_BY_URGENCY = ['ring', 'hatch', 'candle', 'wean'] as const;

/** The reminders after `now`: one at `hour` o'clock local time on each day that has due tasks. */
export async function planReminders(
  loft: Loft,
  now: Date,
  hour: number,
  wording: Wording,
): Promise<Reminder[]> {
  const { t } = wording;
  const today = dayOf(now);
  const tasks = openTasks(loft, today);
  const getNestName = memoize((brood: Brood) => placeOf(loft, brood, wording));

  function formatLine(title: string, broods: Brood[]): string {
    const nestNames = uniq(broods.map((brood) => getNestName(brood)));
    const ellipsis = nestNames.length > MAX_NAMED_NESTS ? ' …' : '';
    return `${title}: ${nestNames.slice(0, MAX_NAMED_NESTS).join(', ')}${ellipsis}`;
  }

  function formatTaskLines(dueTasks: Task[]): string[] {
    return KINDS_BY_URGENCY.flatMap((kind) => {
      const tasksOfKind = dueTasks.filter((task) => task.kind === kind);
      if (tasksOfKind.length === 0) return [];
      const title = t(`tasks.${kind}.title`, { count: sumBy(tasksOfKind, ({ count }) => count) });
      return formatLine(
        title,
        tasksOfKind.map(({ brood }) => brood),
      );
    });
  }

  // A breeder who has not recorded a hatch needs the ringing reminder most.
  const unrecordedHatches = tasks
    .filter(({ kind, brood }) => kind === 'hatch' && brood.hatched === 0)
    .map(({ brood }) => ({ brood, ringingDay: ringingDayOf(loft, brood) }));

  function formatRingingCheck(day: Day): string[] {
    const broods = unrecordedHatches.filter(({ ringingDay }) => ringingDay === day).map(({ brood }) => brood);
    return broods.length > 0 ? [formatLine(t('reminders.ringIfHatched'), broods)] : [];
  }

  const reminders: Reminder[] = [];
  await inSlices(range(PLANNED_DAY_COUNT), (dayOffset) => {
    const day = plusDays(today, dayOffset);
    const triggerAt = setHours(dateOf(day), hour);
    const lines = [...formatRingingCheck(day), ...formatTaskLines(dueOn(tasks, day))];
    if (triggerAt > now && lines.length > 0) {
      reminders.push({ id: `tasks-${day}`, triggerAt, title: t('tasks.title'), body: lines.join('\n') });
    }
  });
  return reminders;
}
