import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionStore } from '@/stores/sessionStore';

import { ConfirmDialog } from './ConfirmDialog';

/** Asks before the back button, the back gesture or Android's back key removes the screen. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled && isSignedIn, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
