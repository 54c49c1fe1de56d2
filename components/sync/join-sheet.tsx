import { useFormState } from 'react-hook-form';

import { TextField } from '@/components/form/fields';
import { useZodForm } from '@/components/form/use-zod-form';
import { Button } from '@/components/ui/button';
import { ask, Sheet } from '@/components/ui/sheet';
import { useDismiss } from '@/components/ui/sheet-stack';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useApp } from '@/context/app-context';
import { useWording } from '@/hooks/use-wording';
import { isSameAccount, joinFormSchema } from '@/lib/sync/code';
import { reasonOf } from '@/lib/text/message';

export function JoinSheet() {
  const { t, say, number } = useWording();
  const { sync, store } = useApp();
  const dismiss = useDismiss();
  const form = useZodForm(joinFormSchema, { code: '' });
  const { isDirty } = useFormState({ control: form.control });

  async function confirmMerge(code: string) {
    const birdCount = (await store.whenOpen()).all('bird').length;
    const currentCodes = await sync.readCodes();
    const body = [
      birdCount > 0
        ? t('sync.join.merge', { count: birdCount, number: number(birdCount) })
        : t('sync.join.download'),
    ];
    if (currentCodes && !isSameAccount(currentCodes.code, code)) body.push(t('sync.join.leavesAccount'));
    return ask({
      title: t('sync.join.confirmTitle'),
      body,
      answers: [{ value: true, label: t('sync.join.agree') }],
    });
  }

  async function joinAccount({ code }: { code: string }) {
    if (!(await confirmMerge(code))) return;
    try {
      await sync.joinAccount(code);
    } catch (error) {
      form.setError('code', { message: say(reasonOf(error)) });
      return;
    }
    dismiss();
    showToast({ text: t('sync.join.done') });
  }

  return (
    <Sheet
      title={t('sync.join.title')}
      hasChanges={isDirty}
      footer={<Button label={t('sync.join.submit')} onPress={() => form.handleSubmit(joinAccount)()} />}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('sync.code.title')}
        hint={t('sync.join.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        multiline
      />
      <Text>{t('sync.join.intro')}</Text>
    </Sheet>
  );
}
