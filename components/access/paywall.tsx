import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { openSheet } from '@/components/ui/sheet-stack';
import { Text } from '@/components/ui/text';
import { useEntitlement } from '@/hooks/use-access';
import { useWording } from '@/hooks/use-wording';
import { allowsEditing } from '@/lib/access/entitlement';

import { LegalLinks } from './legal';
import { PlanChoice } from './plan-choice';
import { RestoreButtons } from './restore-buttons';

function Paywall({ onUnlocked }: { onUnlocked(): void }) {
  const { t } = useWording();
  const { status } = useEntitlement();
  useEffect(() => {
    if (allowsEditing(status)) onUnlocked();
  }, [status, onUnlocked]);

  return (
    <Sheet title={t('access.title')}>
      {status === 'expired' ? <Banner text={t('access.lapsed')} /> : <Text>{t('access.pitch')}</Text>}
      <View className="gap-1.5">
        {t('access.benefits', { returnObjects: true }).map((benefit) => (
          <View key={benefit} className="flex-row gap-2">
            <Icon icon={Check} tone="primary" />
            <Text className="flex-1 text-sm">{benefit}</Text>
          </View>
        ))}
      </View>
      <PlanChoice />
      <RestoreButtons />
      <LegalLinks />
    </Sheet>
  );
}

let showing: Promise<boolean | undefined> | undefined;

/** Resolves to true once there is Full Access. Callers that come while it is open share it. */
export function openPaywall() {
  showing ??= openSheet<boolean>((close) => <Paywall onUnlocked={() => close(true)} />).finally(
    () => (showing = undefined),
  );
  return showing;
}
