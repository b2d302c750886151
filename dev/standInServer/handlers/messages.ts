import type {
  CheckIn,
  MessageCreation,
  MessageExchange,
  MessagePage,
  MessageResponse,
} from '@/network/generated';

import { createId, paginateItems, type Handlers, type StandInRequest } from '../routing';
import { requirePet } from './pets';

export const DEFAULT_ANSWER_TEXT = 'Thanks for telling me.';

export function buildMessage(
  fields: Partial<MessageResponse> & { petId: string },
): MessageResponse {
  return {
    id: createId(),
    role: 'assistant',
    text: DEFAULT_ANSWER_TEXT,
    leadText: '',
    photoObservation: null,
    sections: [],
    citations: [],
    triage: null,
    timeWindow: null,
    followUp: null,
    triggerQuote: null,
    isGeneralGuidance: false,
    offersEmergencyVet: false,
    offersPoisonLine: false,
    otherSpecies: null,
    profileSuggestions: [],
    tool: null,
    attachments: [],
    replyToId: null,
    card: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export const messageHandlers: Handlers = {
  'GET /pets/:petId/messages': (request): MessagePage => {
    const pet = requirePet(request);
    const messages = request.state.messages.filter(({ petId }) => petId === pet.id);
    return paginateItems(messages.reverse(), request);
  },

  'POST /pets/:petId/check-in': (request): CheckIn => {
    const fields = request.state.scriptedCheckIns.shift();
    if (!fields) return { message: null };
    const message = buildMessage({ petId: requirePet(request).id, ...fields });
    request.state.messages.push(message);
    return { message };
  },

  'POST /pets/:petId/messages': (request: StandInRequest<MessageCreation>): MessageExchange => {
    const { state, body } = request;
    const petId = requirePet(request).id;

    let userMessage = state.messages.find(({ id }) => id === body.id);
    if (!userMessage) {
      const { id, text, tool = null } = body;
      const attachments = state.media.filter((media) => body.attachmentIds?.includes(media.id));
      userMessage = buildMessage({ id, petId, role: 'user', text, tool, attachments });
      state.messages.push(userMessage);
    }
    let assistantMessage = state.messages.find(({ replyToId }) => replyToId === body.id);
    if (!assistantMessage) {
      assistantMessage = buildMessage({
        petId,
        replyToId: body.id,
        ...state.scriptedAnswers.shift(),
      });
      state.messages.push(assistantMessage);
    }
    return { userMessage, assistantMessage };
  },
};
