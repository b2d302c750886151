import { focusManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import { observeDeviceState } from '@/query/deviceState';

function reportAppState(status: AppStateStatus): void {
  observeDeviceState({ subscribe: () => () => undefined });
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status);
}

it('stays focused under a system prompt', () => {
  reportAppState('inactive');

  expect(focusManager.isFocused()).toBe(true);
});

it('loses focus in the background', () => {
  reportAppState('background');

  expect(focusManager.isFocused()).toBe(false);
});
