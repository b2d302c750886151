import { Stack } from 'expo-router';

import { useLiveUpdates } from '@/hooks/useLiveUpdates';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  useLiveUpdates();
  return <Stack screenOptions={{ headerShown: false }} />;
}
