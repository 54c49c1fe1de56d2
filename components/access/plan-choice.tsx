import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { cx } from '@/components/ui/cx';
import { Icon } from '@/components/ui/icon';
import { Busy } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApp } from '@/context/app-context';
import { useEntitlement } from '@/hooks/use-access';
import { useAsync } from '@/hooks/use-async';
import { useWording } from '@/hooks/use-wording';
import type { Plan } from '@/lib/access/billing';
import { allowsEditing } from '@/lib/access/entitlement';
import { reasonOf, type Message } from '@/lib/text/message';
import type { Wording } from '@/lib/text/wording';

const priceOf = ({ period, priceCents, currency }: Plan, { t, money }: Wording) =>
  t(`access.price.${period}`, { price: money(priceCents, currency) });

function PlanCard({ plan, chosen, onPress }: { plan: Plan; chosen: boolean; onPress(): void }) {
  const wording = useWording();
  const { t } = wording;
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      className={cx(
        'flex-row items-center gap-3 rounded-2xl border-2 p-3 active:opacity-60',
        chosen ? 'border-primary bg-primary-soft' : 'border-border bg-card',
      )}
    >
      <Icon icon={chosen ? CircleCheck : Circle} tone={chosen ? 'primary' : 'input'} size={24} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="shrink">
          <Text variant="strong">{t(`access.plan.${plan.period}`)}</Text>
          <Text className="text-sm">{priceOf(plan, wording)}</Text>
        </View>
        {plan.trialDays ? (
          <Text className="font-semibold text-sm text-primary">
            {t('access.trial', { days: plan.trialDays })}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

/** The plans with their terms, and the button that buys the chosen one. */
export function PlanChoice() {
  const { access } = useApp();
  const wording = useWording();
  const { t, say } = wording;
  const isSubscriber = allowsEditing(useEntitlement().status);
  const { value: plans, failure, pending, retry } = useAsync(access.plans);
  const [chosenId, setChosenId] = useState<string>();
  const [refusal, setRefusal] = useState<Message>();
  const chosen = plans?.find(({ id }) => id === chosenId) ?? plans?.[0];

  if (pending) return <Busy />;
  if (!plans || !chosen) {
    return (
      <Banner tint="danger" text={failure ? say(failure) : t('access.errors.plans')}>
        {failure?.key !== 'common.notAvailable' && (
          <Button variant="banner" label={t('common.retry')} onPress={retry} />
        )}
      </Banner>
    );
  }

  function buy(planId: string) {
    setRefusal(undefined);
    return access.purchase(planId).catch((error: unknown) => setRefusal(reasonOf(error)));
  }
  const terms = { price: priceOf(chosen, wording), days: chosen.trialDays ?? 0 };
  const offer = chosen.trialDays ? 'startTrial' : isSubscriber ? 'switchPlan' : 'subscribe';

  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label={t('access.plans')} className="gap-2">
        {plans.map((plan) => (
          <PlanCard key={plan.id} plan={plan} chosen={plan === chosen} onPress={() => setChosenId(plan.id)} />
        ))}
      </View>
      {refusal && <Banner tint="danger" text={say(refusal)} />}
      <Button
        variant={isSubscriber ? 'soft' : 'primary'}
        label={t(`access.${offer}`, terms)}
        onPress={() => buy(chosen.id)}
      />
      <Text variant="muted">{t(chosen.trialDays ? 'access.trialTerms' : 'access.terms', terms)}</Text>
    </View>
  );
}
