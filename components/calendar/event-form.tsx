import { DateField, TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { useWording } from '@/hooks/use-wording';
import { deleteRecord, saveRecord } from '@/lib/loft/action';
import { calendarEventSchema, type CalendarEvent } from '@/lib/records';
import { message } from '@/lib/text/message';
import type { Day } from '@/lib/time/day';

const eventFormSchema = calendarEventSchema.pick({ title: true, date: true });

interface EventFormProps {
  /** The event to edit, or the date of a new one. */
  event: Pick<CalendarEvent, 'date'> & Partial<CalendarEvent>;
  onSaved(date: Day): void;
}

export function EventForm({ event: { id, date, title = '' }, onSaved }: EventFormProps) {
  const { t } = useWording();
  const form = useZodForm(eventFormSchema, { title, date });
  return (
    <FormSheet
      title={t(id ? 'calendar.event.edit' : 'calendar.event.new')}
      form={form}
      save={(values) => saveRecord('calendarEvent', id, values)}
      onSaved={(_, values) => onSaved(values.date)}
      next={id ? undefined : (values) => ({ title: '', date: values.date })}
      remove={
        id
          ? { action: deleteRecord('calendarEvent', id, message('calendar.event.delete', { title })) }
          : undefined
      }
    >
      <TextField
        control={form.control}
        name="title"
        label={t('calendar.event.title')}
        hint={t('calendar.event.example')}
      />
      <DateField control={form.control} name="date" label={t('common.date')} />
    </FormSheet>
  );
}
