import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState, Screen, Text, ZoomView } from '../../components';
import { useIsOnline } from '../../hooks/useConnectivity';
import { usePhotoSource, useStoredPhotoSource } from '../../hooks/usePhoto';
import type { RootScreenProps } from '../../navigation/types';
import { spacing, useAppTheme } from '../../theme';

export function PhotoViewerScreen({ route }: RootScreenProps<'PhotoViewer'>): ReactNode {
  const { params } = route;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const serverSource = usePhotoSource('photoId' in params ? params.photoId : null, 'full');
  const storedSource = useStoredPhotoSource('fileName' in params ? params.fileName : null);
  const [loadStatus, setLoadStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  return (
    <Screen title={params.title} leading="close" scrollable={false}>
      {loadStatus === 'failed' ? (
        <EmptyState
          icon="image-off-outline"
          tone="warning"
          title={t('shifts.photo.loadFailed')}
          message={t(isOnline ? 'errors.media_unavailable' : 'errors.offline')}
          onRetry={() => setLoadStatus('loading')}
        />
      ) : (
        <View style={[styles.fill, { backgroundColor: colors.viewfinder }]}>
          <ZoomView>
            <Image
              source={serverSource ?? storedSource}
              accessible
              accessibilityLabel={params.title}
              contentFit="contain"
              // A copy at the view's size would blur when zoomed.
              allowDownscaling={false}
              onLoad={() => setLoadStatus('loaded')}
              onError={() => setLoadStatus('failed')}
              style={styles.fill}
            />
          </ZoomView>
          {loadStatus === 'loading' && (
            <ActivityIndicator
              size="large"
              color={colors.onAppBar}
              aria-label={t('common.states.loading')}
              style={StyleSheet.absoluteFill}
            />
          )}
          <Text variant="caption" color="onAppBar" align="center" style={styles.hint}>
            {t('shifts.photo.zoomHint')}
          </Text>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hint: { padding: spacing.gap },
});
