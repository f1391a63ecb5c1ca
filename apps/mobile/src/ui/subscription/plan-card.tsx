import { Pressable, View } from 'react-native';

import type { Plan } from '@/data/billing/service';
import { paywallMessages as messages } from '@/messages/subscription';

import { haptics } from '../kit/haptics';
import { Text } from '../kit/text';

export function PlanCard({ plan, selected, onPress }: { plan: Plan; selected: boolean; onPress: () => void }) {
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      onPress={() => {
        haptics.choice();
        onPress();
      }}
      className={`flex-row items-center gap-3 rounded-card border-2 px-3.5 py-2.5 active:opacity-60 ${selected ? 'border-brand bg-brand-tint' : 'border-divider bg-card'}`}
    >
      <View className={`h-5 w-5 rounded-full ${selected ? 'border-[6px] border-brand' : 'border-2 border-edge'}`} />
      <View className="min-w-0 flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="strong">{messages.plans[plan.id]}</Text>
          <Text variant="figure">{`${plan.price} ${messages.periods[plan.id]}`}</Text>
        </View>
        {plan.trialEligible && (
          <Text variant="small" colour="muted">
            {messages.trialOffer}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
