import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { API_PREFIX } from '../config/api';
import { httpClient } from '../services/apiClient';
import { ApiError } from '../services/ApiError';
import type { ApiMethod, ApiPath, ApiResponse } from '../types/apiOperations';

export interface FakeRequest {
  query: Record<string, unknown>;
  body: unknown;
  authorization: string | undefined;
}

export interface FakeApi {
  /** `respond` may throw an `ApiError`, whose status and body become the response. */
  addRoute<Method extends ApiMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    respond: (request: FakeRequest) => ApiResponse<Method, Path>,
  ): void;
}

/** Answers the app's API calls from fixtures, for screen tests. A call without a route fails as unreachable. */
export function installFakeApi(): FakeApi {
  const routes: { pattern: RegExp; respond: (request: FakeRequest) => unknown }[] = [];

  httpClient.defaults.adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const route = routes.find(({ pattern }) => pattern.test(`${config.method} ${config.url}`));
    if (!route) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { config, headers: {}, statusText: '' };
    try {
      const body: unknown = config.data && JSON.parse(config.data);
      const authorization = config.headers.Authorization?.toString();
      return {
        ...response,
        status: 200,
        data: route.respond({ query: config.params ?? {}, body, authorization }),
      };
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === null) throw error;
      throw new AxiosError(error.message, undefined, config, null, {
        ...response,
        status: error.status,
        data: error.body,
      });
    }
  };

  return {
    addRoute(method, path, respond) {
      routes.unshift({
        pattern: new RegExp(`^${method} ${API_PREFIX}${path.replace(/\{\w+\}/g, '[^/]+')}$`),
        respond,
      });
    },
  };
}
