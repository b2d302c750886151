import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyButton } from '@/components/emergency/EmergencyButton';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';

/** The frame of the states that show no camera. */
export function LiveCheckFrame({ children, footer }: { children: ReactNode; footer?: ReactNode }) {
  const { t } = useTranslation('liveCheck');
  return (
    <Screen
      header={<BackHeader title={t('title')} actions={<EmergencyButton />} />}
      footer={footer}
      isOfflinePillHidden
    >
      {children}
    </Screen>
  );
}
