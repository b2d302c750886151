import { Linking } from 'react-native';

import { showToast } from './Toast';

/** Opens `url` in the app that handles it, and shows `failureText` if there is none. */
export function openLink(url: string, failureText: string): void {
  Linking.openURL(url).catch(() => showToast(failureText, 'error'));
}
