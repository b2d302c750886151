import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { usePremiumGate } from '@/components/billing/usePremiumGate';
import { useOpenAddPet } from '@/components/pets/useOpenAddPet';
import type { IconName } from '@/components/ui/Icon';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSendMessage } from '@/hooks/useSendMessage';
import { useIsPremiumLocked } from '@/hooks/useSubscription';
import type { PetResponse } from '@/network/generated';

export interface ChatTool {
  /** The dark card at the top, a row of the list, or a tile of the bottom row. */
  placement: 'hero' | 'row' | 'tile';
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Shows the Premium badge on a row. */
  isLocked?: boolean;
  isDisabled?: boolean;
  /** Runs after the menu has closed. */
  onSelect: () => void;
}

/** The entries of the "+" menu, in display order. */
export function useChatTools(pet: PetResponse, openAddRecord: () => void): ChatTool[] {
  const { t } = useTranslation([
    'chat',
    'healthCheck',
    'liveCheck',
    'nutrition',
    'pets',
    'records',
    'reminders',
  ]);
  const sendMessage = useSendMessage();
  const openAddPet = useOpenAddPet();
  const runWithPlan = usePremiumGate();
  const isLocked = useIsPremiumLocked();
  const isOnline = useIsOnline();
  return [
    {
      placement: 'hero',
      icon: 'pulse',
      title: t('tools.symptomCheck'),
      subtitle: t('tools.symptomCheckHint'),
      onSelect: () => sendMessage(pet.id, { text: '', tool: 'symptom' }),
    },
    {
      placement: 'row',
      icon: 'videocam',
      title: t('liveCheck:title'),
      subtitle: t(isOnline ? 'liveCheck:toolHint' : 'liveCheck:needsConnection'),
      isLocked,
      isDisabled: !isOnline,
      onSelect: () => runWithPlan('liveCheck', () => router.push('/live-check')),
    },
    {
      placement: 'row',
      icon: 'scan',
      title: t('healthCheck:title'),
      subtitle: t('healthCheck:toolHint'),
      isLocked,
      onSelect: () => runWithPlan('healthCheck', () => router.push('/health-check')),
    },
    {
      placement: 'row',
      icon: 'nutrition',
      title: t('nutrition:title'),
      subtitle: t('nutrition:toolHint'),
      isLocked,
      onSelect: () => runWithPlan('nutrition', () => router.push('/nutrition')),
    },
    {
      placement: 'tile',
      icon: 'document-attach-outline',
      title: t('records:add'),
      onSelect: openAddRecord,
    },
    {
      placement: 'tile',
      icon: 'paw-outline',
      title: t('pets:addPet'),
      onSelect: openAddPet,
    },
    {
      placement: 'tile',
      icon: 'alarm-outline',
      title: t('reminders:add'),
      onSelect: () =>
        router.push({ pathname: '/reminders/new', params: { petId: pet.id, origin: 'chat' } }),
    },
  ];
}
