import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/design/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Returns a list's `refreshControl`. Its spinner shows for a pull, not for background refetches. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      // A refetch is paused while offline, and its promise stays pending until reconnection.
      refreshing={isRefreshing && isOnline}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
