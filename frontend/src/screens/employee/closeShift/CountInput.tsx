import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  type TextInputProps,
} from 'react-native';

import { useReturnKey, type ReturnKeyProps } from '../../../components';
import { fontFamilies, MIN_TOUCH_TARGET, radii, spacing, useAppTheme } from '../../../theme';

const MAX_FONT_SCALE = 1.6;

interface CountInputProps extends TextInputProps, ReturnKeyProps {
  /** The width at the default font size. */
  width: number;
  isInvalid: boolean;
  ref: Ref<TextInput>;
}

export function CountInput({
  width,
  isInvalid,
  onNext,
  ...inputProps
}: CountInputProps): ReactNode {
  const { colors, dark } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.primary : undefined;
  const accentColor = isInvalid ? colors.error : focusColor;
  return (
    <TextInput
      {...useReturnKey({ onNext })}
      {...inputProps}
      // On Android, a centered single-line input consumes the drag that should scroll the list.
      multiline={Platform.OS === 'android'}
      selectTextOnFocus
      autoComplete="off"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        {
          width: width * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE),
          color: colors.onSurface,
          borderColor: accentColor ?? colors.outline,
          borderWidth: accentColor ? 2 : 1,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.xs,
    paddingVertical: 0,
    borderRadius: radii.control,
    fontFamily: fontFamilies.bold,
    fontSize: 17,
    textAlign: 'center',
  },
});
