import { useQuery, useQueryClient } from '@tanstack/react-query';

import { usePlatformServices } from '@/platform/PlatformServices';
import { queryKeys } from '@/query/queryKeys';

function logPermissionError(error: unknown): void {
  console.warn('The notification permission is unavailable', error);
}

/** `permission` is read again whenever the app returns from the system settings. */
export function useNotificationPermission() {
  const { push } = usePlatformServices();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.notificationPermission();
  const { data: permission } = useQuery({
    queryKey,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    staleTime: 0,
    meta: { isPersisted: false },
  });

  function runAndRefresh(action: Promise<unknown>): void {
    void action.catch(logPermissionError).then(() => queryClient.invalidateQueries({ queryKey }));
  }

  const { openExactAlarmSettings } = push;
  return {
    permission,
    /** Shows the system prompt, unless it has been permanently denied or granted. */
    requestPermission: () => {
      if (permission === 'undetermined') runAndRefresh(push.requestPermission());
    },
    /** Shows the system prompt, or the system settings once the prompt was denied. */
    enableNotifications: () =>
      runAndRefresh(permission === 'denied' ? push.openSettings() : push.requestPermission()),
    openSettings: () => runAndRefresh(push.openSettings()),
    openExactAlarmSettings:
      openExactAlarmSettings && (() => runAndRefresh(openExactAlarmSettings())),
  };
}
