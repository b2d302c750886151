import { Stack } from 'expo-router';

import { OfflinePreloader } from '@/components/app/OfflinePreloader';
import { EmergencyAnswerOpener } from '@/components/chat/EmergencyAnswerOpener';
import { ReminderServices } from '@/components/reminders/ReminderServices';
import { PendingDeletionDialog } from '@/components/settings/PendingDeletion';
import { useDeletedPetCleanup } from '@/hooks/useDeletedPetCleanup';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useSharedFileCleanup } from '@/hooks/useSharing';
import { useEntitlementSync } from '@/hooks/useSubscription';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  useEntitlementSync();
  useLiveUpdates();
  useDeletedPetCleanup();
  useSharedFileCleanup();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
      <EmergencyAnswerOpener />
      <OfflinePreloader />
      <ReminderServices />
      <PendingDeletionDialog />
    </>
  );
}
