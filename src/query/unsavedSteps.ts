import type { QueryClient } from '@tanstack/react-query';
import { differenceInHours } from 'date-fns/differenceInHours';

import { isRefusal } from '@/network/ApiError';
import type { AreaAnswers } from '@/network/generated';
import { saveDraftStep } from '@/services/healthCheckService';

import { queryKeys } from './queryKeys';

// An older answer no longer describes the pet, and could report an emergency that has passed.
const MAX_AGE_HOURS = 24;

/** A step of a 360° Check that the server has not confirmed. The offline cache stores it. */
export interface UnsavedStep {
  step: AreaAnswers;
  changedAt: string;
}

function updateSteps(
  queryClient: QueryClient,
  petId: string,
  update: (steps: UnsavedStep[]) => UnsavedStep[],
): void {
  queryClient.setQueryData<UnsavedStep[]>(queryKeys.unsavedSteps(petId), (steps = []) =>
    update(steps),
  );
}

/** Replaces the unsaved step of the same area. */
export function addUnsavedStep(queryClient: QueryClient, petId: string, added: UnsavedStep): void {
  updateSteps(queryClient, petId, (steps) => [
    ...steps.filter(({ step }) => step.area !== added.step.area),
    added,
  ]);
}

export function clearUnsavedSteps(queryClient: QueryClient, petId: string): void {
  updateSteps(queryClient, petId, () => []);
}

/** Saves `sent`, and keeps a newer change of its area as unsaved. */
export async function sendUnsavedStep(queryClient: QueryClient, petId: string, sent: UnsavedStep) {
  await saveDraftStep(petId, sent.step);
  updateSteps(queryClient, petId, (steps) =>
    steps.filter(
      ({ step, changedAt }) => step.area !== sent.step.area || changedAt !== sent.changedAt,
    ),
  );
}

/** Saves the recent steps that an earlier run could not save. A refused step is skipped. */
export async function sendUnsavedSteps(queryClient: QueryClient, petId: string): Promise<void> {
  const steps = queryClient.getQueryData<UnsavedStep[]>(queryKeys.unsavedSteps(petId)) ?? [];
  for (const step of steps) {
    if (differenceInHours(new Date(), step.changedAt) >= MAX_AGE_HOURS) continue;
    await sendUnsavedStep(queryClient, petId, step).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
    });
  }
}
