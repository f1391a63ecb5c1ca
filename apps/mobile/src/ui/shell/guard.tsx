import type { PropsWithChildren, ReactElement } from 'react';

import { useAccess } from '@/data/billing/entitlement';
import { useCatalogueState } from '@/data/catalogue/state';

import { Paywall } from '../subscription/paywall';
import { FirstDownload } from './first-download';

/** Every other route is guarded, so that a new screen cannot be left open by forgetting it here. */
const OPEN_ROUTES = ['(tabs)', 'mis-datos'];

function Guard({ children }: PropsWithChildren) {
  const hasCatalogue = useCatalogueState(({ catalogue }) => Boolean(catalogue));
  const access = useAccess();
  if (!hasCatalogue) return <FirstDownload />;
  return access === 'granted' ? children : <Paywall kind="tab" />;
}

/** A navigator's `screenLayout`. It wraps the screen itself, so links and notification taps meet it too. */
export const guardedLayout = ({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement => (OPEN_ROUTES.includes(route.name) ? children : <Guard>{children}</Guard>);
