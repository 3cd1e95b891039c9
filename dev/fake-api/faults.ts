import type { ErrorCode } from '../../frontend/src/services/api';

/** An error response. A handler can throw it. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly headers: Record<string, string> = {},
  ) {
    super(`Scripted response with status=${status} code=${code}`);
  }
}

/** `lost_response` handles the request and then fails like `network_error`. */
export type Fault = FakeApiError | 'network_error' | 'timeout' | 'lost_response';
