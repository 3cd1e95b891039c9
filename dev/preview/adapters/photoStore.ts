import { randomUUID } from 'expo-crypto';

import type { PhotoStore } from '../../../frontend/src/services/device/adapters';
import { reducePhoto } from '../../../frontend/src/services/device/reducePhoto';

const OBJECT_STORE_NAME = 'photos';

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

const openRequest = indexedDB.open('kasklaar-preview');
openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(OBJECT_STORE_NAME);
const database = waitForResult(openRequest);

async function runRequest<Result>(
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const transaction = (await database).transaction(OBJECT_STORE_NAME, 'readwrite');
  return waitForResult(createRequest(transaction.objectStore(OBJECT_STORE_NAME)));
}

async function readPhoto(fileName: string): Promise<Blob | null> {
  const bytes = await runRequest<ArrayBuffer | undefined>((store) => store.get(fileName));
  return bytes ? new Blob([bytes], { type: 'image/jpeg' }) : null;
}

async function fetchBytes(uri: string): Promise<ArrayBuffer> {
  return (await fetch(uri)).arrayBuffer();
}

/** Keeps photos in IndexedDB, so that they survive a reload. */
export const photoStore: PhotoStore = {
  async savePhoto(captureUri) {
    const uri = await reducePhoto(captureUri, async (uri) => (await fetchBytes(uri)).byteLength);
    const bytes = await fetchBytes(uri);
    const fileName = `${randomUUID()}.jpg`;
    await runRequest((store) => store.put(bytes, fileName));
    return fileName;
  },

  async getPhotoUri(fileName) {
    const photo = await readPhoto(fileName);
    return photo && URL.createObjectURL(photo);
  },

  async appendPhotoPart(formData, fieldName, fileName) {
    const photo = await readPhoto(fileName);
    if (!photo) throw new Error(`No stored photo has fileName=${fileName}`);
    formData.append(fieldName, photo, fileName);
  },

  deletePhoto: (fileName) => runRequest((store) => store.delete(fileName)),
};
