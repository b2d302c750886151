import { StoredAttachments } from '@/components/media/Attachments';
import { HealthQuestionCard } from '@/components/pets/HealthQuestionCard';
import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Stack';
import { useSendMessage } from '@/hooks/useSendMessage';
import type { MessageResponse, PetResponse } from '@/network/generated';
import { usePetIntakeStore } from '@/stores/petIntakeStore';

import { Answer } from './Answer';
import { AnswerActions } from './AnswerActions';
import { FollowUpOptions } from './FollowUpOptions';
import { MessageCard } from './MessageCard';
import { OwnerBubble } from './OwnerBubble';

interface StoredMessageProps {
  pet: PetResponse;
  message: MessageResponse;
  isLast: boolean;
}

/** A saved message with everything that it carries. Only the last one can be replied to. */
export function StoredMessage({ pet, message, isLast }: StoredMessageProps) {
  const sendMessage = useSendMessage();
  const canReply = isLast && message.role === 'assistant' && pet.status === 'active';
  const followUp = canReply ? message.followUp : null;
  const isEmergency = message.triage === 'emergency';
  // The question must not compete with a follow-up question or with first aid.
  const asksHealthQuestion =
    usePetIntakeStore((state) => state.healthQuestionPetId === pet.id) &&
    canReply &&
    !followUp &&
    !isEmergency;
  const sendReply = (text: string) => sendMessage(pet.id, { text });

  // The attachments and the card show what the text is about, so only a verdict goes above them.
  const subject = (
    <>
      <StoredAttachments
        attachments={message.attachments}
        justify={message.role === 'user' ? 'flex-end' : 'flex-start'}
      />
      {message.card && <MessageCard card={message.card} />}
    </>
  );

  // An emergency's only option, "That’s not what I meant", sits beside the quoted words.
  const quoteActions =
    isEmergency &&
    followUp?.options.map(({ label }) => (
      <Chip key={label} label={label} onPress={() => sendReply(label)} />
    ));

  return (
    <Column gap="sm">
      {!message.triage && subject}
      {message.role === 'user' ? (
        <OwnerBubble text={message.text} tool={message.tool} />
      ) : (
        <Answer
          content={message}
          petName={message.otherSpecies ? null : pet.name}
          quoteActions={quoteActions}
        />
      )}
      {message.triage && subject}
      {followUp && !isEmergency && (
        <FollowUpOptions key={message.id} followUp={followUp} onSelect={sendReply} />
      )}
      {canReply && <AnswerActions pet={pet} message={message} />}
      {asksHealthQuestion && <HealthQuestionCard pet={pet} />}
    </Column>
  );
}
