import { DateField, TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { deleteShow, saveShow } from '@/lib/shows/actions';
import { showFormSchema } from '@/lib/shows/forms';
import type { ShowInfo } from '@/lib/shows/shows';

interface ShowFormProps {
  show?: ShowInfo;
  initialName?: string;
  onSaved(showId: string): void;
  onDeleted?(): void;
}

export function ShowForm({ show, initialName = '', onSaved, onDeleted }: ShowFormProps) {
  const { t } = useWording();
  const today = useToday();
  const form = useZodForm(showFormSchema, {
    name: show?.name ?? initialName,
    date: show?.date ?? today,
    place: show?.place ?? '',
  });
  const { control } = form;
  return (
    <FormSheet
      title={t(show ? 'shows.edit' : 'shows.new')}
      form={form}
      save={(values) => saveShow(show, values)}
      onSaved={({ records: [savedShow] }) => savedShow && onSaved(savedShow.id)}
      remove={show && { action: deleteShow(show.id), onRemoved: onDeleted }}
    >
      <TextField control={control} name="name" label={t('shows.fields.name')} />
      <DateField control={control} name="date" label={t('common.date')} />
      <TextField control={control} name="place" label={t('shows.fields.place')} autoCapitalize="words" />
    </FormSheet>
  );
}
