import { Stack } from 'expo-router';

import { OfflinePreloader } from '@/components/app/OfflinePreloader';
import { ReminderServices } from '@/components/reminders/ReminderServices';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useEntitlementSync } from '@/hooks/useSubscription';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  useEntitlementSync();
  useLiveUpdates();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
      <OfflinePreloader />
      <ReminderServices />
    </>
  );
}
