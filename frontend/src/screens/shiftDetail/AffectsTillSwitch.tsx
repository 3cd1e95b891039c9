import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup, SwitchRow, type FieldProps } from '../../components';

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
    <RowGroup inSheet>
      <SwitchRow
        {...fieldProps}
        label={t(`shifts.adjustmentForm.${isDecrease ? 'missingFromTill' : 'affectsTill'}`)}
        helperText={t('shifts.adjustmentForm.affectsTillHint')}
      />
    </RowGroup>
  );
}
