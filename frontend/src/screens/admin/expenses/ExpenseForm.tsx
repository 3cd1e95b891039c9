import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Notice,
  RowGroup,
  Screen,
  showToast,
  SwitchRow,
  useDiscardGuard,
  useSubmit,
} from '../../../components';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { getIsoDate } from '../../../domain/periods';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useSession } from '../../../hooks/useMe';
import type { ExpenseResponse } from '../../../services/api';
import { TillTimeFields } from '../../cashMovement/TillTimeFields';
import { useTillTime, type RecordedTime } from '../../cashMovement/useTillTime';
import { ExpenseFields } from './ExpenseFields';
import { expenseFormSchema, type ExpenseInput } from './expenseFormValues';
import { ReceiptField } from './ReceiptField';
import { useExpenseDraft } from './useExpenseDraft';
import { useSaveExpense } from './useSaveExpense';

interface ExpenseFormProps {
  title: string;
  draftName: string;
  initialInput: ExpenseInput;
  /** Without it the form adds an expense. */
  editedExpense?: ExpenseResponse;
  hint?: string;
  capturedFileName?: string;
}

/** Without a `paid_at` in the request, the server keeps the stored one or uses `created_at`. */
function getRecordedTime({ paid_at, created_at, date }: ExpenseResponse): RecordedTime {
  return paid_at ? { time: paid_at, date } : { time: created_at, date: getIsoDate(created_at) };
}

export function ExpenseForm(props: ExpenseFormProps): ReactNode {
  // A refetch must not replace the values against which the user's changes are compared.
  const [{ initialInput, editedExpense }] = useState(props);
  const { title, draftName, hint, capturedFileName } = props;
  const { t } = useTranslation();
  const { photoStore } = useAdapters();
  const { shops } = useSession();
  const isOnline = useIsOnline();
  const saveExpense = useSaveExpense(editedExpense);
  const form = useForm({ resolver: zodResolver(expenseFormSchema), defaultValues: initialInput });
  const input = useWatch({ control: form.control, compute: (values) => values });
  const { shopId, date, isPaidFromTill, receiptFileName } = input;
  const draft = useExpenseDraft(draftName, form, input);
  const tillTime = useTillTime({
    values: input,
    shopId,
    date,
    recorded: editedExpense && getRecordedTime(editedExpense),
    enabled: isPaidFromTill,
  });

  const { discardDialog, leaveScreen } = useDiscardGuard(form.formState.isDirty, () => {
    void draft.closeDraft();
    if (receiptFileName) void photoStore.deletePhoto(receiptFileName);
  });
  const submission = useSubmit(form, async (values) => {
    if (values.isPaidFromTill && !tillTime.validateChoice()) return;
    await saveExpense(values, values.isPaidFromTill ? tillTime.enteredTime : null);
    await draft.closeDraft();
    showToast(t('expenses.form.saved'));
    leaveScreen();
  });
  const errorMessage = tillTime.errorMessage ?? submission.errorMessage;
  const topMessage = draft.isRestored ? t('expenses.form.restored') : hint;

  return (
    <Screen
      title={title}
      leading="close"
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button
            label={t('expenses.form.save')}
            loading={submission.isSubmitting}
            onPress={submission.onSubmit}
          />
        </>
      }
    >
      <FormProvider {...form}>
        {editedExpense && !isOnline && (
          <Notice
            tone="info"
            icon="cloud-off-outline"
            message={t('expenses.form.editNeedsConnection')}
          />
        )}
        {topMessage && <Notice tone="info" message={topMessage} />}
        <ExpenseFields
          shops={shops.filter(({ id, active }) => active || id === initialInput.shopId)}
          autoFocus={initialInput.amount === ''}
        />
        <RowGroup>
          <SwitchRow
            control={form.control}
            name="isPaidFromTill"
            icon="cash-register"
            label={t('expenses.paidFromTill')}
            helperText={t('expenses.form.tillHint')}
          />
          <ReceiptField capturedFileName={capturedFileName} />
        </RowGroup>
        {isPaidFromTill && (
          <TillTimeFields
            label={t('expenses.form.tillTime')}
            tillTime={tillTime}
            shopId={shopId}
            date={date}
          />
        )}
      </FormProvider>
      {discardDialog}
    </Screen>
  );
}
