import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { MAX_MESSAGE_LENGTH } from '@/config/limits';
import { hasErrorCode } from '@/network/ApiError';
import type { PetDraftOutput, PetDraftResponse, Species } from '@/network/generated';
import { updatePetDraft } from '@/services/petService';
import { resetPetIntake, usePetIntakeStore, type IntakeEntry } from '@/stores/petIntakeStore';

import { useIsOnline } from './useIsOnline';
import { useCreatePet } from './usePets';
import { useSendMessage } from './useSendMessage';

export type SavableDraft = PetDraftOutput & { name: string; species: Species };

export function isSavable(draft: PetDraftOutput | null): draft is SavableDraft {
  return Boolean(draft?.name && draft.species);
}

const TURN_MUTATION_KEY = ['petIntake'];

function appendOwnerText(text: string): void {
  usePetIntakeStore.setState(({ entries, question, unansweredTexts }) => {
    const asked: IntakeEntry[] = question ? [{ type: 'assistant', text: question.text }] : [];
    return {
      entries: [...entries, ...asked, { type: 'owner', text }],
      question: null,
      unansweredTexts: [...unansweredTexts, text],
    };
  });
}

function applyReply(reply: PetDraftResponse, sentTexts: string[]): void {
  const { draft, replyText, followUp, emergencyAnswer, hasSymptom } = reply;
  const { entries, symptomTexts, unansweredTexts } = usePetIntakeStore.getState();
  // A save or a sign-out reset the conversation during the request.
  if (entries.length === 0) return;
  usePetIntakeStore.setState({
    draft,
    question: { text: replyText, followUp },
    entries: emergencyAnswer
      ? [...entries, { type: 'emergency', answer: emergencyAnswer }]
      : entries,
    symptomTexts: hasSymptom ? [...symptomTexts, sentTexts.join('\n')] : symptomTexts,
    unansweredTexts: unansweredTexts.slice(sentTexts.length),
  });
}

/** The longest prefix of `texts` that fits in one request. */
function takeBatch(texts: string[]): string[] {
  const isTooLong = texts.length > 1 && texts.join('\n').length > MAX_MESSAGE_LENGTH;
  return isTooLong ? takeBatch(texts.slice(0, -1)) : texts;
}

function applyFailure(error: Error, sentTexts: string[]): void {
  const { entries, unansweredTexts } = usePetIntakeStore.getState();
  if (entries.length === 0) return;
  // An invalid text would fail each later request that carried it.
  const droppedCount = hasErrorCode(error, 'invalid_request') ? sentTexts.length : 0;
  usePetIntakeStore.setState({ error, unansweredTexts: unansweredTexts.slice(droppedCount) });
}

/** Sends every unanswered text, so that one whose request failed goes out with the next. */
async function runTurn(): Promise<void> {
  const { entries, draft, question, unansweredTexts } = usePetIntakeStore.getState();
  const isAnswered = question !== null && unansweredTexts.length === 0;
  if (isAnswered || entries.length === 0) return;

  const texts = takeBatch(unansweredTexts);
  usePetIntakeStore.setState({ error: null });
  try {
    applyReply(await updatePetDraft({ text: texts.join('\n'), draft }), texts);
  } catch (error) {
    return applyFailure(error as Error, texts);
  }
  if (texts.length < unansweredTexts.length) await runTurn();
}

function useIntakeTurn() {
  // The scope runs one turn at a time, so that each carries the draft of the turn before it.
  return useMutation({
    mutationKey: TURN_MUTATION_KEY,
    scope: { id: 'petIntake' },
    mutationFn: runTurn,
  });
}

export function useIntakeConversation() {
  const { mutate } = useIntakeTurn();
  const error = usePetIntakeStore((state) => state.error);
  const isOnline = useIsOnline();

  const resendAfterNetworkError = useEffectEvent(() => {
    if (hasErrorCode(error, 'network_unreachable')) mutate();
  });
  useEffect(() => {
    if (isOnline) resendAfterNetworkError();
  }, [isOnline]);

  return {
    isPending: useIsMutating({ mutationKey: TURN_MUTATION_KEY }) > 0,
    error,
    sendText: (text: string) => {
      appendOwnerText(text);
      mutate();
    },
    retry: () => mutate(),
  };
}

/** Returns the function that applies the owner's edits and asks for the next open question. */
export function useEditDraft(): (changes: Partial<PetDraftOutput>) => void {
  const turn = useIntakeTurn();
  return (changes) => {
    usePetIntakeStore.setState(({ draft }) => ({
      draft: draft && { ...draft, ...changes, askedField: null },
      question: null,
    }));
    turn.mutate();
  };
}

export function useSaveDraft() {
  const createPet = useCreatePet();
  const sendMessage = useSendMessage();
  return useMutation({
    mutationFn: ({ askedField, skippedFields, ...pet }: SavableDraft) => createPet.mutateAsync(pet),
    onSuccess: (pet, draft) => {
      const { symptomTexts, unansweredTexts } = usePetIntakeStore.getState();
      for (const text of [...symptomTexts, ...unansweredTexts]) sendMessage(pet.id, { text });
      resetPetIntake();
      const hasAnswered = draft.conditions.length > 0 || draft.skippedFields.includes('conditions');
      if (!hasAnswered) usePetIntakeStore.setState({ healthQuestionPetId: pet.id });
    },
  });
}
