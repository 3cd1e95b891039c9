import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, shadows, spacing, useAppTheme, useIsLargeFont } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';

export type FabProps = Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;

/** The bottom padding that keeps scrolled content clear of the button. */
export const FAB_CLEARANCE = 88;

/** Shows only its icon when the font is enlarged, because the label would cover the list. */
export function Fab({ icon = 'plus', ...buttonProps }: FabProps): ReactNode {
  const { colors } = useAppTheme();
  return useIsLargeFont() ? (
    <IconButton
      icon={icon}
      {...buttonProps}
      color="onPrimary"
      style={[styles.fab, styles.compact, { backgroundColor: colors.primary }]}
    />
  ) : (
    <Button icon={icon} {...buttonProps} style={[styles.fab, styles.extended]} />
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    minHeight: 56,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  extended: { maxWidth: '90%', paddingLeft: spacing.gutter, paddingRight: 20 },
  compact: { width: 56 },
});
