import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoRow } from '../../../components';
import { usePhotoSource, useStoredPhotoSource } from '../../../hooks/usePhoto';

export function ReceiptRow({
  photo,
}: {
  photo: { photoId: string } | { fileName: string };
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const serverSource = usePhotoSource('photoId' in photo ? photo.photoId : null, 'thumbnail');
  const storedSource = useStoredPhotoSource('fileName' in photo ? photo.fileName : null);
  const title = t('expenses.receipt');
  return (
    <PhotoRow
      title={title}
      source={serverSource ?? storedSource}
      onPress={() => navigation.navigate('PhotoViewer', { title, ...photo })}
    />
  );
}
