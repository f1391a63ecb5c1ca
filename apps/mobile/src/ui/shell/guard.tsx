import type { PropsWithChildren, ReactElement } from 'react';

import { useAccess } from '@/data/billing/entitlement';
import { useHasCatalogue } from '@/data/catalogue/state';

import { Paywall } from '../subscription/paywall';
import { FirstDownload } from './first-download';
import type { ScreenKind } from './screen';

/** Every other route is guarded, so that a new screen cannot be left open by forgetting it here. */
const OPEN_ROUTES = ['(tabs)', 'mis-datos'];

type Layout = { route: { name: string }; children: ReactElement };

function Guard({ kind, children }: PropsWithChildren<{ kind: ScreenKind }>) {
  const hasCatalogue = useHasCatalogue();
  const access = useAccess();
  if (!hasCatalogue) return <FirstDownload kind={kind} />;
  return access === 'granted' ? children : <Paywall kind={kind} />;
}

const guarded = (kind: ScreenKind, { route, children }: Layout) =>
  OPEN_ROUTES.includes(route.name) ? children : <Guard kind={kind}>{children}</Guard>;

// Each is a navigator's `screenLayout`. It wraps the screen itself, so links and notification taps meet it too.
export const guardedTab = (layout: Layout): ReactElement => guarded('tab', layout);
export const guardedDetail = (layout: Layout): ReactElement => guarded('detail', layout);
