import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '../../components';
import { applyCodeInput, SIGN_IN_CODE_LENGTH } from '../../domain/signInCode';
import { radii, useAppTheme } from '../../theme';

interface CodeInputProps {
  label: string;
  code: string;
  hasError: boolean;
  onChange(code: string): void;
}

/** One transparent input over the digit boxes, so that paste and autofill fill all of them. */
export function CodeInput({ label, code, hasError, onChange }: CodeInputProps): ReactNode {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);

  function renderDigit(index: number): ReactNode {
    const activeColor = isFocused && index === code.length ? colors.primary : undefined;
    const accentColor = hasError ? colors.error : activeColor;
    return (
      <View
        key={index}
        style={[
          styles.box,
          { borderColor: accentColor ?? colors.outline, borderWidth: accentColor ? 2 : 1 },
        ]}
      >
        <Text variant="heading">{code.charAt(index)}</Text>
      </View>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => renderDigit(index))}
      </View>
      <TextInput
        aria-label={label}
        value={code}
        onChangeText={(text) => onChange(applyCodeInput(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 7 },
  box: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: 1 },
});
