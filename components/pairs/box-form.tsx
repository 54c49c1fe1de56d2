import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { useWording } from '@/hooks/use-wording';
import { ringAfter } from '@/lib/birds/ring';
import { deleteBox } from '@/lib/breeding/boxes';
import { boxFormSchema } from '@/lib/breeding/forms';
import { saveRecord } from '@/lib/loft/action';
import type { NestBox } from '@/lib/records';

export function BoxForm({ box }: { box?: NestBox }) {
  const { t } = useWording();
  const form = useZodForm(boxFormSchema, { code: box?.code ?? '', note: box?.note ?? '' });
  return (
    <FormSheet
      title={t(box ? 'boxes.edit' : 'boxes.new')}
      form={form}
      save={(values) => saveRecord('nestBox', box?.id, values)}
      next={box ? undefined : ({ code }) => ({ code: ringAfter(code) ?? '', note: '' })}
      remove={box && { action: deleteBox(box.id) }}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('boxes.code')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField control={form.control} name="note" label={t('boxes.note')} />
    </FormSheet>
  );
}
