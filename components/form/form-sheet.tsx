import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { useFormState, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { useEdit } from '@/components/editing/use-edit';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CappedText } from '@/components/ui/capped-text';
import { Sheet } from '@/components/ui/sheet';
import { useDismiss } from '@/components/ui/sheet-stack';
import { useIsCompactLayout } from '@/components/ui/use-layout';
import { useBaseVersions } from '@/hooks/use-base-versions';
import { useWording } from '@/hooks/use-wording';
import type { Action } from '@/lib/loft/action';
import type { Saved } from '@/lib/loft/undo';
import { rebaseAction } from '@/lib/sync/rebase';
import type { Refusal } from '@/lib/text/message';

interface FormSheetProps<Values extends FieldValues, Parsed> {
  title: string;
  form: UseFormReturn<Values, unknown, Parsed>;
  save(values: Parsed): Action;
  /** The toast after saving; "Saved" unless given. */
  done?(values: Parsed): string;
  saveLabel?: string;
  onSaved?(saved: Saved, values: Parsed): void;
  /** Offers "Save and add next", and gives the values that the next form starts with. */
  next?(values: Parsed): Values;
  /** Offers Delete. */
  remove?: { action: Action; done?: string; onRemoved?(): void };
  children: ReactNode;
}

/** A form that saves through the one write path. Whatever goes wrong, it stays open with what was typed. */
export function FormSheet<Values extends FieldValues, Parsed>(props: FormSheetProps<Values, Parsed>) {
  const { title, form, save, done, saveLabel, onSaved, next, remove, children } = props;
  const { t, say } = useWording();
  const { commit } = useEdit();
  const dismiss = useDismiss();
  const isCompact = useIsCompactLayout();
  const baseVersions = useBaseVersions();
  const { isDirty, errors } = useFormState({ control: form.control });
  const [failure, setFailure] = useState<string>();
  const isSaving = useRef(false);

  function onRefusal(refusal: Refusal) {
    if (!refusal.field || !(refusal.field in form.getValues())) return setFailure(say(refusal));
    form.setError(refusal.field as FieldPath<Values>, { message: say(refusal) }, { shouldFocus: true });
  }

  async function submit(afterwards: (values: Parsed) => void) {
    if (isSaving.current) return;
    isSaving.current = true;
    setFailure(undefined);
    const saveValid = async (values: Parsed) => {
      const saved = await commit(rebaseAction(save(values), baseVersions), {
        done: done?.(values) ?? t('common.saved'),
        onRefusal,
      });
      if (!saved) return;
      baseVersions.clear();
      onSaved?.(saved, values);
      afterwards(values);
    };
    await form
      .handleSubmit(saveValid)()
      .finally(() => (isSaving.current = false));
  }

  async function confirmRemoval() {
    const saved =
      remove && (await commit(remove.action, { done: remove.done ?? t('common.deleted'), onRefusal }));
    if (!saved) return;
    dismiss();
    // The user may have chosen the alternative to deletion, such as greying.
    if (saved.records.some((record) => record.deleted)) remove.onRemoved?.();
  }

  const saveAndNextButton = next && (
    <Button
      variant="secondary"
      label={t('common.saveAndNext')}
      className="max-w-full grow"
      onPress={() => submit((values) => form.reset(next(values)))}
    />
  );
  const footer = (
    <>
      {failure ? <Banner tint="danger" text={failure} /> : null}
      {/* The faulty field may be scrolled out of view. */}
      {Object.keys(errors).length > 0 && (
        <CappedText fontSize={14} maxScale={1.4} className="text-destructive">
          {t('common.checkFields')}
        </CappedText>
      )}
      <View className="flex-row flex-wrap gap-2">
        {!isCompact && saveAndNextButton}
        <Button
          label={saveLabel ?? t('common.save')}
          className="max-w-full grow-[3]"
          onPress={() => submit(dismiss)}
        />
      </View>
    </>
  );

  return (
    <Sheet title={title} hasChanges={isDirty} footer={footer}>
      {children}
      {/* In a compact layout, a second row of buttons in the footer would leave no height for the fields. */}
      {isCompact && saveAndNextButton}
      {remove && (
        <Button variant="destructive" icon={Trash} label={t('common.delete')} onPress={confirmRemoval} />
      )}
    </Sheet>
  );
}
