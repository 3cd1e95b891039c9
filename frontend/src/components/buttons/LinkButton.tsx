import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing } from '../../theme';
import { Text } from '../display/Text';
import type { ButtonProps } from './Button';
import { Touchable } from './Touchable';

type LinkButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'disabled' | 'accessibilityLabel'>;

/** An inline text action. Negative margins keep its touch target from enlarging the row. */
export function LinkButton({
  label,
  onPress,
  disabled,
  accessibilityLabel = label,
}: LinkButtonProps): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      aria-label={accessibilityLabel}
      style={styles.link}
    >
      <Text bold color={disabled ? 'onSurfaceDisabled' : 'primary'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -spacing.gap,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
});
