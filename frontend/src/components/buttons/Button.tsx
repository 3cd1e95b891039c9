import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useAppTheme, useIsLargeFont, type ColorRole } from '../../theme';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'filled' | 'outlined' | 'text';
  destructive?: boolean;
  /** Left out when an enlarged label needs its width. */
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getColorRoles({ variant, destructive, disabled }: Partial<ButtonProps>): {
  background?: ColorRole;
  foreground: ColorRole;
} {
  const accent = destructive ? 'error' : 'primary';
  if (variant !== 'filled') return { foreground: disabled ? 'onSurfaceDisabled' : accent };
  if (disabled) return { background: 'surfaceDisabled', foreground: 'onSurfaceDisabled' };
  return { background: accent, foreground: destructive ? 'onError' : 'onPrimary' };
}

/** Unlike Paper's button it wraps its label, which long Dutch labels and large fonts need. */
export function Button({
  label,
  onPress,
  variant = 'filled',
  destructive,
  icon,
  trailingIcon,
  disabled = false,
  loading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const isLargeFont = useIsLargeFont();
  const { background, foreground } = getColorRoles({ variant, destructive, disabled });
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-label={accessibilityLabel}
      aria-busy={loading}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        variant === 'outlined' && {
          borderWidth: 1,
          borderColor: colors[destructive ? 'error' : 'outline'],
        },
        style,
      ]}
    >
      {loading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !loading && !isLargeFont && <Icon name={icon} color={foreground} />}
      <Text variant="title" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
