import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { wrapStorageError } from '../storage';
import type { PhotoStore } from './adapters';
import { reducePhoto } from './reducePhoto';

declare global {
  /** React Native's FormData streams a local file from its URI; the DOM types lack this overload. */
  interface FormData {
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

/** In the document directory, because the system may clear the cache directory at any time. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

async function storeReducedPhoto(captureUri: string, fileName: string): Promise<void> {
  const temporaryUris = [captureUri];
  const reducedUri = await reducePhoto(captureUri, async (uri) => {
    temporaryUris.push(uri);
    return new File(uri).size;
  });
  getPhotoDirectory().create({ idempotent: true });
  await new File(reducedUri).move(getPhotoFile(fileName));
  temporaryUris.forEach((uri) => deleteIfExists(new File(uri)));
}

export const photoStore: PhotoStore = {
  async savePhoto(captureUri) {
    const fileName = `${randomUUID()}.jpg`;
    await wrapStorageError(fileName, () => storeReducedPhoto(captureUri, fileName));
    return fileName;
  },

  async getPhotoUri(fileName) {
    const file = getPhotoFile(fileName);
    return file.exists ? file.uri : null;
  },

  async appendPhotoPart(formData, fieldName, fileName) {
    const { uri } = getPhotoFile(fileName);
    formData.append(fieldName, { uri, name: fileName, type: 'image/jpeg' });
  },

  async deletePhoto(fileName) {
    deleteIfExists(getPhotoFile(fileName));
  },
};
