import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoCamera, Screen } from '../../components';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useSyncQueue } from '../../hooks/useSyncQueue';
import type { RootScreenProps } from '../../navigation/types';

/** Replaces the photo of a queued operation, whose figures and time stay as they are. */
export function QueuedPhotoCameraScreen({
  navigation,
  route,
}: RootScreenProps<'QueuedPhotoCamera'>): ReactNode {
  const { t } = useTranslation();
  const { replacePhoto } = useSyncQueue();
  const access = useCameraAccess();

  function handleCapture(fileName: string): void {
    void replacePhoto(route.params.operationId, fileName);
    navigation.goBack();
  }

  return (
    <Screen title={t('sync.newPhoto.title')} scrollable={false} hideBanner>
      <PhotoCamera
        access={access}
        refusedMessage={t('sync.newPhoto.cameraRefused')}
        onCapture={handleCapture}
      />
    </Screen>
  );
}
