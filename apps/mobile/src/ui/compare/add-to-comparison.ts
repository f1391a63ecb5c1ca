import { compare, useComparison } from '@/data/comparison';
import { compareMessages as messages } from '@/messages/record';

import { haptics } from '../kit/haptics';
import { showToast } from '../kit/toast';
import { go } from '../shell/routes';

export function addToComparison(medicineId: string): void {
  compare(medicineId);
  haptics.choice();
  const count = useComparison.getState().ids.filter(Boolean).length;
  showToast(messages.added(count), { label: messages.view, onPress: go.comparison });
}
