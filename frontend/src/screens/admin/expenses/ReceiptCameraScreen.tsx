import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoCamera, Screen } from '../../../components';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { useCameraAccess } from '../../../hooks/useCameraAccess';
import type { RootScreenProps } from '../../../navigation/types';

export function ReceiptCameraScreen({ navigation }: RootScreenProps<'ReceiptCamera'>): ReactNode {
  const { t } = useTranslation();
  const { photoStore } = useAdapters();
  const access = useCameraAccess();

  async function handleCapture(uri: string): Promise<void> {
    const capturedFileName = await photoStore.savePhoto(uri);
    // The user can go back while the photo is being stored.
    if (!navigation.isFocused()) return photoStore.deletePhoto(capturedFileName);
    navigation.popTo('ExpenseForm', { capturedFileName }, { merge: true });
  }

  return (
    <Screen title={t('expenses.receipt')} scrollable={false} hideBanner>
      <PhotoCamera
        access={access}
        refusedMessage={t('expenses.form.cameraRefused')}
        onCapture={handleCapture}
      />
    </Screen>
  );
}
