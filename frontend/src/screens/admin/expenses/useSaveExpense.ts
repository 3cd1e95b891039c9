import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAdapters } from '../../../contexts/AdaptersContext';
import { serializeDecimal } from '../../../domain/money';
import { useEnqueueExpense } from '../../../hooks/useEnqueue';
import { useUpdateExpense } from '../../../hooks/useExpenses';
import { useUploadPhoto } from '../../../hooks/usePhoto';
import type { ExpenseCreate, ExpenseResponse, ExpenseUpdate } from '../../../services/api';
import type { ExpenseOutput } from './expenseFormValues';

/** `paidAt` is null for the default time of payment. */
type SaveExpense = (values: ExpenseOutput, paidAt: string | null) => Promise<void>;

function createRequestFields(values: ExpenseOutput): Omit<ExpenseCreate, 'client_id'> {
  return {
    shop_id: values.shopId,
    date: values.date,
    category: values.category,
    amount_srd: serializeDecimal(values.amount),
    note: values.note,
    paid_from_till: values.isPaidFromTill,
  };
}

/** Leaves out what the user did not change, so that a concurrent edit of other fields survives. */
function omitUnchangedFields(
  update: ExpenseUpdate,
  expense: Record<string, unknown>,
): ExpenseUpdate {
  return Object.fromEntries(
    Object.entries(update).filter(([name, value]) => value !== expense[name]),
  );
}

/** Queues a new expense, or sends the changes to `editedExpense` straight to the server. */
export function useSaveExpense(editedExpense: ExpenseResponse | undefined): SaveExpense {
  const { photoStore } = useAdapters();
  const enqueueExpense = useEnqueueExpense();
  const updateExpense = useUpdateExpense();
  const uploadPhoto = useUploadPhoto();
  const [clientId] = useState(randomUUID);

  return async (values, paidAt) => {
    const { receiptFileName, receiptPhotoId } = values;
    const fields = createRequestFields(values);
    if (!editedExpense) {
      const timeFields = paidAt && { paid_at: paidAt, is_time_entered: true };
      const request = { client_id: clientId, ...fields, ...timeFields };
      return enqueueExpense({ request, photoFileName: receiptFileName });
    }

    const photoId = receiptFileName
      ? await uploadPhoto.mutateAsync(receiptFileName)
      : receiptPhotoId;
    const update = { ...fields, receipt_photo_id: photoId, ...(paidAt && { paid_at: paidAt }) };
    await updateExpense.mutateAsync({
      path: { expense_id: editedExpense.id },
      body: omitUnchangedFields(update, editedExpense),
    });
    if (receiptFileName) await photoStore.deletePhoto(receiptFileName);
  };
}
