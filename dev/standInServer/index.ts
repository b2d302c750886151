import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode } from '@/network/generated';

import { handlers } from './handlers';
import { StandInError } from './routing';
import { createState } from './state';

function findRoute(method: string, path: string) {
  for (const [route, handleRequest] of Object.entries(handlers)) {
    const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    const match = pattern.exec(`${method} ${path}`);
    if (match) return { route, handleRequest, pathParams: match.groups };
  }
  throw new Error(`The stand-in server has no handler for ${method} ${path}`);
}

function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** An in-memory server with the real routes, scripted answers and no clinical logic. */
export class StandInServer {
  readonly state = createState();
  isReachable = true;
  private readonly failures = new Map<string, StandInError>();
  private readonly lossyRoutes = new Set<string>();
  /** The response to each `clientId`, which a retry gets again. */
  private readonly createdRows = new Map<string, unknown>();
  private readonly requests: { route: string; body: unknown; headers: object }[] = [];

  /** Fails each request to `route`, a key of the handlers, until `restoreRoute` is called. */
  failRoute(route: string, status = 500, code: ErrorCode = 'internal_error'): void {
    this.failures.set(route, new StandInError(status, code));
  }

  /** Handles the next request to `route`, and then fails as if its response was lost. */
  loseNextResponse(route: string): void {
    this.lossyRoutes.add(route);
  }

  restoreRoute(route: string): void {
    this.failures.delete(route);
  }

  getRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  /** The axios adapter that answers from memory. */
  readonly adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    if (!this.isReachable) throw createNetworkError(config);

    const createResponse = (status: number, data: unknown): AxiosResponse => ({
      status,
      statusText: '',
      headers: {},
      config,
      data: JSON.stringify(data),
    });
    try {
      return createResponse(200, await this.dispatchRequest(config));
    } catch (error) {
      if (!(error instanceof StandInError)) throw error;
      const response = createResponse(error.status, { code: error.code, message: error.message });
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
  };

  private dispatchRequest(config: InternalAxiosRequestConfig) {
    const { method = '', url = '' } = config;
    const { route, handleRequest, pathParams } = findRoute(method.toUpperCase(), url);
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    this.requests.push({ route, body, headers: config.headers.toJSON() });

    const failure = this.failures.get(route);
    if (failure) throw failure;
    const { clientId } = (body ?? {}) as { clientId?: string };
    const result =
      (clientId && this.createdRows.get(clientId)) ??
      handleRequest({
        state: this.state,
        params: { ...config.params, ...pathParams },
        body: body as never,
        token: config.headers.Authorization?.toString().replace('Bearer ', ''),
      });
    if (clientId) this.createdRows.set(clientId, result);
    if (this.lossyRoutes.delete(route)) throw createNetworkError(config);
    return result;
  }
}
