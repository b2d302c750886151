import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useSessionStore } from '@/stores/sessionStore';

import { DiscardDialog } from './DiscardDialog';

/** Asks before the back button, the back gesture or Android's back key removes the screen. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }) {
  const navigation = useNavigation();
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled && isSignedIn, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <DiscardDialog
      isOpen={blockedAction !== null}
      onDiscard={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
