import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, useAppTheme } from '../../theme';
import { Button } from '../buttons/Button';
import { Text } from '../display/Text';
import { Notice } from '../feedback/Notice';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  errorMessage?: string | null;
  onConfirm(): void;
  onDismiss(): void;
}

/** Open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  errorMessage,
  onConfirm,
  onDismiss,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay onDismiss={onDismiss} style={styles.overlay}>
      <View
        role="alertdialog"
        aria-label={title}
        style={[styles.dialog, { backgroundColor: colors.surface, maxHeight: height * 0.9 }]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="onSurfaceVariant">{message}</Text>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            label={confirmLabel}
            destructive={destructive}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            variant="outlined"
            label={cancelLabel ?? t('common.actions.cancel')}
            onPress={onDismiss}
          />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingHorizontal: spacing.gutter },
  dialog: { borderRadius: radii.sheet, overflow: 'hidden' },
  content: { gap: spacing.gap, padding: spacing.lg, paddingBottom: spacing.sm },
  buttons: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.gap },
});
