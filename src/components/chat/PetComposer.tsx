import { useTranslation } from 'react-i18next';

import { useSendMessage } from '@/hooks/useSendMessage';
import type { PetResponse } from '@/network/generated';

import { Composer } from './Composer';
import { ToolMenu } from './ToolMenu';

// A longer name would wrap the placeholder on a narrow phone.
const MAX_PLACEHOLDER_NAME_LENGTH = 10;

export function PetComposer({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation('chat');
  const sendMessage = useSendMessage();
  const { name } = pet;
  return (
    <Composer
      placeholder={
        name.length > MAX_PLACEHOLDER_NAME_LENGTH
          ? t('composer.shortPlaceholder')
          : t('composer.placeholder', { name })
      }
      leading={<ToolMenu pet={pet} />}
      onSend={(text) => sendMessage(pet.id, { text })}
    />
  );
}
