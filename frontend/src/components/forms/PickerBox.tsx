import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { radii, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { FieldFrame } from './FieldFrame';

interface PickerBoxProps {
  label: string;
  text: string;
  icon?: IconName;
  errorMessage?: string;
  helperText?: string;
  onPress(): void;
}

/** An outlined field that opens a picker. Without an icon it shows a drop-down arrow. */
export function PickerBox({ text, icon, onPress, ...frameProps }: PickerBoxProps): ReactNode {
  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text}`}
        onPress={handlePress}
        style={styles.box}
      >
        {icon && <Icon name={icon} color="primary" />}
        <Text numberOfLines={2} style={styles.text}>
          {text}
        </Text>
        {!icon && <Icon name="menu-down" color="primary" />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  text: { flex: 1, fontSize: 17, lineHeight: 22 },
});
