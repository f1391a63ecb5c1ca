import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While mounted, Android's Back calls `close` instead of leaving the screen. */
export function useBackKey(close: () => void): void {
  const onBack = useEffectEvent(close);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, []);
}
