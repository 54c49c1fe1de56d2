import { z } from 'zod';

import { day, id, name, recordSchema } from './fields';

export const calendarEventSchema = recordSchema('calendarEvent', {
  date: day,
  title: name,
  source: z.enum(['brood', 'show', 'user']).default('user'),
  refId: id.optional(),
});
export type CalendarEvent = z.infer<typeof calendarEventSchema>;
