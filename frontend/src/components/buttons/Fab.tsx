import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, shadows, spacing } from '../../theme';
import { Button, type ButtonProps } from './Button';

export type FabProps = Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;

/** The bottom padding that keeps scrolled content clear of the button. */
export const FAB_CLEARANCE = 88;

export function Fab({ icon = 'plus', ...buttonProps }: FabProps): ReactNode {
  return <Button icon={icon} {...buttonProps} style={styles.fab} />;
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    minHeight: 56,
    maxWidth: '90%',
    paddingLeft: spacing.gutter,
    paddingRight: 20,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
});
