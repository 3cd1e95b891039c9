import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwitchRow, type FieldProps } from '../../components';
import { spacing } from '../../theme';

type AffectsTillSwitchProps<TValues extends FieldValues, TOutput> = Pick<
  FieldProps<TValues, TOutput>,
  'control' | 'name'
> & { isDecrease: boolean };

export function AffectsTillSwitch<TValues extends FieldValues, TOutput>({
  isDecrease,
  ...fieldProps
}: AffectsTillSwitchProps<TValues, TOutput>): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <SwitchRow
        {...fieldProps}
        label={t(`shifts.adjustmentForm.${isDecrease ? 'missingFromTill' : 'affectsTill'}`)}
        helperText={t('shifts.adjustmentForm.affectsTillHint')}
      />
    </View>
  );
}

/** Cancels the row's padding, so that its text lines up with the sheet's fields. */
const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.sm },
});
