import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useRef, useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { useAccount } from '../contexts/AuthContext';
import type { PhotoSize } from '../services/api';
import { createPhotoSource, uploadStoredPhoto } from '../services/api/photos';

/** The expo-image source of a photo on the server. */
export function usePhotoSource(
  photoId: string | null | undefined,
  size: PhotoSize,
): ImageSource | null {
  const { token } = useAccount().credentials;
  return useMemo(
    () => (photoId ? createPhotoSource(photoId, size, token) : null),
    [photoId, size, token],
  );
}

/** The expo-image source of a photo on the phone. Null while loading or when it is missing. */
export function useStoredPhotoSource(fileName: string | null | undefined): ImageSource | null {
  const { photoStore } = useAdapters();
  const [photo, setPhoto] = useState<{ fileName: string; source: ImageSource } | null>(null);

  useEffect(() => {
    if (!fileName) return;
    let isCurrent = true;
    void photoStore.getPhotoUri(fileName).then((uri) => {
      if (isCurrent && uri) setPhoto({ fileName, source: { uri } });
    });
    return () => {
      isCurrent = false;
    };
  }, [fileName, photoStore]);

  return photo && photo.fileName === fileName ? photo.source : null;
}

/** Uploads a stored photo outside the queue, by file name, and returns its `photo_id`. */
export function useUploadPhoto(): UseMutationResult<string, Error, string> {
  const { photoStore } = useAdapters();
  const { token } = useAccount().credentials;
  // A retry reuses the file's client id, so that the server stores the photo once.
  const clientIds = useRef<Record<string, string>>({});
  return useMutation({
    mutationFn(fileName) {
      const clientId = (clientIds.current[fileName] ??= randomUUID());
      return uploadStoredPhoto({ photoStore, fileName, clientId, token });
    },
  });
}
