import { useTranslation } from 'react-i18next';

import { useSendMessage } from '@/hooks/useSendMessage';
import type { PetResponse } from '@/network/generated';

import { Composer } from './Composer';
import { ToolMenu } from './ToolMenu';

export function PetComposer({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation('chat');
  const sendMessage = useSendMessage();
  return (
    <Composer
      placeholder={t('composer.placeholder', { name: pet.name })}
      leading={<ToolMenu pet={pet} />}
      onSend={(text) => sendMessage(pet.id, { text })}
    />
  );
}
