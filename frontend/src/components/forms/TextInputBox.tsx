import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { fontFamilies, spacing, useAppTheme } from '../../theme';
import { FieldFrame } from './FieldFrame';

export interface ReturnKeyProps {
  /** Makes the return key "Next". Pass `() => form.setFocus(nextFieldName)`. */
  onNext?(): void;
  /** Called for the return key "Done" of the last field. */
  onDone?(): void;
}

/** On iOS, `returnKeyType` also adds a toolbar button above the keypads that have no return key. */
export function useReturnKey({ onNext, onDone }: ReturnKeyProps): TextInputProps {
  const { t } = useTranslation();
  const returnKeyType = onNext ? 'next' : 'done';
  return {
    returnKeyType,
    inputAccessoryViewButtonLabel: t(`common.actions.${returnKeyType}`),
    submitBehavior: onNext ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: () => (onNext ?? onDone)?.(),
  };
}

export interface TextInputBoxProps extends TextInputProps, ReturnKeyProps {
  label: string;
  errorMessage?: string;
  helperText?: string;
  prefix?: ReactNode;
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

/** An outlined text input that is not bound to a form. */
export function TextInputBox({
  label,
  errorMessage,
  helperText,
  prefix,
  suffix,
  onNext,
  onDone,
  onBlur,
  style,
  ...inputProps
}: TextInputBoxProps): ReactNode {
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const returnKeyProps = useReturnKey({ onNext, onDone });
  return (
    <FieldFrame
      label={label}
      isFocused={isFocused}
      errorMessage={errorMessage}
      helperText={helperText}
    >
      {prefix && <View style={styles.prefix}>{prefix}</View>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        {...(!inputProps.multiline && returnKeyProps)}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { color: colors.onSurface },
          inputProps.multiline && styles.multiline,
          style,
        ]}
      />
      {suffix}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  prefix: { marginLeft: 14, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 56,
    paddingHorizontal: 14,
    fontFamily: fontFamilies.regular,
    fontSize: 17,
  },
  multiline: { maxHeight: 160, paddingVertical: spacing.gutter, textAlignVertical: 'top' },
});
