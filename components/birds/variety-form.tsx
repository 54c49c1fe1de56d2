import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { useWording } from '@/hooks/use-wording';
import { deleteVariety, renameVariety } from '@/lib/catalogue/actions';
import { breedSchema, type Breed, type ColourVariety } from '@/lib/records';

const varietyFormSchema = breedSchema.pick({ name: true });

export function VarietyForm({ variety }: { variety: Breed | ColourVariety }) {
  const { t } = useWording();
  const { recordType, id } = variety;
  const form = useZodForm(varietyFormSchema, { name: variety.name });
  return (
    <FormSheet
      title={t(`birds.fields.${recordType}`)}
      form={form}
      save={({ name }) => renameVariety(recordType, id, name)}
      remove={{ action: deleteVariety(recordType, id) }}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('varieties.name')}
        hint={t('varieties.nameHint')}
      />
    </FormSheet>
  );
}
