import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { RowGroup, SwitchRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { useDismiss } from '@/components/ui/sheet-stack';
import { showToast } from '@/components/ui/toast';
import { useApp } from '@/context/app-context';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { createDraft } from '@/lib/planning/draft';

import { usePlanDraft } from './use-season-plan';

export function PlanSettings() {
  const { t } = useWording();
  const { DateInput } = useApp();
  const today = useToday();
  const dismiss = useDismiss();
  const { draft, saveDraft } = usePlanDraft();

  async function resetDraft() {
    await saveDraft(createDraft(today));
    dismiss();
    showToast({
      text: t('planning.settings.wasReset'),
      actions: [{ label: t('common.undo'), onPress: () => saveDraft(draft) }],
    });
  }

  return (
    <Sheet
      title={t('planning.settings.title')}
      footer={<Button label={t('common.done')} onPress={dismiss} />}
    >
      <Field label={t('planning.settings.startedOn')} hint={t('planning.settings.startedOnHint')}>
        <DateInput
          label={t('planning.settings.startedOn')}
          value={draft.startedOn}
          onChange={(startedOn) => saveDraft({ ...draft, startedOn })}
        />
      </Field>
      <RowGroup>
        {(['sameBreedOnly', 'addMissingBoxes'] as const).map((option) => (
          <SwitchRow
            key={option}
            label={t(`planning.settings.${option}`)}
            on={draft[option]}
            onChange={(isOn) => saveDraft({ ...draft, [option]: isOn })}
          />
        ))}
      </RowGroup>
      <Button
        variant="secondary"
        icon={RotateCcw}
        label={t('planning.settings.reset')}
        onPress={resetDraft}
      />
    </Sheet>
  );
}
