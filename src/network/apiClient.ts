import axios, { AxiosError } from 'axios';
import { getCalendars } from 'expo-localization';

import { usePreferenceStore } from '@/stores/preferenceStore';
import { expireSession, useSessionStore } from '@/stores/sessionStore';

import { ApiError } from './ApiError';
import type { ErrorResponse } from './generated';

const DEFAULT_TIMEOUT_MS = 15_000;

/** The only HTTP client. Each call rejects with an `ApiError`, unless it was aborted. */
export const apiClient = axios.create({ timeout: DEFAULT_TIMEOUT_MS });

export function setApiUrl(apiUrl: string): void {
  apiClient.defaults.baseURL = apiUrl;
}

function getAuthorization(): string | undefined {
  const { session } = useSessionStore.getState();
  return session ? `Bearer ${session.token}` : undefined;
}

/** The headers of every API request, including the downloads that bypass axios. */
export function getRequestHeaders(): Record<string, string> {
  const authorization = getAuthorization();
  return {
    ...(authorization && { Authorization: authorization }),
    'X-Time-Zone': getCalendars()[0].timeZone ?? 'UTC',
    'X-Weight-Unit': usePreferenceStore.getState().weightUnit,
  };
}

function toApiError({ response, code, message }: AxiosError<Partial<ErrorResponse>>): ApiError {
  if (!response) {
    const hasTimedOut = code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT;
    return new ApiError(hasTimedOut ? 'timeout' : 'network_unreachable', null, message);
  }
  // A reverse proxy's error page has no `code`.
  const fallbackCode = response.status === 413 ? 'file_too_large' : 'service_unavailable';
  const { data, status } = response;
  return new ApiError(data?.code ?? fallbackCode, status, data?.message ?? message);
}

// Synchronous, so that a request carries the token of the account that made the call.
apiClient.interceptors.request.use(
  (config) => {
    config.headers.set(getRequestHeaders());
    return config;
  },
  null,
  { synchronous: true },
);

apiClient.interceptors.response.use(undefined, (error: AxiosError<Partial<ErrorResponse>>) => {
  if (!error.isAxiosError || error.code === AxiosError.ERR_CANCELED) throw error;

  // A late 401 for an earlier session's token must not end the current session.
  const authorization = getAuthorization();
  const isCurrentSession = !!authorization && error.config?.headers.Authorization === authorization;
  if (error.response?.status === 401 && isCurrentSession) expireSession();
  throw toApiError(error);
});
