import { AxiosError, isAxiosError } from 'axios';

import { DownloadError } from '../device/adapters';
import { StorageError } from '../storage';
import type { ErrorCode, ErrorResponse } from './generated';

/** The server's error code, or the app's own code for a failure without one. */
export type FailureCode =
  ErrorCode | 'offline' | 'timeout' | 'storage_failed' | 'photo_missing' | 'unknown';

export type Failure = {
  /** `api`: a 4xx refusal. `server`: a 5xx or malformed response. `device`: no request failed. */
  kind: 'api' | 'offline' | 'timeout' | 'server' | 'device';
  code: FailureCode;
  status: number | null;
  retryAfterSeconds: number | null;
};

export class PhotoMissingError extends Error {
  constructor(fileName: string) {
    super(`No stored photo has fileName=${fileName}`);
  }
}

const CODES_BY_STATUS: Partial<Record<number, FailureCode>> = {
  401: 'invalid_token',
  403: 'forbidden',
  404: 'not_found',
  408: 'timeout',
  413: 'body_too_large',
  422: 'validation_error',
  429: 'rate_limited',
};

function createFailure(kind: Failure['kind'], code: FailureCode): Failure {
  return { kind, code, status: null, retryAfterSeconds: null };
}

/** A reverse proxy and a file download report only a status, without an `ErrorResponse`. */
function classifyStatus(status: number): Failure {
  const isRefusal = status >= 400 && status < 500;
  const failure = isRefusal
    ? createFailure('api', CODES_BY_STATUS[status] ?? 'unknown')
    : createFailure('server', 'internal_error');
  return { ...failure, status };
}

function classifyRequestError(error: AxiosError<Partial<ErrorResponse> | null>): Failure {
  const { response } = error;
  // React Native's XMLHttpRequest reports a transport failure as status 0.
  if (!response?.status) {
    return error.code === AxiosError.ETIMEDOUT
      ? createFailure('timeout', 'timeout')
      : createFailure('offline', 'offline');
  }
  const failure = classifyStatus(response.status);
  return {
    ...failure,
    code: response.data?.code ?? failure.code,
    retryAfterSeconds: Number(response.headers['retry-after']) || null,
  };
}

export function classifyError(error: unknown): Failure {
  if (isAxiosError(error)) return classifyRequestError(error);
  if (error instanceof DownloadError) {
    return error.status ? classifyStatus(error.status) : createFailure('offline', 'offline');
  }
  if (error instanceof StorageError) return createFailure('device', 'storage_failed');
  if (error instanceof PhotoMissingError) return createFailure('device', 'photo_missing');
  return createFailure('device', 'unknown');
}

export function getErrorCode(error: unknown): FailureCode {
  return classifyError(error).code;
}

/** True when no response arrived: the phone is offline, or the request timed out. */
export function isConnectionError(error: unknown): boolean {
  const { kind } = classifyError(error);
  return kind === 'offline' || kind === 'timeout';
}
