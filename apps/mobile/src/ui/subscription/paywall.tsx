import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { billing } from '@/data/billing/billing';
import { purchase, refreshEntitlement, useAccess, useEntitlement } from '@/data/billing/entitlement';
import type { PlanId } from '@/data/billing/service';
import { SIMULATED_BILLING } from '@/data/build-settings';
import { queryClient } from '@/data/query-client';
import { commonMessages } from '@/messages/common';
import { paywallMessages as messages } from '@/messages/subscription';

import { Button } from '../kit/button';
import { Card } from '../kit/card';
import { Icon } from '../kit/icon';
import { Check, WifiOff } from '../kit/icons';
import { Loading, StateView } from '../kit/states';
import { Text } from '../kit/text';
import { showToast } from '../kit/toast';
import { go } from '../shell/routes';
import { Page, Screen, type ScreenKind } from '../shell/screen';
import { LegalLinks } from './legal-links';
import { PlanCard } from './plan-card';
import { useRestore } from './use-restore';

const PURCHASE = { mutationKey: ['purchase'] };

function Pitch({ ended }: { ended: boolean }) {
  return (
    <>
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="title">
          {ended ? messages.endedHeading : messages.heading}
        </Text>
        {ended && <Text colour="muted">{messages.dataKept}</Text>}
      </View>
      <Card>
        {messages.benefits.map((benefit) => (
          <View key={benefit} className="flex-row items-center gap-2.5">
            <Icon icon={Check} colour="brand" size={18} />
            <Text className="min-w-0 flex-1">{benefit}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}

/** A modal of its own, and also what a guarded screen shows in its place, with Mis datos a tab away. */
export function Paywall({ kind }: { kind: ScreenKind }) {
  const access = useAccess();
  const entitlement = useEntitlement();
  const [planId, setPlanId] = useState<PlanId>('yearly');
  const plans = useQuery({
    queryKey: ['plans', entitlement?.expiresAt ?? null],
    queryFn: () => billing.getPlans(),
    staleTime: 0,
  });
  const plan = plans.isError ? undefined : plans.data?.find(({ id }) => id === planId);

  const restoring = useRestore(go.search);
  const retrying = useMutation({ mutationFn: () => Promise.all([refreshEntitlement(), plans.refetch()]) });
  const buying = useMutation({
    ...PURCHASE,
    mutationFn: purchase,
    onSuccess: (bought) => (bought ? go.search() : showToast(messages.notPurchased)),
    onError: () => showToast(messages.notPurchased),
  });
  // A second tap can come before the button is drawn as busy, or on another tab's copy of this screen.
  const buy = () => queryClient.isMutating(PURCHASE) === 0 && buying.mutate(planId);

  const unverified = access === 'unverified';
  const retry = { label: commonMessages.retry, busy: retrying.isPending, onPress: () => retrying.mutate() };
  const footer = plan && !unverified && (
    <Button
      label={plan.trialEligible ? messages.startTrial : messages.subscribe}
      busy={buying.isPending}
      disabled={restoring.isPending}
      onPress={buy}
    />
  );

  function offer() {
    if (plans.isError)
      return (
        <StateView
          icon={WifiOff}
          title={messages.storeUnavailable}
          reason={messages.storeUnavailableReason}
          action={retry}
        />
      );
    if (!plan) return <Loading />;
    return (
      <>
        <View role="radiogroup" aria-label={messages.plansLabel} className="gap-2">
          {plans.data?.map((each) => (
            <PlanCard key={each.id} plan={each} selected={each === plan} onPress={() => setPlanId(each.id)} />
          ))}
        </View>
        {SIMULATED_BILLING && <Text variant="smallStrong">{messages.simulated}</Text>}
        <Text variant="small" colour="muted">
          {messages.renewal(plan.price, messages.periods[plan.id], plan.trialEligible)}
        </Text>
      </>
    );
  }

  return (
    <Screen title={messages.title} kind={kind} footer={footer}>
      <Page>
        {unverified ? (
          <StateView
            icon={WifiOff}
            title={messages.unverified}
            reason={`${messages.unverifiedReason} ${messages.dataKept}`}
            action={retry}
          />
        ) : (
          <>
            <Pitch ended={access === 'none' && Boolean(entitlement?.expiresAt)} />
            {offer()}
          </>
        )}
        <View>
          <Button
            kind="secondary"
            label={messages.restore}
            busy={restoring.isPending}
            disabled={buying.isPending}
            onPress={() => restoring.mutate()}
          />
          <LegalLinks />
        </View>
      </Page>
    </Screen>
  );
}
