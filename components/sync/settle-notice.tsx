import CloudOff from 'lucide-react-native/icons/cloud-off';
import GitMerge from 'lucide-react-native/icons/git-merge';

import { Row, RowGroup } from '@/components/ui/rows';
import { useProblems } from '@/hooks/use-cloud-sync';
import { useGo } from '@/hooks/use-go';
import { useSetting } from '@/hooks/use-setting';
import { useWording } from '@/hooks/use-wording';
import { modeSetting } from '@/lib/sync/state';

export function ProblemsLink() {
  const { t } = useWording();
  const go = useGo();
  const count = useProblems().length;
  if (count === 0) return null;
  return (
    <RowGroup>
      <Row
        icon={GitMerge}
        label={t('sync.settle.title')}
        detail={t('sync.settle.count', { count })}
        onPress={() => go('Settle')}
      />
    </RowGroup>
  );
}

/** Links to whatever sync cannot resolve without the user. */
export function SettleNotice() {
  const { t } = useWording();
  const go = useGo();
  const isSignedOut = useSetting(modeSetting) === 'signedOut';
  return (
    <>
      {isSignedOut && (
        <RowGroup>
          <Row
            icon={CloudOff}
            label={t('sync.stopped')}
            detail={t('sync.join.title')}
            onPress={() => go('Settings')}
          />
        </RowGroup>
      )}
      <ProblemsLink />
    </>
  );
}
