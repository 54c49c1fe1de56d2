import KeyRound from 'lucide-react-native/icons/key-round';

import { Row, RowGroup } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { useEntitlement } from '@/hooks/use-access';
import { useWording } from '@/hooks/use-wording';
import { dayOf } from '@/lib/time/day';

import { PlanChoice } from './plan-choice';
import { RestoreButtons } from './restore-buttons';

export function AccessSettings() {
  const { t, day } = useWording();
  const { status, expiresAt } = useEntitlement();
  const date = expiresAt && day(dayOf(new Date(expiresAt)));
  const isTimeless = status === 'none' || status === 'legacy';
  return (
    <Section title={t('access.title')}>
      <RowGroup>
        <Row
          icon={KeyRound}
          label={t(`access.status.${status}`)}
          detail={isTimeless || date ? t(`access.detail.${status}`, { date }) : undefined}
        />
      </RowGroup>
      {/* A new status can end the eligibility for the trial, so the plans are fetched again. */}
      {status !== 'legacy' && <PlanChoice key={status} />}
      <RestoreButtons />
    </Section>
  );
}
