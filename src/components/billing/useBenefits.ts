import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { useSelectedPet } from '@/hooks/usePets';

/** What every paid plan adds. */
export function useBenefits(): { icon: IconName; title: string }[] {
  const { t } = useTranslation('billing', { keyPrefix: 'benefits' });
  const name = useSelectedPet()?.name ?? t('unnamedPet');
  return [
    { icon: 'scan', title: t('healthCheck') },
    { icon: 'videocam', title: t('liveCheck') },
    { icon: 'nutrition', title: t('nutrition', { name }) },
    { icon: 'time', title: t('history') },
  ];
}
