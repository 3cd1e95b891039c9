import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  AmountField,
  createAmountSchema,
  FormSheet,
  reasonSchema,
  SegmentedControl,
  showToast,
  TextField,
  useSubmit,
} from '../../components';
import { getAdjustedValue, getAdjustmentTypes, serializeChange } from '../../domain/adjustments';
import { useCreateAdjustment } from '../../hooks/useShifts';
import type { AdjustmentType, ShiftDetailResponse } from '../../services/api';
import { AdjustmentPreview } from './AdjustmentPreview';
import { AffectsTillSwitch } from './AffectsTillSwitch';
import { useAdjustmentFormat } from './useAdjustmentFormat';

const changeSchema = createAmountSchema({ signed: true, nonZero: true });
const formSchema = z.object({
  change: changeSchema,
  reason: reasonSchema,
  affectsTill: z.boolean(),
});

interface AdjustmentSheetProps {
  shift: ShiftDetailResponse;
  onDismiss(): void;
}

export function AdjustmentSheet({ shift, onDismiss }: AdjustmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatValue } = useAdjustmentFormat();
  const createAdjustment = useCreateAdjustment();
  const [clientId] = useState(randomUUID);
  // The saved adjustment reaches `shift` before the sheet closes, and would be previewed twice.
  const [initialShift] = useState(shift);
  const types = getAdjustmentTypes(shift);
  const [type, setType] = useState(types[0]);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { change: '', reason: '', affectsTill: false },
  });
  const { control } = form;
  const typedChange = changeSchema.safeParse(useWatch({ control, name: 'change' })).data ?? 0;
  const currentValue = getAdjustedValue(initialShift, type);

  const submission = useSubmit(form, async ({ change, reason, affectsTill }) => {
    if (type !== 'cash' && currentValue + change < 0) {
      form.setError('change', { message: t('errors.adjusted_value_negative') });
      return;
    }
    await createAdjustment.mutateAsync({
      path: { shift_id: shift.id },
      body: {
        client_id: clientId,
        ...serializeChange(type, change),
        reason,
        affects_till: type === 'cash' && affectsTill,
      },
    });
    showToast(t('shifts.adjustmentForm.saved'));
    onDismiss();
  });

  return (
    <FormSheet
      title={t('shifts.adjustmentForm.title')}
      submitLabel={t('common.actions.add')}
      {...submission}
      onDismiss={onDismiss}
    >
      <SegmentedControl<AdjustmentType>
        label={t('shifts.adjustmentForm.type')}
        options={types.map((value) => ({ value, label: t(`common.adjustmentTypes.${value}`) }))}
        value={type}
        onChange={setType}
      />
      <AmountField
        control={control}
        name="change"
        label={t(type === 'hours' ? 'common.figures.hours' : 'common.fields.amount')}
        hideCurrency={type === 'hours'}
        helperText={t(`shifts.adjustmentForm.hints.${type}`, {
          value: formatValue(type, currentValue),
        })}
        signed
        onNext={() => form.setFocus('reason')}
      />
      <AdjustmentPreview shift={initialShift} type={type} change={typedChange} />
      <TextField control={control} name="reason" label={t('common.fields.reason')} multiline />
      {type === 'cash' && (
        <AffectsTillSwitch control={control} name="affectsTill" isDecrease={typedChange < 0} />
      )}
    </FormSheet>
  );
}
