import type { ErrorCode, UserResponse } from '@/network/generated';

import type { StandInState } from './state';

export interface StandInRequest<Body = unknown> {
  state: StandInState;
  /** The path's `:name` segments and the query parameters. */
  params: Record<string, string | undefined>;
  body: Body;
  token: string | undefined;
}

/** Maps "METHOD /path/:name" to a function that returns the response body. */
export type Handlers = Record<string, (request: StandInRequest<never>) => unknown>;

export class StandInError extends Error {
  readonly status: number;
  readonly code: ErrorCode;

  constructor(status: number, code: ErrorCode) {
    super(`The stand-in server responded ${status} ${code}`);
    this.status = status;
    this.code = code;
  }
}

export function requireUser({ state, token }: StandInRequest): UserResponse {
  const user = state.users.find(({ id }) => token && id === state.userIdsByToken[token]);
  if (!user) throw new StandInError(401, 'unauthenticated');
  return user;
}

export function requireItem<Item extends { id: string }>(items: Item[], id: string | undefined) {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new StandInError(404, 'not_found');
  return item;
}

export function paginateItems<Item>(items: Item[], { params }: StandInRequest) {
  const start = Number(params.cursor ?? 0);
  const end = start + Number(params.limit ?? 30);
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}

let lastId = 0;

export function createId(): string {
  lastId += 1;
  return `00000000-0000-4000-8000-${String(lastId).padStart(12, '0')}`;
}
