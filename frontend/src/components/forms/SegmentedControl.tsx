import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, radii, spacing, useAppTheme } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../display/Text';
import type { SingleChoiceProps } from './OptionList';

export function SegmentedControl<TValue extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<TValue>): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { borderColor: colors.outline }]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              index > 0 && { borderLeftWidth: 1, borderLeftColor: colors.outline },
              isSelected && { backgroundColor: colors.primaryContainer },
            ]}
          >
            <Text
              bold={isSelected}
              color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
              align="center"
              numberOfLines={option.label.includes(' ') ? 2 : 1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
