import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Printer from 'lucide-react-native/icons/printer';
import { View } from 'react-native';

import { usePrintNotice } from '@/components/reports/use-print-notice';
import { Banner, RetryBanner } from '@/components/ui/banner';
import { Button, ButtonRow } from '@/components/ui/button';
import { ask, Sheet } from '@/components/ui/sheet';
import { Busy } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useApp } from '@/context/app-context';
import { useAsync } from '@/hooks/use-async';
import { useWording } from '@/hooks/use-wording';
import type { StoredCodes } from '@/lib/sync/account';
import { formatCode, splitCode } from '@/lib/sync/code';
import { Refusal } from '@/lib/text/message';

function CodeDisplay({ code }: { code: string }) {
  const groups = splitCode(code);
  // Spaces make a screen reader spell each group instead of reading it as a word.
  const spokenCode = groups.map((group) => [...group].join(' ')).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={spokenCode}
      testID="sync-code"
      className="flex-row flex-wrap justify-center gap-x-4 gap-y-2 rounded-2xl bg-muted px-3 py-5"
    >
      {groups.map((group, index) => (
        <Text key={index} tabular className="font-bold text-2xl tracking-wider">
          {group}
        </Text>
      ))}
    </View>
  );
}

function CodeDetails({ code, pendingCode, onReplaced }: StoredCodes & { onReplaced(): void }) {
  const { t } = useWording();
  const { sync } = useApp();
  const printNotice = usePrintNotice();
  const pendingNotes = pendingCode ? [t('sync.code.pending', { code: formatCode(pendingCode) })] : [];

  async function copyCode() {
    if (!(await setStringAsync(formatCode(code)))) throw new Refusal('sync.code.copyFailed');
    showToast({ text: t('sync.code.copied') });
  }

  const printCode = () =>
    printNotice({
      title: t('sync.code.title'),
      code: formatCode(code),
      paragraphs: [...pendingNotes, t('sync.code.usage'), t('sync.code.warning')],
    });

  async function confirmReplacement() {
    const isConfirmed = await ask({
      title: t('sync.replace.title'),
      body: [t('sync.replace.body')],
      answers: [{ value: true, label: t('sync.replace.action'), variant: 'destructive' }],
    });
    if (!isConfirmed) return;
    await sync.replaceCode().finally(onReplaced);
    showToast({ text: t('sync.replace.done') });
  }

  return (
    <>
      <CodeDisplay code={code} />
      {pendingNotes.map((note) => (
        <Banner key={note} tint="danger" text={note} />
      ))}
      <Text>{t('sync.code.usage')}</Text>
      <Text variant="muted">{t('sync.code.warning')}</Text>
      <ButtonRow>
        <Button variant="secondary" icon={Copy} label={t('sync.code.copy')} onPress={copyCode} />
        <Button icon={Printer} label={t('common.print')} onPress={printCode} />
      </ButtonRow>
      <Button variant="link" label={t('sync.replace.action')} onPress={confirmReplacement} />
    </>
  );
}

export function CodeSheet() {
  const { t } = useWording();
  const { value: codes, pending, retry } = useAsync(useApp().sync.readCodes);
  return (
    <Sheet title={t('sync.code.title')}>
      {codes && <CodeDetails {...codes} onReplaced={retry} />}
      {!codes && pending && <Busy />}
      {!codes && !pending && <RetryBanner text={t('sync.code.readFailed')} onRetry={retry} />}
    </Sheet>
  );
}
