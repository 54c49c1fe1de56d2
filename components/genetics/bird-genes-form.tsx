import { useController } from 'react-hook-form';

import { FormSheet } from '@/components/form/form-sheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { genesFormSchema, setBirdGenotype } from '@/lib/genetics/actions';
import { adaptToSex } from '@/lib/genetics/genotype';
import { getEvidence } from '@/lib/genetics/inference/evidence';
import type { Bird } from '@/lib/records';

import { GenotypeEditor } from './genotype-editor';

export function BirdGenesForm({ bird }: { bird: Bird }) {
  const { t } = useWording();
  // Only one Z allele can be entered for an unsexed bird, since a second would make it a cock.
  const editorSex = bird.sex === 'cock' ? 'cock' : 'hen';
  const entries = bird.genotype ?? {};
  const form = useZodForm(genesFormSchema, { genotype: { ...entries, ...adaptToSex(entries, editorSex) } });
  const { value: genotype, onChange } = useController({ control: form.control, name: 'genotype' }).field;
  const { phenotype, rejectedLoci } = getEvidence(useLoft(), { ...bird, genotype });
  return (
    <FormSheet
      title={t('genetics.editor.title', { name: bird.ringNumber })}
      form={form}
      save={(values) => setBirdGenotype(bird.id, values.genotype)}
    >
      <Text variant="muted">{t('genetics.editor.birdText')}</Text>
      {!phenotype && <Banner text={t('genetics.editor.needsBase')} />}
      <GenotypeEditor
        genotype={genotype}
        sex={editorSex}
        phenotype={phenotype}
        invalidLoci={rejectedLoci}
        onChange={onChange}
      />
    </FormSheet>
  );
}
