import axios, { AxiosError, isAxiosError, isCancel, type AxiosResponse } from 'axios';
import { API_PREFIX, REQUEST_TIMEOUT_MS } from '../config/api';
import { useConnectionStore } from '../stores/connectionStore';
import type { ApiMethod, ApiPath, ApiRequest, ApiResponse } from '../types/apiOperations';
import { createConnectionError, createResponseError, type ApiError } from './ApiError';

interface SessionHandlers {
  getToken: () => string | null;
  /** Called with the token that the server answered with 401 or 403. */
  onRefused: (token: string) => void;
}

export interface RequestOptions {
  signal?: AbortSignal;
  /** Sends the call under this session and not the current one; null sends it anonymously. */
  token?: string | null;
}

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});

let sessionHandlers: SessionHandlers | undefined;

export function setApiOrigin(origin: string): void {
  httpClient.defaults.baseURL = origin.replace(/\/$/, '');
}

export function setSessionHandlers(handlers: SessionHandlers): void {
  sessionHandlers = handlers;
}

/** Makes a root-relative URL from the API absolute. */
export function resolveFileUrl(url: string): string {
  return `${httpClient.defaults.baseURL ?? ''}${url}`;
}

export function getToken(options?: RequestOptions): string | null {
  return options?.token === undefined ? (sessionHandlers?.getToken() ?? null) : options.token;
}

export function getAuthHeaders(token: string | null = getToken()): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

export function getApiUrl(path: string, pathParameters: Record<string, string | number> = {}): string {
  return (
    API_PREFIX +
    path.replace(/\{(\w+)\}/g, (_match, name: string) => encodeURIComponent(pathParameters[name]))
  );
}

/** Returns the error for a failed response, after reporting a refused session. */
export function handleErrorResponse(status: number, body: unknown, token: string | null): ApiError {
  if (token !== null && (status === 401 || status === 403)) sessionHandlers?.onRefused(token);
  return createResponseError(status, body);
}

function setServerReachable(isServerReachable: boolean): void {
  if (useConnectionStore.getState().isServerReachable !== isServerReachable)
    useConnectionStore.setState({ isServerReachable });
}

function isGatewayError({ status }: AxiosResponse): boolean {
  return status === 502 || status === 504;
}

/** Calls an operation of `backend/openapi.json`. Rejects with an `ApiError`. */
export async function requestApi<Method extends ApiMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  request: ApiRequest<Method, Path> & RequestOptions,
): Promise<ApiResponse<Method, Path>> {
  const {
    path: pathParameters,
    query,
    body,
  } = request as { path?: Record<string, string>; query?: object; body?: object };
  const token = getToken(request);
  try {
    const response = await httpClient.request<ApiResponse<Method, Path>>({
      method,
      url: getApiUrl(path, pathParameters),
      params: query,
      data: body,
      headers: getAuthHeaders(token),
      signal: request.signal,
    });
    setServerReachable(true);
    return response.data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const { response, code, message } = error as AxiosError;
    const isReachable = response !== undefined && !isGatewayError(response);
    setServerReachable(isReachable);
    if (isReachable) throw handleErrorResponse(response.status, response.data, token);
    throw createConnectionError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable', message);
  }
}

export async function checkServerHealth(): Promise<void> {
  await httpClient.get('/health').then(
    () => setServerReachable(true),
    () => setServerReachable(false),
  );
}
