import type {
  PetCreation,
  PetDraftOutput,
  PetDraftRequest,
  PetDraftResponse,
  PetResponse,
  PetUpdate,
} from '@/network/generated';

import { createId, requireItem, requireUser, type Handlers, type StandInRequest } from '../routing';

export function buildPet(fields: Partial<PetResponse> & { ownerId: string }): PetResponse {
  return {
    id: createId(),
    name: 'Luna',
    species: 'dog',
    breed: null,
    birthDate: null,
    ageEstimateMonths: null,
    ageMonths: null,
    sex: 'unknown',
    neutered: null,
    allergies: [],
    conditions: [],
    weightKg: null,
    photoId: null,
    status: 'active',
    archiveReason: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function buildPetDraft(fields: Partial<PetDraftOutput> = {}): PetDraftOutput {
  return {
    name: null,
    species: null,
    breed: null,
    birthDate: null,
    ageEstimateMonths: null,
    sex: null,
    neutered: null,
    weightKg: null,
    allergies: [],
    conditions: [],
    askedField: null,
    skippedFields: [],
    ...fields,
  };
}

function listPets(request: StandInRequest): PetResponse[] {
  const user = requireUser(request);
  return request.state.pets.filter((pet) => pet.ownerId === user.id);
}

/** Returns the caller's pet that the path's `:petId` names. */
export function requirePet(request: StandInRequest): PetResponse {
  return requireItem(listPets(request), request.params.petId);
}

export const petHandlers: Handlers = {
  'GET /pets': listPets,

  'POST /pets': (request: StandInRequest<PetCreation>) => {
    const { body, state } = request;
    const pet = buildPet({ ...body, sex: body.sex ?? 'unknown', ownerId: requireUser(request).id });
    state.pets.push(pet);
    return pet;
  },

  'PATCH /pets/:petId': (request: StandInRequest<PetUpdate>) =>
    Object.assign(requirePet(request), request.body),

  'POST /pets/:petId/archive': (request) =>
    Object.assign(requirePet(request), { status: 'archived', archiveReason: 'owner' }),

  'POST /pets/:petId/restore': (request) =>
    Object.assign(requirePet(request), { status: 'active', archiveReason: null }),

  'DELETE /pets/:petId': (request) => {
    const { state } = request;
    const { id } = requirePet(request);
    state.pets = state.pets.filter((pet) => pet.id !== id);
    state.reminders = state.reminders.filter(({ petId }) => petId !== id);
  },

  'POST /pet-drafts': ({ state, body }: StandInRequest<PetDraftRequest>): PetDraftResponse => ({
    draft: buildPetDraft(body.draft ?? {}),
    replyText: 'Got it.',
    followUp: null,
    isComplete: false,
    triage: null,
    emergencyAnswer: null,
    hasSymptom: false,
    ...state.scriptedDraftReplies.shift(),
  }),
};
