import { useQuery } from '@tanstack/react-query';

import { notifier } from '../platform/notifier';
import { queryClient } from '../query-client';
import { changeSettings } from '../stored/settings';

const KEY = ['notification-permission'];

/** `undefined` until the system has answered. */
export const useNotificationsAllowed = (): boolean | undefined =>
  useQuery({ queryKey: KEY, queryFn: () => notifier.isAllowed(), staleTime: 0 }).data;

/** Tells whether the system allows notifications. */
export async function turnAlertsOn(): Promise<boolean> {
  // First, because a browser asks only while it is still handling the tap.
  const asking = notifier.requestPermission();
  await changeSettings({ alertsOn: true, permissionAsked: true });
  const allowed = await asking;
  queryClient.setQueryData(KEY, allowed);
  return allowed;
}
