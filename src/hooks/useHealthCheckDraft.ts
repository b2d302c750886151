import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { toAreaAnswers } from '@/domain/healthCheck';
import type { HealthCheckCreation, HealthCheckStep, StepQuestion } from '@/network/generated';
import { invalidateHistory } from '@/query/history';
import { queryKeys } from '@/query/queryKeys';
import {
  addUnsavedStep,
  clearUnsavedSteps,
  sendUnsavedStep,
  sendUnsavedSteps,
  type UnsavedStep,
} from '@/query/unsavedSteps';
import { discardDraft, fetchDraftSteps, finishHealthCheck } from '@/services/healthCheckService';

import { useIdempotentCreate } from './useIdempotentCreate';

// Writes to a draft run one at a time, so that a late answer cannot undo a newer one.
const DRAFT_SCOPE = { id: 'healthCheckDraft' };
const SAVE_STEP_KEY = ['saveHealthCheckStep'];

/**
 * The draft that a check starts from. Online, it waits for the server's copy, because the cached
 * one may have expired or been finished on another phone. With saves pending, the cache is newer.
 */
export function useHealthCheckDraft(petId: string) {
  const hasPendingSaves = useIsMutating({ mutationKey: SAVE_STEP_KEY }) > 0;
  const query = useQuery({
    queryKey: queryKeys.healthCheckDraft(petId),
    queryFn: async ({ client }) => {
      await sendUnsavedSteps(client, petId);
      return fetchDraftSteps(petId);
    },
    refetchOnMount: hasPendingSaves ? false : 'always',
    staleTime: Infinity,
  });
  const [isSettled, setIsSettled] = useState(false);
  if (!isSettled && query.fetchStatus !== 'fetching') setIsSettled(true);
  return { ...query, data: isSettled ? query.data : undefined };
}

/** Holds the steps being answered, and saves each change in the background. */
export function useDraftEditor(petId: string, initialSteps: HealthCheckStep[]) {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.healthCheckDraft(petId);
  const [steps, setSteps] = useState(initialSteps);
  // An upload can finish between a tap and the next render, and must not undo that answer.
  const latestSteps = useRef(initialSteps);
  const createCheck = useIdempotentCreate((body: HealthCheckCreation) =>
    finishHealthCheck(petId, body),
  );
  const emptySteps = initialSteps.map((step) => ({ ...step, answers: {}, photoId: null }));

  function storeSteps(newSteps: HealthCheckStep[]) {
    latestSteps.current = newSteps;
    setSteps(newSteps);
    queryClient.setQueryData(queryKey, newSteps);
  }

  const saveStep = useMutation({
    mutationKey: SAVE_STEP_KEY,
    mutationFn: (step: UnsavedStep) => sendUnsavedStep(queryClient, petId, step),
    scope: DRAFT_SCOPE,
    // An answer given offline is sent when the connection returns.
    networkMode: 'online',
  });

  const restart = useMutation({
    mutationFn: () => discardDraft(petId),
    scope: DRAFT_SCOPE,
    onSuccess: () => {
      clearUnsavedSteps(queryClient, petId);
      storeSteps(emptySteps);
    },
  });

  // It carries every step, so that a failed save loses nothing.
  const finish = useMutation({
    mutationFn: () => createCheck({ areas: steps.map(toAreaAnswers) }),
    scope: DRAFT_SCOPE,
    onSuccess: (check) => {
      clearUnsavedSteps(queryClient, petId);
      queryClient.setQueryData(queryKey, emptySteps);
      queryClient.setQueryData(queryKeys.healthCheck(check.id), check);
      invalidateHistory(queryClient, petId);
    },
  });

  function changeStep(oldStep: HealthCheckStep, changes: Partial<HealthCheckStep>) {
    const newStep = { ...oldStep, ...changes };
    storeSteps(latestSteps.current.map((step) => (step === oldStep ? newStep : step)));
    const unsavedStep = { step: toAreaAnswers(newStep), changedAt: new Date().toISOString() };
    addUnsavedStep(queryClient, petId, unsavedStep);
    saveStep.mutate(unsavedStep);
  }

  function setPhoto(stepIndex: number, photoId: string | null) {
    const step = latestSteps.current[stepIndex];
    if (step) changeStep(step, { photoId });
  }

  /** `questions` must belong to one step. */
  function answerQuestions(questions: StepQuestion[], isYes: boolean) {
    const newAnswers = Object.fromEntries(questions.map(({ id }) => [id, isYes]));
    const step = latestSteps.current.find((item) =>
      item.questions.some(({ id }) => id in newAnswers),
    );
    if (step) changeStep(step, { answers: { ...step.answers, ...newAnswers } });
  }

  return { steps, setPhoto, answerQuestions, hasSaveFailed: saveStep.isError, restart, finish };
}

export type DraftEditor = ReturnType<typeof useDraftEditor>;
