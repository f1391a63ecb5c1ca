import { useStore } from 'zustand';

import { billing, localBilling } from '@/data/billing/billing';
import { refreshEntitlement, useAccess, useEntitlement } from '@/data/billing/entitlement';
import { stateOf, SUBSCRIPTION_STATES, type LocalBilling } from '@/data/billing/local-billing';
import type { StoreEntitlement } from '@/data/billing/service';
import { paywallMessages, subscriptionMessages as messages } from '@/messages/subscription';

import { Button } from '../kit/button';
import { Card, Labelled, RowsCard } from '../kit/card';
import { Chip, Wrap } from '../kit/chip';
import { ToggleRow } from '../kit/rows';
import { Text } from '../kit/text';
import { showToast } from '../kit/toast';
import { go } from '../shell/routes';
import { useRestore } from '../subscription/use-restore';

const SWITCHES = ['cancelled', 'unreachable', 'slow'] as const;
const storeUnavailable = () => showToast(paywallMessages.storeUnavailable);

function describe(entitlement: StoreEntitlement | undefined): string {
  if (!entitlement?.active) return messages.none;
  const { plan, inTrial, expiresAt } = entitlement;
  if (!plan || !expiresAt) return messages.activeUndated;
  return inTrial ? messages.trial(expiresAt) : messages.active(paywallMessages.plans[plan], expiresAt);
}

function Simulator({ store }: { store: LocalBilling }) {
  const switches = useStore(store.switches);
  const current = stateOf(useEntitlement());
  return (
    <Labelled label={messages.simulator}>
      <Wrap>
        {SUBSCRIPTION_STATES.map((state) => (
          <Chip
            key={state}
            label={messages.states[state]}
            selected={state === current}
            onPress={() => {
              store.simulate(state);
              void refreshEntitlement().then((answered) => answered || storeUnavailable());
            }}
          />
        ))}
      </Wrap>
      <RowsCard>
        {SWITCHES.map((name) => (
          <ToggleRow
            key={name}
            label={messages.switches[name]}
            value={switches[name]}
            onChange={(on) => store.switches.setState({ [name]: on })}
          />
        ))}
      </RowsCard>
    </Labelled>
  );
}

export function SubscriptionSettings() {
  const entitlement = useEntitlement();
  const access = useAccess();
  const restoring = useRestore();
  return (
    <>
      <Labelled label={paywallMessages.title}>
        <Card>
          <Text>{access === 'unverified' ? paywallMessages.unverified : describe(entitlement)}</Text>
          {access === 'none' && <Button label={messages.seePlans} onPress={go.paywall} />}
          <Button
            kind="secondary"
            label={messages.manage}
            onPress={() => void billing.manage().catch(storeUnavailable)}
          />
          <Button
            kind="secondary"
            label={paywallMessages.restore}
            busy={restoring.isPending}
            onPress={() => restoring.mutate()}
          />
        </Card>
      </Labelled>
      {localBilling && <Simulator store={localBilling} />}
    </>
  );
}
