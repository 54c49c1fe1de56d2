import { useController } from 'react-hook-form';

import { FormSheet } from '@/components/form/form-sheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { Button } from '@/components/ui/button';
import { pickOption } from '@/components/ui/option-sheet';
import { Text } from '@/components/ui/text';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { varietyOf } from '@/lib/catalogue';
import { genesFormSchema, setColourGenotype } from '@/lib/genetics/actions';
import { isPredictable } from '@/lib/genetics/genotype';
import { expressColour } from '@/lib/genetics/phenotype';
import type { ColourVariety } from '@/lib/records';

import { listPredictableColours } from './colour-options';
import { ColourPreview, GenotypeEditor } from './genotype-editor';

export function ColourGenesForm({ colour }: { colour: ColourVariety }) {
  const { t, language } = useWording();
  const loft = useLoft();
  const form = useZodForm(genesFormSchema, { genotype: colour.genotype });
  const { value: genotype, onChange } = useController({ control: form.control, name: 'genotype' }).field;

  async function copyColour() {
    const picked = await pickOption({
      title: t('genetics.editor.copyColour'),
      options: listPredictableColours(loft, language),
    });
    const source = varietyOf(loft, 'colourVariety', picked?.value);
    if (source) onChange(source.genotype);
  }

  return (
    <FormSheet
      title={t('genetics.editor.title', { name: colour.name })}
      form={form}
      save={(values) => setColourGenotype(colour.id, values.genotype)}
    >
      <ColourPreview phenotype={isPredictable(genotype) ? expressColour(genotype) : undefined} />
      <Button variant="secondary" label={t('genetics.editor.copyColour')} onPress={() => void copyColour()} />
      <Text variant="muted">{t('genetics.editor.colourText')}</Text>
      <GenotypeEditor genotype={genotype} sex="cock" onChange={onChange} />
    </FormSheet>
  );
}
