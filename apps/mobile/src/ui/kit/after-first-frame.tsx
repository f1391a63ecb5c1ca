import { useDeferredValue, type PropsWithChildren } from 'react';

/** For what lies below the screen, so that the top of a long page is drawn first. */
export function AfterFirstFrame({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
