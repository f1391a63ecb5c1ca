import { useMutation } from '@tanstack/react-query';

import { restore } from '@/data/billing/entitlement';
import { paywallMessages as messages } from '@/messages/subscription';

import { showToast } from '../kit/toast';

export const useRestore = (onRestored?: () => void) =>
  useMutation({
    mutationFn: restore,
    onSuccess(active) {
      showToast(active ? messages.restored : messages.nothingToRestore);
      if (active) onRestored?.();
    },
    onError: () => showToast(messages.storeUnavailable),
  });
