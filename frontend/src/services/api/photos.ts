import { AxiosError } from 'axios';
import type { ImageSource } from 'expo-image';

import type { PhotoStore } from '../device/adapters';
import { reportServerReachable } from './connectivity';
import { PhotoMissingError } from './errors';
import type { GetPhotoData, PhotoSize, UploadPhotoData, UploadPhotoResponses } from './generated';
import { client } from './generated/client.gen';
import { createBearerHeaders, REQUEST_TIMEOUT_MS } from './httpClient';

export type PhotoUploadOptions = {
  photoStore: PhotoStore;
  fileName: string;
  clientId: string;
  token: string;
  onProgress?(fraction: number): void;
};

/**
 * Progress counts the bytes written to the socket, whose buffer can hold a whole photo. This
 * allows for 320 KB to leave that buffer at 25 kbit/s.
 */
const BUFFERED_UPLOAD_TIMEOUT_MS = 120_000;

/** Returns the server's `photo_id`. Times out after 15 s without progress while bytes remain. */
export async function uploadStoredPhoto(options: PhotoUploadOptions): Promise<string> {
  const { photoStore, fileName, clientId, token, onProgress } = options;
  // React Native reports a missing file as a network error, which would be retried forever.
  if (!(await photoStore.getPhotoUri(fileName))) throw new PhotoMissingError(fileName);

  const formData = new FormData();
  formData.append('client_id', clientId);
  await photoStore.appendPhotoPart(formData, 'file', fileName);

  let timeoutMs = REQUEST_TIMEOUT_MS;
  const abortController = new AbortController();
  const startTimer = () => setTimeout(() => abortController.abort(), timeoutMs);
  let timer = startTimer();

  try {
    // The generated `uploadPhoto` would serialize React Native's file part as a JSON string.
    const { data } = await client.post<UploadPhotoResponses, unknown, true>({
      url: '/media' satisfies UploadPhotoData['url'],
      body: formData,
      headers: createBearerHeaders(token),
      responseType: 'json',
      timeout: 0,
      signal: abortController.signal,
      onUploadProgress({ progress }) {
        if (progress === 1) timeoutMs = BUFFERED_UPLOAD_TIMEOUT_MS;
        clearTimeout(timer);
        timer = startTimer();
        if (progress !== undefined) onProgress?.(progress);
      },
    });
    return data.photo_id;
  } catch (error) {
    if (!abortController.signal.aborted) throw error;
    reportServerReachable(false);
    const message = `Upload of fileName=${fileName} made no progress for ${timeoutMs} ms`;
    throw new AxiosError(message, AxiosError.ETIMEDOUT);
  } finally {
    clearTimeout(timer);
  }
}

export function createPhotoSource(photoId: string, size: PhotoSize, token: string): ImageSource {
  const uri = client.buildUrl<GetPhotoData>({
    url: '/media/{photo_id}',
    path: { photo_id: photoId },
    query: { size },
  });
  return { uri, headers: createBearerHeaders(token) };
}
