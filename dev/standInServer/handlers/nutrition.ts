import type {
  LabelReading,
  NutritionScanCreation,
  NutritionScanPage,
  NutritionScanResponse,
  ScannedIngredient,
} from '@/network/generated';

import {
  createId,
  paginateItems,
  requireItem,
  type Handlers,
  type StandInRequest,
} from '../routing';
import { buildMessage } from './messages';
import { requirePet } from './pets';

export const LABEL_PHOTO_TEXT = 'Lamb, brown rice, peas';

export function buildIngredient(
  fields: Partial<ScannedIngredient> & { name: string },
): ScannedIngredient {
  return {
    parentName: null,
    rating: 'good',
    reason: 'A scripted reason.',
    hasAllergyConflict: false,
    isRecognized: true,
    isSupplement: false,
    citationIndexes: [],
    ...fields,
  };
}

export function buildNutritionScan(
  fields: Partial<NutritionScanResponse> & { petId: string },
): NutritionScanResponse {
  return {
    id: createId(),
    productName: null,
    ingredientsText: 'Lamb',
    verdict: 'suitable',
    headline: 'A good fit for Luna',
    ingredients: [buildIngredient({ name: 'Lamb' })],
    notes: [],
    citations: [],
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export const nutritionHandlers: Handlers = {
  'POST /label-readings': (): LabelReading => ({ ingredientsText: LABEL_PHOTO_TEXT }),

  'POST /pets/:petId/nutrition-scans': (
    request: StandInRequest<NutritionScanCreation>,
  ): NutritionScanResponse => {
    const { state, body } = request;
    const petId = requirePet(request).id;
    const scan = buildNutritionScan({
      petId,
      productName: body.productName || null,
      ingredientsText: body.ingredientsText ?? LABEL_PHOTO_TEXT,
    });
    const title = scan.productName ?? 'Food check';
    const card = { kind: 'nutritionScan', id: scan.id, title, detail: null } as const;
    state.nutritionScans.unshift(scan);
    state.messages.push(buildMessage({ petId, tool: 'nutrition', card }));
    return scan;
  },

  'GET /pets/:petId/nutrition-scans': (request): NutritionScanPage => {
    const pet = requirePet(request);
    const scans = request.state.nutritionScans.filter(({ petId }) => petId === pet.id);
    return paginateItems(scans, request);
  },

  'GET /nutrition-scans/:scanId': ({ state, params }): NutritionScanResponse =>
    requireItem(state.nutritionScans, params.scanId),

  'DELETE /nutrition-scans/:scanId': ({ state, params }): void => {
    state.nutritionScans = state.nutritionScans.filter(({ id }) => id !== params.scanId);
  },
};
