import type { PropsWithChildren, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useAppTheme } from '../../theme';
import { Text } from '../display/Text';

export interface FieldProps<TValues extends FieldValues, TOutput> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPath<TValues>;
  label: string;
  helperText?: string;
}

interface FieldMessageProps {
  errorMessage?: string;
  helperText?: string;
}

export function FieldMessage({ errorMessage, helperText }: FieldMessageProps): ReactNode {
  return (
    <>
      {errorMessage ? (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {errorMessage}
        </Text>
      ) : null}
      {helperText ? <Text variant="caption">{helperText}</Text> : null}
    </>
  );
}

interface FieldFrameProps extends PropsWithChildren, FieldMessageProps {
  label: string;
  isFocused?: boolean;
}

/** The outline, notched label and messages of a field. It belongs on a card or a sheet. */
export function FieldFrame({
  label,
  isFocused,
  errorMessage,
  helperText,
  children,
}: FieldFrameProps): ReactNode {
  const { colors } = useAppTheme();
  const focusColor = isFocused ? 'primary' : undefined;
  const accentColor = errorMessage ? 'error' : focusColor;
  return (
    <View style={styles.field}>
      <View>
        <Text
          aria-hidden
          variant="small"
          color={accentColor ?? 'onSurfaceVariant'}
          style={[styles.label, { backgroundColor: colors.surface }]}
        >
          {label}
        </Text>
        <View style={styles.box}>
          <View
            style={[
              styles.outline,
              { borderWidth: accentColor ? 2 : 1, borderColor: colors[accentColor ?? 'outline'] },
            ]}
          />
          {children}
        </View>
      </View>
      <FieldMessage errorMessage={errorMessage} helperText={helperText} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'stretch', gap: spacing.sm },
  label: {
    alignSelf: 'flex-start',
    zIndex: 1,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
    marginHorizontal: spacing.gap,
    paddingHorizontal: spacing.xs,
    pointerEvents: 'none',
  },
  box: { minHeight: 56, flexDirection: 'row', alignItems: 'center' },
  outline: { position: 'absolute', inset: 0, borderRadius: radii.control, pointerEvents: 'none' },
});
