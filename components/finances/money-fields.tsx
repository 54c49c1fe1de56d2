import { uniq } from 'es-toolkit';
import { getLocales } from 'expo-localization';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { FieldRow } from '@/components/form/field-row';
import { SelectField, TextField } from '@/components/form/fields';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { formatAmountInput, type MoneyInput } from '@/lib/finances/amount';
import { findUsualCurrency } from '@/lib/finances/totals';
import { currency as currencySchema } from '@/lib/records/fields';
import { Refusal } from '@/lib/text/message';

const COMMON_CURRENCIES = ['EUR', 'CHF', 'GBP', 'USD', 'DKK', 'PLN', 'CZK', 'HUF', 'SEK', 'CAD', 'AUD'];

/** The loft's usual currency or, before the first entry, that of the phone's region. */
function useDefaultCurrency(): string {
  return findUsualCurrency(useLoft()) ?? getLocales()[0].currencyCode ?? 'EUR';
}

/** The initial `amount` and `currency` of a form: those of the finance entry `entryId`, or the defaults. */
export function useMoneyInput(entryId: string | undefined): MoneyInput {
  const wording = useWording();
  const defaultCurrency = useDefaultCurrency();
  const entry = useLoft().get('financeEntry', entryId);
  return {
    amount: formatAmountInput(entry?.amountCents, wording),
    currency: entry?.currency ?? defaultCurrency,
  };
}

const createOption = (code: string) => ({ value: code, label: code });

async function addCurrency(text: string) {
  const code = text.toUpperCase();
  if (!currencySchema.safeParse(code).success) throw new Refusal('finances.errors.currency');
  return createOption(code);
}

interface MoneyFieldsProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  amountLabel: string;
}

/** Binds the form's `amount` and `currency` fields. */
export function MoneyFields<Values extends FieldValues & MoneyInput, Parsed>({
  control,
  amountLabel,
}: MoneyFieldsProps<Values, Parsed>) {
  const { t } = useWording();
  const currencyField = 'currency' as FieldPath<Values>;
  const selectedCurrency: string = useWatch({ control, name: currencyField });
  const currencies = uniq([useDefaultCurrency(), ...COMMON_CURRENCIES, selectedCurrency]);
  return (
    <FieldRow>
      <TextField
        control={control}
        name={'amount' as FieldPath<Values>}
        label={amountLabel}
        inputMode="decimal"
      />
      <SelectField
        control={control}
        name={currencyField}
        label={t('finances.fields.currency')}
        options={currencies.map(createOption)}
        onAdd={addCurrency}
      />
    </FieldRow>
  );
}
