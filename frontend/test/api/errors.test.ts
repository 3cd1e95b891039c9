import { AxiosError, type AxiosResponse } from 'axios';

import { classifyError } from '../../src/services/api';
import { DownloadError } from '../../src/services/device/adapters';
import { StorageError } from '../../src/services/storage';

function buildResponseError(status: number, data: unknown): AxiosError {
  const response = { status, data, headers: {} } as AxiosResponse;
  return new AxiosError('', '', undefined, null, response);
}

it.each([
  ['a refusal', buildResponseError(409, { code: 'member_exists' }), 'api', 'member_exists'],
  [
    'a mail failure',
    buildResponseError(503, { code: 'mail_unavailable' }),
    'server',
    'mail_unavailable',
  ],
  ["a proxy's 502 page", buildResponseError(502, '<html>'), 'server', 'internal_error'],
  ["a proxy's 413 page", buildResponseError(413, '<html>'), 'api', 'body_too_large'],
  ['status 0', buildResponseError(0, null), 'offline', 'offline'],
  ['a timeout', new AxiosError('', AxiosError.ETIMEDOUT), 'timeout', 'timeout'],
  ['a download without a response', new DownloadError(null), 'offline', 'offline'],
  ['a refused download', new DownloadError(404), 'api', 'not_found'],
  ['full storage', new StorageError('key', null), 'device', 'storage_failed'],
  ['any other exception', new TypeError(), 'device', 'unknown'],
])('classifies %s', (_description, error, kind, code) => {
  expect(classifyError(error)).toMatchObject({ kind, code });
});
