import { ReminderSettings } from '@/components/calendar/reminder-settings';
import { useEdit } from '@/components/editing/use-edit';
import { StepperField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-sheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { pickOption } from '@/components/ui/option-sheet';
import { Row, RowGroup } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { useLoftValue } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { preferencesOf, savePreferences } from '@/lib/loft/owner';
import { preferencesSchema } from '@/lib/records';

const ringingDayFormSchema = preferencesSchema.pick({ ringingDay: true });
const { minValue, maxValue } = preferencesSchema.shape.ringingDay.unwrap();
const YOUNGSTER_RULES = preferencesSchema.shape.youngstersBy.unwrap().options;

function RingingDayForm({ ringingDay }: { ringingDay: number }) {
  const { t } = useWording();
  const form = useZodForm(ringingDayFormSchema, { ringingDay });
  return (
    <FormSheet title={t('broods.ringingDay')} form={form} save={savePreferences}>
      <StepperField
        control={form.control}
        name="ringingDay"
        label={t('breedingSettings.ringingDay.label')}
        hint={t('breedingSettings.ringingDay.hint')}
        min={Number(minValue)}
        max={Number(maxValue)}
      />
    </FormSheet>
  );
}

export function BreedingSettings() {
  const { t } = useWording();
  const { commit, gated, openForm } = useEdit();
  const { ringingDay, youngstersBy } = useLoftValue(preferencesOf);

  async function pickYoungsterRule() {
    const options = YOUNGSTER_RULES.map((value) => ({
      value,
      label: t(`breedingSettings.youngsters.${value}.label`),
      detail: t(`breedingSettings.youngsters.${value}.detail`),
    }));
    const picked = await pickOption({
      title: t('breedingSettings.youngsters.title'),
      options,
      value: youngstersBy,
    });
    if (picked) await commit(savePreferences({ youngstersBy: picked.value }), { done: t('common.saved') });
  }

  return (
    <Section title={t('breedingSettings.title')}>
      <RowGroup>
        <Row
          label={t('broods.ringingDay')}
          detail={t('breedingSettings.ringingDay.value', { count: ringingDay })}
          onPress={() => openForm(<RingingDayForm ringingDay={ringingDay} />)}
        />
        <Row
          label={t('breedingSettings.youngsters.title')}
          detail={t(`breedingSettings.youngsters.${youngstersBy}.label`)}
          onPress={() => gated(pickYoungsterRule)}
        />
      </RowGroup>
      <ReminderSettings />
    </Section>
  );
}
