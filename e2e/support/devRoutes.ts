/** Calls the routes that dev/server/e2e.py adds to the API. */
import { create, isAxiosError, type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';

import type { TokenResponse } from '../../frontend/src/services/api/generated';
import { BASE_URL } from './settings';

type Mail = { recipient: string; subject: string; text: string; html: string };

/** A refused request throws an error whose message holds the response body. */
export function createHttpClient(): AxiosInstance {
  // uvicorn closes idle connections, which can reset a request that reuses one.
  const httpClient = create({ baseURL: BASE_URL, proxy: false, headers: { Connection: 'close' } });
  httpClient.interceptors.response.use(null, (error: unknown) => {
    if (isAxiosError(error) && error.response) {
      error.message += ` for url=${error.config?.url}: ${JSON.stringify(error.response.data)}`;
    }
    throw error;
  });
  return httpClient;
}

const httpClient = createHttpClient();

export function createEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Oldest first. */
async function listMails(recipient: string): Promise<Mail[]> {
  return (await httpClient.get<Mail[]>('/dev/mails', { params: { recipient } })).data;
}

/** Call it once the app shows the code field. */
export async function readSignInCode(email: string): Promise<string> {
  const code = (await listMails(email)).at(-1)?.text.match(/^\s*(\d{6})\s*$/m)?.[1];
  if (!code) throw new Error(`The latest mail to email=${email} holds no sign-in code`);
  return code;
}

export async function createToken(email: string): Promise<string> {
  return (await httpClient.post<TokenResponse>('/dev/tokens', { email })).data.token;
}

export async function fetchSamplePhoto(): Promise<Blob> {
  const response = await httpClient.get<ArrayBuffer>('/dev/sample-photo', {
    responseType: 'arraybuffer',
  });
  return new Blob([response.data], { type: 'image/jpeg' });
}
