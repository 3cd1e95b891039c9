import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeFont, type Tone } from '../../theme';
import { Button, type ButtonProps } from '../buttons/Button';
import type { IconName } from '../display/Icon';
import { IconCircle } from '../display/IconCircle';
import { Text } from '../display/Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Shows the "Try again" button. */
  onRetry?(): void;
  /** Drops the padding and the vertical centering, for use inside a card. */
  compact?: boolean;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  onRetry,
  compact,
}: EmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const isLargeFont = useIsLargeFont();
  return (
    <View style={[styles.container, !compact && styles.spacious]}>
      {!isLargeFont && <IconCircle icon={icon} tone={tone} size="large" />}
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="onSurfaceVariant" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {onRetry && (
        <Button
          variant="outlined"
          icon="refresh"
          label={t('common.actions.retry')}
          onPress={onRetry}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.gap },
  spacious: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xl,
  },
  title: { maxWidth: '100%', fontSize: 20, lineHeight: 26 },
  message: { maxWidth: '100%' },
  action: { minWidth: 160, maxWidth: '100%', marginTop: spacing.xs, paddingHorizontal: 20 },
});
