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

/** An in-memory server with the real routes, scripted answers and no clinical logic. */
export class StandInServer {
  readonly state = createState();
  isReachable = true;
  private readonly failures = new Map<string, StandInError>();
  private readonly requests: { route: string; body: unknown; headers: object }[] = [];

  /** Fails each request to `route`, a key of the handlers, until `restoreRoute` is called. */
  failRoute(route: string, status = 500, code: ErrorCode = 'internal_error'): void {
    this.failures.set(route, new StandInError(status, code));
  }

  restoreRoute(route: string): void {
    this.failures.delete(route);
  }

  getRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  /** The axios adapter that answers from memory. */
  readonly adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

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

  private dispatchRequest({ method = '', url = '', data, ...config }: InternalAxiosRequestConfig) {
    const { route, handleRequest, pathParams } = findRoute(method.toUpperCase(), url);
    const body: unknown = typeof data === 'string' ? JSON.parse(data) : data;
    this.requests.push({ route, body, headers: config.headers.toJSON() });

    const failure = this.failures.get(route);
    if (failure) throw failure;
    return handleRequest({
      state: this.state,
      params: { ...config.params, ...pathParams },
      body: body as never,
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    });
  }
}
