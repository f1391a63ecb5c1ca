import { useEffect, useEffectEvent } from 'react';

/** While mounted, Escape calls `close`. */
export function useBackKey(close: () => void): void {
  const onKey = useEffectEvent(({ key }: KeyboardEvent) => key === 'Escape' && close());
  useEffect(() => {
    // On the way down, because a text field stops its keys from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, []);
}
