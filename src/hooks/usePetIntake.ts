import { useMutation } from '@tanstack/react-query';

import type { PetDraftOutput, PetDraftResponse, Species } from '@/network/generated';
import { updatePetDraft } from '@/services/petService';
import { resetPetIntake, usePetIntakeStore, type IntakeEntry } from '@/stores/petIntakeStore';

import { useCreatePet } from './usePets';
import { useSendMessage } from './useSendMessage';

export type SavableDraft = PetDraftOutput & { name: string; species: Species };

export function isSavable(draft: PetDraftOutput | null): draft is SavableDraft {
  return Boolean(draft?.name && draft.species);
}

function appendOwnerText(text: string): void {
  usePetIntakeStore.setState(({ entries, question }) => {
    const asked: IntakeEntry[] = question ? [{ type: 'assistant', text: question.text }] : [];
    return { entries: [...entries, ...asked, { type: 'owner', text }], question: null };
  });
}

function applyReply(reply: PetDraftResponse, ownerText: string): void {
  const { draft, replyText, followUp, emergencyAnswer, hasSymptom } = reply;
  usePetIntakeStore.setState(({ entries, symptomTexts }) => ({
    draft,
    question: { text: replyText, followUp },
    entries: emergencyAnswer
      ? [...entries, { type: 'emergency', answer: emergencyAnswer }]
      : entries,
    symptomTexts: hasSymptom ? [...symptomTexts, ownerText] : symptomTexts,
  }));
}

function useIntakeTurn() {
  return useMutation({
    // One turn at a time, so that each request carries the draft of the turn before it.
    scope: { id: 'petIntake' },
    mutationFn: (text: string) =>
      updatePetDraft({ text, draft: usePetIntakeStore.getState().draft }),
    onSuccess: applyReply,
  });
}

export function useIntakeConversation() {
  const { mutate, variables, isPending, error } = useIntakeTurn();
  return {
    isPending,
    error,
    sendText: (text: string) => {
      appendOwnerText(text);
      // A text whose request failed is sent again with the next one, so that it is not lost.
      mutate(error ? `${variables}\n${text}` : text);
    },
    retry: () => mutate(variables ?? ''),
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
    turn.mutate('');
  };
}

export function useSaveDraft() {
  const createPet = useCreatePet();
  const sendMessage = useSendMessage();
  return useMutation({
    mutationFn: ({ askedField, skippedFields, ...pet }: SavableDraft) => createPet.mutateAsync(pet),
    onSuccess: (pet, draft) => {
      for (const text of usePetIntakeStore.getState().symptomTexts) sendMessage(pet.id, { text });
      resetPetIntake();
      const hasAnswered = draft.conditions.length > 0 || draft.skippedFields.includes('conditions');
      if (!hasAnswered) usePetIntakeStore.setState({ healthQuestionPetId: pet.id });
    },
  });
}
