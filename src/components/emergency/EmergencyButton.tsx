import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

/** The red header button that opens the emergency screen. */
export function EmergencyButton() {
  const { t } = useTranslation('emergency');
  return (
    <IconButton
      icon="medkit"
      tone="danger"
      label={t('open')}
      onPress={() => router.push('/emergency')}
    />
  );
}
