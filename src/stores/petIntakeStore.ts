import { create } from 'zustand';

import type { AnswerContent, FollowUp, PetDraftOutput } from '@/network/generated';

import { onSessionEnd } from './sessionStore';

export type IntakeEntry =
  | { type: 'owner'; text: string }
  | { type: 'assistant'; text: string }
  | { type: 'emergency'; answer: AnswerContent };

interface PetIntakeState {
  /** The conversation before `question`. */
  entries: IntakeEntry[];
  /** The assistant's unanswered question. */
  question: { text: string; followUp: FollowUp | null } | null;
  draft: PetDraftOutput | null;
  /** The owner's messages that the server has not answered yet. */
  unansweredTexts: string[];
  /** The failure of the latest request. */
  error: Error | null;
  /** Messages that described a symptom, to be answered once the pet is saved. */
  symptomTexts: string[];
  /** The pet that was saved before its allergies and conditions were asked about. */
  healthQuestionPetId: string | null;
}

/** The add-pet conversation. It outlives its screen, so leaving loses nothing. */
export const usePetIntakeStore = create<PetIntakeState>(() => ({
  entries: [],
  question: null,
  draft: null,
  unansweredTexts: [],
  error: null,
  symptomTexts: [],
  healthQuestionPetId: null,
}));

export function resetPetIntake(): void {
  usePetIntakeStore.setState(usePetIntakeStore.getInitialState());
}

export function closeHealthQuestion(petId: string): void {
  if (usePetIntakeStore.getState().healthQuestionPetId !== petId) return;
  usePetIntakeStore.setState({ healthQuestionPetId: null });
}

onSessionEnd(resetPetIntake);
