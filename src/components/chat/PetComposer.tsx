import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { sizes } from '@/design/tokens';
import { useSendMessage } from '@/hooks/useSendMessage';
import type { PetResponse } from '@/network/generated';

import { Composer } from './Composer';
import { ToolMenu } from './ToolMenu';
import { useComposerAttachments } from './useComposerAttachments';

// A longer name would wrap the placeholder.
const MAX_PLACEHOLDER_NAME_LENGTH = { narrow: 5, regular: 10 };

export function PetComposer({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation('chat');
  const sendMessage = useSendMessage();
  const windowSize = useWindowDimensions().width < sizes.narrowWindow ? 'narrow' : 'regular';
  const { files, hasOnlyDocuments, clearFiles, renderButtons, previews } = useComposerAttachments();

  function getPlaceholder(): string {
    if (files.length > 0) return t('composer.notePlaceholder');
    return pet.name.length > MAX_PLACEHOLDER_NAME_LENGTH[windowSize]
      ? t('composer.shortPlaceholder')
      : t('composer.placeholder', { name: pet.name });
  }

  function sendDraft(text: string) {
    // The tool files every attachment as a record, which a photo of the pet is not.
    sendMessage(pet.id, { text, files, tool: hasOnlyDocuments ? 'record' : undefined });
    clearFiles();
  }

  return (
    <>
      {previews}
      <Composer
        placeholder={getPlaceholder()}
        leading={<ToolMenu pet={pet} />}
        renderAccessories={renderButtons}
        hasAttachments={files.length > 0}
        onSend={sendDraft}
      />
    </>
  );
}
