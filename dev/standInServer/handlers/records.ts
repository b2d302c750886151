import type {
  ProfileOfferAnswer,
  RecordCreation,
  RecordItem,
  RecordPage,
  RecordResponse,
  RecordUpdate,
} from '@/network/generated';

import {
  createId,
  paginateItems,
  requireItem,
  type Handlers,
  type StandInRequest,
} from '../routing';
import { buildMedia } from './media';
import { requirePet } from './pets';

export function buildRecordItem(fields: Partial<RecordItem> = {}): RecordItem {
  return {
    name: 'ALT',
    value: '60',
    unit: 'U/L',
    rangeLow: 10,
    rangeHigh: 125,
    flag: null,
    reviewReason: null,
    numericValue: Number(fields.value ?? 60),
    testName: null,
    explanation: null,
    flagExplanation: null,
    trend: [],
    ...fields,
  };
}

export function buildRecord(fields: Partial<RecordResponse> & { petId: string }): RecordResponse {
  return {
    id: createId(),
    type: 'lab',
    title: 'Blood chemistry',
    detail: null,
    fileRef: buildMedia(),
    additionalFileRefs: [],
    recordDate: '2026-12-12',
    listedOn: '2026-12-12',
    clinic: 'Elm Street Veterinary',
    parseStatus: 'parsed',
    parseFailure: null,
    needsReview: false,
    createdAt: new Date().toISOString(),
    extracted: { items: [] },
    vaccines: [],
    allergies: [],
    isAllergyBloodTest: false,
    weightKg: null,
    reviewReasons: { recordDate: null, clinic: null, weightKg: null },
    profileOffer: null,
    ...fields,
  };
}

function requireRecord({ state, params }: StandInRequest): RecordResponse {
  return requireItem(state.records, params.recordId);
}

export const recordHandlers: Handlers = {
  'GET /pets/:petId/records': (request): RecordPage => {
    const { type, search = '' } = request.params;
    const records = request.state.records.filter(
      (record) =>
        record.petId === requirePet(request).id &&
        (!type || record.type === type) &&
        record.title.toLowerCase().includes(search.toLowerCase()),
    );
    return { ...paginateItems(records, request), hiddenRecordCount: request.state.hiddenRowCount };
  },

  'POST /pets/:petId/records': (request: StandInRequest<RecordCreation>): RecordResponse => {
    const { mediaId, additionalMediaIds = [] } = request.body;
    const record = buildRecord({
      petId: requirePet(request).id,
      fileRef: requireItem(request.state.media, mediaId),
      additionalFileRefs: additionalMediaIds.map((id) => requireItem(request.state.media, id)),
      type: 'other',
      title: 'Document',
      parseStatus: 'pending',
    });
    request.state.records.unshift(record);
    return record;
  },

  'GET /records/:recordId': requireRecord,

  'PATCH /records/:recordId': (request: StandInRequest<RecordUpdate>): RecordResponse => {
    const { items, ...fields } = request.body;
    const extracted = items && { extracted: { items: items.map(buildRecordItem) } };
    return Object.assign(requireRecord(request), fields, extracted);
  },

  'POST /records/:recordId/parse': (request): RecordResponse =>
    Object.assign(requireRecord(request), { parseStatus: 'pending', parseFailure: null }),

  'POST /records/:recordId/profile-offer': (
    request: StandInRequest<ProfileOfferAnswer>,
  ): RecordResponse => Object.assign(requireRecord(request), { profileOffer: null }),

  'DELETE /records/:recordId': (request) => {
    const { records } = request.state;
    records.splice(records.indexOf(requireRecord(request)), 1);
  },
};
