import Cloud from 'lucide-react-native/icons/cloud';
import KeyRound from 'lucide-react-native/icons/key-round';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Trash from 'lucide-react-native/icons/trash';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row, RowGroup, SwitchRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { ask } from '@/components/ui/sheet';
import { showSheet } from '@/components/ui/sheet-stack';
import { useApp } from '@/context/app-context';
import { useSyncState } from '@/hooks/use-cloud-sync';
import { useSetting } from '@/hooks/use-setting';
import { useWording } from '@/hooks/use-wording';
import { isDeleting, modeSetting } from '@/lib/sync/state';

import { CodeSheet } from './code-sheet';
import { JoinSheet } from './join-sheet';
import { ProblemsLink } from './settle-notice';
import { SyncStatus } from './sync-status';

const openJoinSheet = () => showSheet(<JoinSheet />);

function SyncControls() {
  const { t } = useWording();
  const { sync } = useApp();
  const mode = useSetting(modeSetting);
  const { failure, hasAccount, isDeletionComplete } = useSyncState();
  const isEnabled = mode === 'starting' || mode === 'on';
  const canChangeAccount = mode === 'off' || mode === 'on';

  async function askForAccount() {
    const choice = await ask({
      title: t('sync.setUp.title'),
      body: [t('sync.setUp.body')],
      answers: [
        { value: 'create', label: t('sync.setUp.create') },
        { value: 'join', label: t('sync.setUp.join'), variant: 'soft' },
      ],
    });
    if (choice === 'create') await sync.startNewAccount();
    if (choice === 'join') openJoinSheet();
  }

  async function setEnabled(shouldEnable: boolean) {
    if (!shouldEnable) await sync.disable();
    else if (await sync.readCodes()) await sync.enable();
    else await askForAccount();
  }

  async function confirmDeletion() {
    const isConfirmed = await ask({
      title: t('sync.deletion.title'),
      body: [t('sync.deletion.body'), t('sync.deletion.kept')],
      answers: [{ value: true, label: t('sync.deletion.action'), variant: 'destructive' }],
    });
    if (isConfirmed) await sync.deleteCloudData();
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Cloud}
          label={t('sync.title')}
          detail={mode === 'off' ? t('sync.offDetail') : undefined}
          on={isEnabled || mode === 'signedOut'}
          disabled={isDeleting(mode)}
          onChange={setEnabled}
        />
        {(isEnabled || isDeleting(mode)) && <SyncStatus />}
        {mode === 'on' && (
          <Row
            icon={KeyRound}
            label={t('sync.code.show')}
            detail={t('sync.code.showDetail')}
            onPress={() => showSheet(<CodeSheet />)}
          />
        )}
        {canChangeAccount && (
          <Row icon={TabletSmartphone} label={t('sync.join.title')} onPress={openJoinSheet} />
        )}
        {canChangeAccount && hasAccount && (
          <Row icon={Trash} label={t('sync.deletion.action')} onPress={confirmDeletion} />
        )}
      </RowGroup>
      {mode === 'off' && failure && (
        <Banner tint="danger" text={`${t(`sync.errors.${failure}`)} ${t('sync.staysOff')}`} />
      )}
      {isDeletionComplete && <Banner tint="good" text={t('sync.deletion.done')} />}
      {mode === 'signedOut' && (
        <Banner tint="danger" text={`${t('sync.stopped')}. ${t('sync.signedOut')}`}>
          <Button variant="banner" label={t('sync.join.title')} onPress={openJoinSheet} />
          <Button variant="banner" label={t('sync.setUp.again')} onPress={askForAccount} />
        </Banner>
      )}
    </>
  );
}

export function SyncSettings() {
  const { t } = useWording();
  const { isAvailable } = useApp().sync;
  return (
    <Section title={t('sync.title')} note={isAvailable ? t('sync.note') : undefined}>
      {isAvailable ? <SyncControls /> : <Banner tint="neutral" text={t('common.notAvailable')} />}
      <ProblemsLink />
    </Section>
  );
}
