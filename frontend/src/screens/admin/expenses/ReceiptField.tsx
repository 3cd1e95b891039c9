import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, ButtonRow, IconCircle, ListRow, Text } from '../../../components';
import { useAdapters } from '../../../contexts/AdaptersContext';
import type { ExpenseInput } from './expenseFormValues';
import { ReceiptRow } from './ReceiptRow';

/** `capturedFileName` is the latest photo that the camera screen returned. */
export function ReceiptField({ capturedFileName }: { capturedFileName?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photoStore } = useAdapters();
  const { control, getValues, setValue } = useFormContext<ExpenseInput>();
  const [fileName, photoId] = useWatch({ control, name: ['receiptFileName', 'receiptPhotoId'] });

  const replaceReceipt = useCallback(
    (newFileName: string | null) => {
      const oldFileName = getValues('receiptFileName');
      setValue('receiptFileName', newFileName, { shouldDirty: true });
      setValue('receiptPhotoId', null, { shouldDirty: true });
      if (oldFileName && oldFileName !== newFileName) void photoStore.deletePhoto(oldFileName);
    },
    [getValues, photoStore, setValue],
  );

  useEffect(() => {
    if (capturedFileName) replaceReceipt(capturedFileName);
  }, [capturedFileName, replaceReceipt]);

  function openCamera(): void {
    Keyboard.dismiss();
    navigation.navigate('ReceiptCamera');
  }

  const photo = fileName ? { fileName } : photoId && { photoId };
  if (!photo) {
    return (
      <ListRow
        leading={<IconCircle icon="camera-outline" />}
        title={t('expenses.receipt')}
        subtitle={t('expenses.form.receiptOptional')}
        trailing={
          <Text bold color="primary">
            {t('common.actions.add')}
          </Text>
        }
        accessibilityLabel={t('expenses.form.addReceipt')}
        onPress={openCamera}
      />
    );
  }
  return (
    <>
      <ReceiptRow photo={photo} />
      <ButtonRow>
        <Button
          variant="text"
          icon="camera-retake-outline"
          label={t('expenses.form.retake')}
          accessibilityLabel={t('expenses.form.retakeReceipt')}
          onPress={openCamera}
        />
        <Button
          variant="text"
          icon="trash-can-outline"
          label={t('common.actions.remove')}
          accessibilityLabel={t('expenses.form.removeReceipt')}
          onPress={() => replaceReceipt(null)}
        />
      </ButtonRow>
    </>
  );
}
