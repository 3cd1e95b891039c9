import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { parseAmount, toggleAmountSign } from '../../domain/money';
import { useFormat } from '../../hooks/useFormat';
import { fontFamilies, spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../display/Text';
import type { FieldProps } from './FieldFrame';
import { TextInputBox, type ReturnKeyProps } from './TextInputBox';

interface AmountFieldProps<TValues extends FieldValues, TOutput>
  extends FieldProps<TValues, TOutput>, ReturnKeyProps {
  /** Adds a +/− button, because some keypads have no minus key. */
  signed?: boolean;
  /** Omits "SRD" before a number that is not money. */
  hideCurrency?: boolean;
  autoFocus?: boolean;
}

/** The size of body text at 200 %. A larger amount would scroll out of its field. */
const MAX_FONT_SCALE = 1.5;

/** Holds the typed text. On blur it is reformatted, so that the user sees how it was read. */
export function AmountField<TValues extends FieldValues, TOutput>({
  control,
  name,
  signed,
  hideCurrency,
  ...inputProps
}: AmountFieldProps<TValues, TOutput>): ReactNode {
  const { t } = useTranslation();
  const { language, formatAmount } = useFormat();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  function handleBlur(): void {
    const result = parseAmount(value, language);
    if (result.ok) onChange(formatAmount(result.cents));
    onBlur();
  }

  return (
    <TextInputBox
      {...inputProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={handleBlur}
      errorMessage={fieldState.error?.message}
      inputMode="decimal"
      autoComplete="off"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.input}
      prefix={
        !hideCurrency && (
          <Text
            aria-hidden
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.currency}
          >
            SRD
          </Text>
        )
      }
      suffix={
        signed && (
          <IconButton
            icon="plus-minus-variant"
            color="primary"
            label={t('common.fields.toggleSign')}
            onPress={() => onChange(toggleAmountSign(value))}
            style={styles.signButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamilies.bold, fontSize: 20 },
  currency: { fontSize: 17 },
  signButton: { marginRight: spacing.xs },
});
