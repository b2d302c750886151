import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/ui/Toast';
import { fontAssets } from '@/design/fonts';
import { useTheme } from '@/design/theme';
import { useSessionPersistence } from '@/hooks/useSessionPersistence';
import { i18n } from '@/i18n';
import { AccountQueryProvider } from '@/query/AccountQueryProvider';
import { OutboxProvider } from '@/query/OutboxProvider';

import { CrashScreen } from './CrashScreen';

/** Keeps the splash screen up until the fonts and the session are loaded. */
export function AppProviders({ children }: { children: ReactNode }) {
  const { scheme, colors } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useSessionPersistence();
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationColors = { ...baseTheme.colors, background: colors.background };
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <AccountQueryProvider>
              <OutboxProvider>
                <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
              </OutboxProvider>
            </AccountQueryProvider>
            <ToastHost />
          </ThemeProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
