import { usePreferenceStore } from '@/stores/preferenceStore';

import { browserPush } from './browserPush';
import { fakeBilling } from '../billing/fakeBilling';

/** Lets the browser's console or a test change the theme, the store and the push permission. */
const previewControls = {
  billing: fakeBilling,
  push: browserPush,
  setTheme: usePreferenceStore.getState().setTheme,
};

export type PreviewControls = typeof previewControls;

Object.assign(globalThis, { previewControls });
