import { useTranslation } from 'react-i18next';

import { callPhoneNumber } from '@/components/emergency/callPhoneNumber';
import { Chip } from '@/components/ui/Chip';
import { useAccount } from '@/hooks/useAccount';

/** Renders nothing until the owner has saved their vet's number. */
export function CallVetChip() {
  const { t } = useTranslation('settings');
  const phone = useAccount().data?.vetPhone;
  if (!phone) return null;
  return <Chip label={t('vet.call')} icon="call-outline" onPress={() => callPhoneNumber(phone)} />;
}
