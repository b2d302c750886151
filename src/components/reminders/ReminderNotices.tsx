import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import type { PetResponse } from '@/network/generated';

export function ArchivedPetNotice({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation('reminders');
  return (
    <Notice tone="neutral" icon="archive-outline">
      {t(pet.archiveReason === 'downgrade' ? 'downgraded' : 'archived', { name: pet.name })}
    </Notice>
  );
}

export function NotificationsOffNotice() {
  const { t } = useTranslation('reminders');
  const { permission, enableNotifications } = useNotificationPermission();
  if (!permission || permission === 'granted') return null;
  return (
    <Notice
      tone="neutral"
      icon="notifications-off-outline"
      actions={<Chip label={t('notifications.turnOn')} onPress={enableNotifications} />}
    >
      {t('notifications.off')}
    </Notice>
  );
}
