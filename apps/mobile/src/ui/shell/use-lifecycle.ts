import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshEntitlement } from '@/data/billing/entitlement';
import { catchUp } from '@/data/launch';
import { notifier } from '@/data/platform/notifier';
import { stored } from '@/data/stored/store';

import { preparePdfReader } from '../documents/pdf-reader';
import { go } from './routes';

const RECHECK_ACCESS_MS = 3_600_000;

/** What the app does by itself while it is open. */
export function useLifecycle(): void {
  useEffect(() => {
    void catchUp();
    if (stored().savedDoc.size > 0) preparePdfReader();
    const returns = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') void catchUp();
    });
    const hourly = setInterval(() => void refreshEntitlement(), RECHECK_ACCESS_MS);
    const stopTaps = notifier.onTap(() => go.myData('favoritos'));
    return () => {
      returns.remove();
      clearInterval(hourly);
      stopTaps();
    };
  }, []);
}
