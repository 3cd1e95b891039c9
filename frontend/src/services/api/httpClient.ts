import { AxiosError, create, isCancel, type AxiosResponse } from 'axios';

import { updateClockOffset } from '../../domain/serverClock';
import { reportServerReachable } from './connectivity';
import { classifyError, isConnectionError } from './errors';
import { client } from './generated/client.gen';

export const REQUEST_TIMEOUT_MS = 15_000;

const DEVICE_TIME_HEADER = 'X-Device-Time';

export type Authorization = {
  token: string;
  onUnauthorized(): void;
  onForbidden(): void;
};

let authorization: Authorization | null = null;

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

client.setConfig({ axios: httpClient });

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl.replace(/\/+$/, '');
}

export function setAuthorization(value: Authorization | null): void {
  authorization = value;
}

export function createBearerHeaders(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

/** A Wi-Fi login page can answer 200 with HTML, which must not count as a stored record. */
function requireJsonBody(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  const { config, data, request, status } = response;
  if (config.responseType === 'json' && (typeof data !== 'object' || data === null)) {
    const message = `Expected a JSON body from url=${config.url} with status=${status}`;
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, request, response);
  }
  reportServerReachable(true);
  return response;
}

function synchronizeClock(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  const serverTimeMs = Date.parse(String(response.headers.date));
  const sentAtMs = Date.parse(String(response.config.headers.get(DEVICE_TIME_HEADER)));
  if (!Number.isNaN(serverTimeMs)) updateClockOffset(sentAtMs, serverTimeMs);
  return response;
}

function reportFailure(error: AxiosError): never {
  if (isCancel(error)) throw error;
  const { config }: AxiosError = error;
  const { status } = classifyError(error);
  const isGatewayError = status === 502 || status === 504;
  reportServerReachable(!isConnectionError(error) && !isGatewayError);

  // A late response to an earlier token must not end the current session.
  if (
    authorization &&
    config?.headers.Authorization === createBearerHeaders(authorization.token).Authorization
  ) {
    if (status === 401) authorization.onUnauthorized();
    if (status === 403) authorization.onForbidden();
  }
  throw error;
}

httpClient.interceptors.request.use((config) => {
  config.headers.set(DEVICE_TIME_HEADER, new Date().toISOString());
  // Does not overwrite: the queue sends each operation with the token of its own account.
  if (authorization) config.headers.set(createBearerHeaders(authorization.token), false);
  return config;
});

httpClient.interceptors.response.use(requireJsonBody);
httpClient.interceptors.response.use(synchronizeClock, reportFailure);
