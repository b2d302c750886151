import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

/** For a screen whose top edge is dark in both themes. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
