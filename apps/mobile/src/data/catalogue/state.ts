import type { Catalogue } from '@vdr/catalogue';
import { create } from 'zustand';

import type { FailureReason } from '../failure';
import type { Progress } from './assemble';
import type { Installed } from './layout';

export type OpenCatalogue = Catalogue & Installed;

interface CatalogueState {
  /** `undefined` while launch is still opening it, and `null` where this device has none. */
  catalogue: OpenCatalogue | null | undefined;
  checking: boolean;
  progress: Progress | null;
  /** Why the last check failed, until the user dismisses it or a check succeeds. */
  failure: FailureReason | null;
}

export const useCatalogueState = create<CatalogueState>(() => ({
  catalogue: undefined,
  checking: false,
  progress: null,
  failure: null,
}));

export const dismissFailure = (): void => useCatalogueState.setState({ failure: null });

export const useHasCatalogue = (): boolean => useCatalogueState(({ catalogue }) => Boolean(catalogue));

/** For screens behind the access guard, which shows them only when there is a catalogue. */
export function useCatalogue(): OpenCatalogue {
  const catalogue = useCatalogueState((state) => state.catalogue);
  if (!catalogue) throw new Error('A catalogue screen was drawn outside the access guard');
  return catalogue;
}
