import { addDays } from 'date-fns/addDays';

import type {
  EmailSignInVerification,
  SignInResponse,
  UserResponse,
  UserUpdate,
} from '@/network/generated';

import {
  createId,
  requireUser,
  StandInError,
  type Handlers,
  type StandInRequest,
} from '../routing';
import type { StandInState } from '../state';

export const SIGN_IN_CODE = '246810';
const DELETION_GRACE_DAYS = 14;

/** Starts a session for the user with `fields.email`, who is created if there is none. */
export function signInUser(
  state: StandInState,
  fields: Partial<UserResponse> & { email: string },
): SignInResponse {
  let user = state.users.find(({ email }) => email === fields.email);
  if (!user) {
    user = {
      id: createId(),
      displayName: 'Sam',
      createdAt: new Date().toISOString(),
      plan: 'free',
      planSource: 'none',
      trialUsed: false,
      deletionRequestedAt: null,
      purgeAt: null,
      vetName: null,
      vetPhone: null,
      ...fields,
    };
    state.users.push(user);
  }
  const token = createId();
  state.userIdsByToken[token] = user.id;
  return { token, user };
}

export const accountHandlers: Handlers = {
  'POST /auth/email/start': () => undefined,

  'POST /auth/email/verify': ({ state, body }: StandInRequest<EmailSignInVerification>) => {
    if (body.code !== SIGN_IN_CODE) throw new StandInError(400, 'sign_in_code_incorrect');
    return signInUser(state, { email: body.email });
  },

  'POST /auth/google': ({ state }) => signInUser(state, { email: 'google@example.com' }),

  'POST /auth/sign-out': ({ state, token = '' }) => {
    delete state.userIdsByToken[token];
  },

  'GET /me': requireUser,

  'PATCH /me': (request: StandInRequest<UserUpdate>) =>
    Object.assign(requireUser(request), request.body),

  'POST /account/deletion': (request) => {
    const user = requireUser(request);
    request.state.userIdsByToken = {};
    return Object.assign(user, {
      deletionRequestedAt: new Date().toISOString(),
      purgeAt: addDays(new Date(), DELETION_GRACE_DAYS).toISOString(),
    });
  },

  'DELETE /account/deletion': (request) =>
    Object.assign(requireUser(request), { deletionRequestedAt: null, purgeAt: null }),
};
