import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, spacing, useAppTheme } from '../../theme';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  trailingIcon?: IconName;
  /** Adds a separate remove button at the end of the chip. */
  removeAction?: { label: string; onPress(): void };
  accessibilityLabel?: string;
}

/** The touch target extends this far above and below the visible chip. */
export const CHIP_TOUCH_MARGIN = 6;

export function Chip({
  label,
  selected,
  onPress,
  role = 'button',
  trailingIcon,
  removeAction,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const { colors } = useAppTheme();
  const color = selected ? 'onPrimaryContainer' : 'onSurface';
  return (
    <View style={styles.chip}>
      <View
        style={[
          styles.outline,
          selected
            ? { backgroundColor: colors.primaryContainer }
            : { borderWidth: 1, borderColor: colors.outline },
        ]}
      />
      <Pressable
        role={role}
        aria-label={accessibilityLabel}
        aria-checked={role === 'button' ? undefined : selected}
        onPress={() => onPress()}
        style={({ pressed }) => [
          styles.body,
          removeAction && styles.removableBody,
          pressed && styles.pressed,
        ]}
      >
        <Text
          variant="label"
          bold={selected}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </Pressable>
      {removeAction && (
        <Pressable
          role="button"
          aria-label={removeAction.label}
          onPress={() => removeAction.onPress()}
          style={({ pressed }) => [styles.remove, pressed && styles.pressed]}
        >
          <Icon name="close" size={18} color={color} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', flexShrink: 1, maxWidth: 280 },
  outline: {
    position: 'absolute',
    top: CHIP_TOUCH_MARGIN,
    bottom: CHIP_TOUCH_MARGIN,
    left: 0,
    right: 0,
    borderRadius: 10,
  },
  body: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gap,
    paddingVertical: CHIP_TOUCH_MARGIN + spacing.xs,
  },
  removableBody: { paddingRight: 0 },
  label: { flexShrink: 1 },
  remove: {
    width: MIN_TOUCH_TARGET,
    marginRight: -spacing.sm,
    paddingRight: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.5 },
});
