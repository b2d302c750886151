import { Stack } from 'expo-router';

import { AppProviders } from '@/components/app/AppProviders';
import { useSessionStore } from '@/stores/sessionStore';

export default function RootLayout() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
    </AppProviders>
  );
}
