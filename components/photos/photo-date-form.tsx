import { DateField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { photoDateFormSchema, setPhotoDate } from '@/lib/photos/actions';
import type { Photo } from '@/lib/records';

export function PhotoDateForm({ photo }: { photo: Photo }) {
  const { t } = useWording();
  const form = useZodForm(photoDateFormSchema, { takenAt: photo.takenAt });
  return (
    <FormSheet
      title={t('photos.dateTitle')}
      form={form}
      save={({ takenAt }) => setPhotoDate(photo.id, takenAt)}
    >
      <DateField control={form.control} name="takenAt" label={t('photos.takenOn')} />
      <Text variant="muted">{t('photos.dateHint')}</Text>
    </FormSheet>
  );
}
