import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoCamera, Screen } from '../../../components';
import { useCameraAccess } from '../../../hooks/useCameraAccess';
import type { RootScreenProps } from '../../../navigation/types';

export function ReceiptCameraScreen({ navigation }: RootScreenProps<'ReceiptCamera'>): ReactNode {
  const { t } = useTranslation();
  const access = useCameraAccess();

  function handleCapture(capturedFileName: string): void {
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
