import type {
  AnswerContent,
  BodyArea,
  ComparedArea,
  HealthCheckCreation,
  HealthCheckDraftResponse,
  HealthCheckResponse,
  PhotoQuality,
  StepAnswers,
} from '@/network/generated';

import { createId, requireItem, type Handlers, type StandInRequest } from '../routing';
import { buildMessage } from './messages';
import { requirePet } from './pets';

const AREAS: [BodyArea, string][] = [
  ['noseMouth', 'Nose and mouth'],
  ['eyes', 'Eyes'],
  ['ears', 'Ears'],
  ['skinCoat', 'Skin and coat'],
  ['limbsPaws', 'Limbs and paws'],
  ['tailRear', 'Tail and rear'],
];

export const EMERGENCY_ANSWER: AnswerContent = buildMessage({
  petId: '',
  text: 'Phone ahead so the clinic is ready.',
  triage: 'emergency',
});

/** A first check with full marks. `areaFields` overrides the fields of single areas. */
export function buildHealthCheck(
  fields: Partial<HealthCheckResponse> & { petId: string },
  areaFields: Partial<Record<BodyArea, Partial<ComparedArea>>> = {},
): HealthCheckResponse {
  return {
    id: createId(),
    total: 60,
    areas: AREAS.map(([area, title]) => ({
      area,
      title,
      topic: title.toLowerCase(),
      score: 10,
      change: fields.comparison ? 0 : null,
      notes: '',
      symptomText: '',
      findings: [],
      background: [],
      timeWindow: null,
      photoId: null,
      photoRef: null,
      photoNote: null,
      previousPhotoId: null,
      ...areaFields[area],
    })),
    weakestArea: null,
    citations: [],
    emergencyAnswer: null,
    comparison: null,
    isComparisonHidden: false,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export const healthCheckHandlers: Handlers = {
  'GET /pets/:petId/health-check-draft': ({ state }): HealthCheckDraftResponse => ({
    steps: AREAS.map(([area, title]) => ({
      area,
      title,
      instructions: 'Take a close look.',
      photoHint: 'Fill the frame',
      questions: [
        {
          id: `${area}Urgent`,
          text: 'Is it urgent?',
          hint: null,
          emergencyAnswer: EMERGENCY_ANSWER,
        },
        { id: `${area}Sore`, text: 'Is it sore?', hint: null, emergencyAnswer: null },
      ],
      answers: {},
      photoId: null,
      ...state.draftSteps[area],
    })),
  }),

  'PUT /pets/:petId/health-check-draft/:area': (request: StandInRequest<StepAnswers>) => {
    request.state.draftSteps[request.params.area as BodyArea] = request.body;
  },

  'DELETE /pets/:petId/health-check-draft': ({ state }) => {
    state.draftSteps = {};
  },

  'POST /pets/:petId/health-checks': (request: StandInRequest<HealthCheckCreation>) => {
    const check = buildHealthCheck({ petId: requirePet(request).id });
    request.state.healthChecks.push(check);
    request.state.draftSteps = {};
    return check;
  },

  'GET /health-checks/:checkId': ({ state, params }) =>
    requireItem(state.healthChecks, params.checkId),

  'DELETE /health-checks/:checkId': ({ state, params }) => {
    state.healthChecks = state.healthChecks.filter(({ id }) => id !== params.checkId);
  },

  'GET /media/:mediaId/quality': ({ state }): PhotoQuality => ({
    problem: state.scriptedPhotoProblems.shift() ?? null,
  }),
};
