import AsyncStorage from '@react-native-async-storage/async-storage';
import { skipToken, useQuery, type QueryClient } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import { getAccountKey } from '@/query/accountStorage';
import { queryKeys } from '@/query/queryKeys';
import { updateTimeZone } from '@/services/reminderService';
import { useSessionStore } from '@/stores/sessionStore';

async function reportTimeZone(queryClient: QueryClient, userId: string): Promise<string | null> {
  const { timeZone } = getCalendars()[0];
  const storageKey = getAccountKey(userId, 'reportedTimeZone');
  // Comparing with the server's zone instead would let a tablet left at home undo a trip.
  if (timeZone && timeZone !== (await AsyncStorage.getItem(storageKey))) {
    await updateTimeZone(timeZone);
    await AsyncStorage.setItem(storageKey, timeZone);
    void queryClient.invalidateQueries({ queryKey: queryKeys.reminders() });
  }
  return timeZone;
}

/**
 * Tells the server when this device's time zone has changed. It is a query, so it runs at launch,
 * when the app returns to the foreground and on reconnection.
 */
export function useTimeZoneSync(): void {
  const userId = useSessionStore((state) => state.session?.userId);
  useQuery({
    queryKey: queryKeys.timeZone(),
    queryFn: userId ? ({ client }) => reportTimeZone(client, userId) : skipToken,
    staleTime: 0,
    meta: { isPersisted: false },
  });
}
