import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { setApiUrl } from '@/network/apiClient';
import { PlatformServicesContext, type PlatformServices } from '@/platform/PlatformServices';
import { observeDeviceState } from '@/query/deviceState';

/** Starts the app on `services`. Each entry point calls this once. */
export function registerApp(services: PlatformServices): void {
  void SplashScreen.preventAutoHideAsync();
  setApiUrl(services.apiUrl);
  observeDeviceState(services.connectivity);

  const routes = require.context('../app', true, /\.tsx$/);
  registerRootComponent(function App() {
    return (
      <PlatformServicesContext value={services}>
        <ExpoRoot context={routes} />
      </PlatformServicesContext>
    );
  });
}
