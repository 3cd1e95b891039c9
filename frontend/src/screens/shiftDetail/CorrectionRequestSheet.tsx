import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  AmountField,
  ChoiceChips,
  createAmountSchema,
  FormSheet,
  Notice,
  reasonSchema,
  showToast,
  Text,
  TextField,
  TimeField,
  useSubmit,
} from '../../components';
import {
  calculateCorrection,
  calculateWorkedHours,
  getSubjectValue,
  getWorkTimes,
  serializeChange,
  SUBJECT_TYPES,
  sumManualCashAdjustments,
  type CorrectionSubject,
} from '../../domain/adjustments';
import { useCreateCorrectionRequest } from '../../hooks/useCorrectionRequests';
import { useFormat } from '../../hooks/useFormat';
import type { ShiftDetailResponse } from '../../services/api';
import { AdjustmentPreview } from './AdjustmentPreview';

/** Parses the form into the change that `subject` needs. */
function createChangeSchema(shift: ShiftDetailResponse, subject: CorrectionSubject) {
  return z
    .object({
      amount:
        subject === 'hours'
          ? z.string().transform(() => 0)
          : createAmountSchema({ signed: subject === 'balance' }),
      startTime: z.string(),
      endTime: z.string(),
    })
    .transform(({ amount, ...times }) => {
      const correctValue = subject === 'hours' ? calculateWorkedHours(shift, times) : amount;
      return { change: calculateCorrection(shift, subject, correctValue) };
    });
}

interface CorrectionRequestSheetProps {
  shift: ShiftDetailResponse;
  subjects: CorrectionSubject[];
  onDismiss(): void;
}

/** The member enters the right value; the request holds the signed change. */
export function CorrectionRequestSheet({
  shift,
  subjects,
  onDismiss,
}: CorrectionRequestSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const createRequest = useCreateCorrectionRequest();
  const [clientId] = useState(randomUUID);
  const [subject, setSubject] = useState(subjects[0] ?? 'hours');
  const type = SUBJECT_TYPES[subject];
  const changeSchema = createChangeSchema(shift, subject);
  const form = useForm({
    resolver: zodResolver(changeSchema.and(z.object({ reason: reasonSchema }))),
    defaultValues: { amount: '', ...getWorkTimes(shift), reason: '' },
  });
  const { control } = form;
  const typedChange = changeSchema.safeParse(useWatch({ control })).data?.change;
  const earlierCashChange = type === 'cash' ? sumManualCashAdjustments(shift) : 0;

  const submission = useSubmit(form, async ({ change, reason }) => {
    if (change === 0) {
      const message = t('shifts.corrections.unchanged');
      form.setError(subject === 'hours' ? 'endTime' : 'amount', { message });
      return;
    }
    await createRequest.mutateAsync({
      path: { shift_id: shift.id },
      body: { client_id: clientId, ...serializeChange(type, change), reason },
    });
    showToast(t('shifts.corrections.sent'));
    onDismiss();
  });

  function changeSubject(nextSubject: CorrectionSubject): void {
    setSubject(nextSubject);
    form.clearErrors();
  }

  return (
    <FormSheet
      title={t('shifts.corrections.ask')}
      submitLabel={t('shifts.corrections.send')}
      {...submission}
      onDismiss={onDismiss}
    >
      <Text color="onSurfaceVariant">{t('shifts.corrections.subject')}</Text>
      <ChoiceChips
        label={t('shifts.corrections.subject')}
        options={subjects.map((value) => ({
          value,
          label: t(`shifts.corrections.subjects.${value}`),
        }))}
        value={subject}
        onChange={changeSubject}
      />
      {subject === 'hours' ? (
        <>
          <TimeField control={control} name="startTime" label={t('shifts.corrections.startTime')} />
          <TimeField control={control} name="endTime" label={t('shifts.corrections.endTime')} />
        </>
      ) : (
        <AmountField
          control={control}
          name="amount"
          label={t('shifts.corrections.rightAmount')}
          helperText={t('shifts.corrections.currentAmount', {
            value: formatAmount(getSubjectValue(shift, subject), { currency: true }),
          })}
          signed={subject === 'balance'}
          onNext={() => form.setFocus('reason')}
        />
      )}
      {earlierCashChange !== 0 && (
        <Notice
          tone="warning"
          message={t('shifts.corrections.alreadyAdjusted', {
            amount: formatAmount(earlierCashChange, { signed: true, currency: true }),
          })}
        />
      )}
      <AdjustmentPreview shift={shift} type={type} change={typedChange ?? 0} />
      <TextField control={control} name="reason" label={t('common.fields.reason')} multiline />
    </FormSheet>
  );
}
