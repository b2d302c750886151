import type {
  SymptomResponse,
  TimelineEntryResponse,
  TimelinePage,
  WeightCreation,
  WeightInput,
  WeightPage,
  WeightResponse,
} from '@/network/generated';

import {
  createId,
  paginateItems,
  requireItem,
  type Handlers,
  type StandInRequest,
} from '../routing';
import { requirePet } from './pets';

export function buildTimelineEntry(
  fields: Partial<TimelineEntryResponse> & { petId: string },
): TimelineEntryResponse {
  return {
    id: createId(),
    kind: 'weight',
    occurredOn: '2026-12-12',
    title: 'Weight',
    detail: null,
    triage: null,
    weightKg: null,
    mediaId: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

function listEntries(request: StandInRequest, kinds: string | string[] = []) {
  const pet = requirePet(request);
  return request.state.timelineEntries
    .filter(({ petId, kind }) => petId === pet.id && (kinds.length === 0 || kinds.includes(kind)))
    .sort((first, second) => second.occurredOn.localeCompare(first.occurredOn));
}

function requireWeight({ state, params }: StandInRequest): TimelineEntryResponse {
  return requireItem(state.timelineEntries, params.weightId);
}

/** A weight is stored only as its timeline entry. */
export const timelineHandlers: Handlers = {
  'GET /pets/:petId/timeline': (request): TimelinePage => ({
    ...paginateItems(listEntries(request, request.params.kind), request),
    hiddenEntryCount: request.state.hiddenRowCount,
  }),

  'GET /symptoms/:symptomId': ({ state, params }): SymptomResponse =>
    requireItem(state.symptoms, params.symptomId),

  'GET /pets/:petId/weights': (request): WeightPage => {
    const weights = listEntries(request, ['weight']).map(({ id, petId, weightKg, occurredOn }) => ({
      id,
      petId,
      kg: weightKg ?? 0,
      measuredOn: occurredOn,
    }));
    return paginateItems(weights, request);
  },

  'POST /pets/:petId/weights': (request: StandInRequest<WeightCreation>): WeightResponse => {
    const { kg, measuredOn } = request.body;
    const petId = requirePet(request).id;
    const entry = buildTimelineEntry({ petId, weightKg: kg, occurredOn: measuredOn });
    request.state.timelineEntries.unshift(entry);
    return { id: entry.id, petId, kg, measuredOn };
  },

  'PUT /weights/:weightId': (request: StandInRequest<WeightInput>) => {
    const { kg: weightKg, measuredOn: occurredOn } = request.body;
    Object.assign(requireWeight(request), { weightKg, occurredOn });
  },

  'DELETE /weights/:weightId': (request) => {
    const { timelineEntries } = request.state;
    timelineEntries.splice(timelineEntries.indexOf(requireWeight(request)), 1);
  },
};
