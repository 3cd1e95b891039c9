import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../../components';
import { useLiveStatus } from '../../../hooks/useConnectivity';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';

interface LiveIndicatorProps {
  updatedAt: number;
  hasRefreshFailed: boolean;
}

/** Shows "Live", or the time of the last successful load while the figures do not update. */
export function LiveIndicator({ updatedAt, hasRefreshFailed }: LiveIndicatorProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isLive = useLiveStatus() === 'live' && !hasRefreshFailed;
  return (
    <View accessible style={styles.indicator}>
      {isLive && <Icon name="circle" size={10} color="success" />}
      <Text variant="overline" style={styles.label}>
        {isLive
          ? t('dashboard.live')
          : t('dashboard.updatedAt', { time: formatDateTime(updatedAt) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
