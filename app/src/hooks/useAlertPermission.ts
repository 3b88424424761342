import { useQuery } from '@tanstack/react-query';
import { deviceAlerts } from '../platform/deviceAlerts';
import type { AlertPermission } from '../platform/types';

/** Read again whenever the app comes to the front, as it does after the phone's settings. */
export function useAlertPermission(): {
  permission: AlertPermission | undefined;
  ask: () => Promise<unknown>;
} {
  const { data, refetch } = useQuery({
    queryKey: ['alertPermission'],
    queryFn: () => deviceAlerts.permission(),
    networkMode: 'always',
  });
  return { permission: data, ask: () => deviceAlerts.ask().then(() => refetch()) };
}
