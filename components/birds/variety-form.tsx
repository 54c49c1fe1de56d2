import Dna from 'lucide-react-native/icons/dna';

import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { ColourGenesForm } from '@/components/genetics/colour-genes-form';
import { Button } from '@/components/ui/button';
import { showSheet } from '@/components/ui/sheet-stack';
import { useRecord } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { deleteVariety, renameVariety } from '@/lib/catalogue/actions';
import { breedSchema, type Breed, type ColourVariety } from '@/lib/records';

const varietyFormSchema = breedSchema.pick({ name: true });

export function VarietyForm({ variety }: { variety: Breed | ColourVariety }) {
  const { t } = useWording();
  const { recordType, id } = variety;
  const colour = useRecord('colourVariety', id);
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
      {colour && (
        <Button
          variant="soft"
          icon={Dna}
          label={t('birds.tabs.genes')}
          onPress={() => showSheet(<ColourGenesForm colour={colour} />)}
        />
      )}
    </FormSheet>
  );
}
