import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '../../../components';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { parseQuantity } from '../../../domain/banknoteQuantity';
import { calculateCountedCash, MAX_BANKNOTE_QUANTITY } from '../../../domain/shiftTotals';
import type { Denomination } from '../../../domain/shiftTotals';
import { BANKNOTE_TEXT_COLOR, BANKNOTE_TINTS, radii, spacing, useAppTheme } from '../../../theme';
import type { CloseShiftControl } from './closeShiftSchema';
import { CountInput } from './CountInput';
import { CountRow } from './CountRow';

interface BanknoteRowProps {
  control: CloseShiftControl;
  name: `quantities.${number}`;
  denomination: Denomination;
  onNext(): void;
}

export function BanknoteRow({ control, name, denomination, onNext }: BanknoteRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { haptics } = useAdapters();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const quantity = parseQuantity(value);
  const stepperStyle = [styles.stepper, { backgroundColor: colors.primaryContainer }];

  function changeQuantity(change: number): void {
    haptics.playSelection();
    onChange(String((quantity ?? 0) + change));
  }

  return (
    <CountRow
      label={
        <View aria-hidden style={[styles.note, { backgroundColor: BANKNOTE_TINTS[denomination] }]}>
          <Text bold align="center" maxFontSizeMultiplier={1.4} style={styles.noteText}>
            {denomination}
          </Text>
        </View>
      }
      amountCents={quantity === null ? null : calculateCountedCash([{ denomination, quantity }], 0)}
      errorMessage={error?.message}
    >
      <IconButton
        icon="minus"
        color="onPrimaryContainer"
        label={t('closeShift.count.decrease', { denomination })}
        disabled={!quantity}
        onPress={() => changeQuantity(-1)}
        style={stepperStyle}
      />
      <CountInput
        ref={ref}
        aria-label={t('closeShift.count.quantity', { denomination })}
        width={56}
        inputMode="numeric"
        placeholder="0"
        value={value}
        isInvalid={error !== undefined}
        onChangeText={onChange}
        onNext={onNext}
      />
      <IconButton
        icon="plus"
        color="onPrimaryContainer"
        label={t('closeShift.count.increase', { denomination })}
        disabled={quantity === MAX_BANKNOTE_QUANTITY}
        onPress={() => changeQuantity(1)}
        style={stepperStyle}
      />
    </CountRow>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs, paddingVertical: 6, borderRadius: 6 },
  noteText: { color: BANKNOTE_TEXT_COLOR },
  stepper: { borderRadius: radii.control },
});
