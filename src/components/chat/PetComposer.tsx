import { useTranslation } from 'react-i18next';

import { useSendMessage } from '@/hooks/useSendMessage';
import type { PetResponse } from '@/network/generated';

import { Composer } from './Composer';
import { ToolMenu } from './ToolMenu';
import { useComposerAttachments } from './useComposerAttachments';

// A longer name would wrap the placeholder on a narrow phone.
const MAX_PLACEHOLDER_NAME_LENGTH = 10;

export function PetComposer({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation('chat');
  const sendMessage = useSendMessage();
  const { name } = pet;
  const { files, hasOnlyDocuments, clearFiles, buttons, previews } = useComposerAttachments();

  function sendDraft(text: string) {
    // The tool files every attachment as a record, which a photo of the pet is not.
    sendMessage(pet.id, { text, files, tool: hasOnlyDocuments ? 'record' : undefined });
    clearFiles();
  }

  return (
    <>
      {previews}
      <Composer
        placeholder={
          name.length > MAX_PLACEHOLDER_NAME_LENGTH
            ? t('composer.shortPlaceholder')
            : t('composer.placeholder', { name })
        }
        leading={<ToolMenu pet={pet} />}
        accessories={buttons}
        hasAttachments={files.length > 0}
        onSend={sendDraft}
      />
    </>
  );
}
