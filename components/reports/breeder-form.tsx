import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { useWording } from '@/hooks/use-wording';
import { saveBreeder } from '@/lib/loft/owner';
import { breederSchema, type Breeder } from '@/lib/records';

const breederFormSchema = breederSchema.pick({
  name: true,
  address: true,
  phone: true,
  email: true,
  club: true,
  registrationNumber: true,
});

export function BreederForm({ breeder }: { breeder: Breeder }) {
  const { t } = useWording();
  const { name, address, phone, email, club, registrationNumber } = breeder;
  const form = useZodForm(breederFormSchema, { name, address, phone, email, club, registrationNumber });
  const bindField = (field: keyof typeof breederFormSchema.shape) => ({
    control: form.control,
    name: field,
    label: t(`reports.breeder.fields.${field}`),
    autoCorrect: false,
  });
  return (
    <FormSheet title={t('reports.breeder.title')} form={form} save={saveBreeder}>
      <TextField {...bindField('name')} autoCapitalize="words" autoComplete="name" />
      <TextField {...bindField('address')} autoCapitalize="words" autoComplete="street-address" />
      <TextField {...bindField('phone')} inputMode="tel" autoComplete="tel" />
      <TextField {...bindField('email')} inputMode="email" autoCapitalize="none" autoComplete="email" />
      <TextField {...bindField('club')} autoCapitalize="words" />
      <TextField
        {...bindField('registrationNumber')}
        autoCapitalize="characters"
        hint={t('reports.breeder.registrationHint')}
      />
    </FormSheet>
  );
}
