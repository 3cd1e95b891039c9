import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, useAppTheme, useIsLargeFont } from '../../theme';
import { Icon } from '../display/Icon';
import { ListRow } from './ListRow';

interface PhotoRowProps {
  title: string;
  subtitle?: string;
  source: ImageSource | null;
  /** A separate control in place of the expand icon. */
  action?: ReactNode;
  onPress(): void;
}

/** A thumbnail row that opens the full-size photo. */
export function PhotoRow({ title, subtitle, source, action, onPress }: PhotoRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isLargeFont = useIsLargeFont();
  return (
    <ListRow
      title={title}
      subtitle={subtitle ?? t('shifts.photo.tapToZoom')}
      leading={
        <Image
          source={source}
          accessibilityLabel=""
          testID="photo-thumbnail"
          style={[
            styles.thumbnail,
            { width: isLargeFont ? 40 : 56, backgroundColor: colors.surfaceVariant },
          ]}
        />
      }
      trailing={!action && !isLargeFont && <Icon name="arrow-expand" />}
      action={action}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { height: 56, borderRadius: radii.control },
});
