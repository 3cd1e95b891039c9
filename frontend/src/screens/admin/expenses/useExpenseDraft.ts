import { useEffect, useMemo, useRef, useState } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';

import { useDraftStore } from '../../../hooks/useDraftStore';
import { expenseInputSchema, type ExpenseInput, type ExpenseOutput } from './expenseFormValues';

interface ExpenseDraft {
  isRestored: boolean;
  /** Deletes the draft and stops saving it. */
  closeDraft(): Promise<void>;
}

/** The form works without its draft, and Save reports a storage failure by itself. */
function ignoreStorageError(): void {}

/** Stores `input` as it changes, because Android can kill the app while the camera is open. */
export function useExpenseDraft(
  name: string,
  { control, reset }: UseFormReturn<ExpenseInput, unknown, ExpenseOutput>,
  input: ExpenseInput,
): ExpenseDraft {
  const drafts = useDraftStore();
  const definition = useMemo(() => ({ name, version: 1, schema: expenseInputSchema }), [name]);
  const { isDirty } = useFormState({ control });
  const [loadStatus, setLoadStatus] = useState<'loading' | 'absent' | 'restored'>('loading');
  const isClosed = useRef(false);

  useEffect(() => {
    void drafts
      .loadDraft(definition)
      .catch(ignoreStorageError)
      .then((draft) => {
        if (draft) reset(draft, { keepDefaultValues: true });
        setLoadStatus(draft ? 'restored' : 'absent');
      });
  }, [definition, drafts, reset]);

  useEffect(() => {
    if (loadStatus === 'loading' || isClosed.current) return;
    const write = isDirty ? drafts.saveDraft(definition, input) : drafts.deleteDraft(definition);
    write.catch(ignoreStorageError);
  }, [definition, drafts, input, isDirty, loadStatus]);

  return {
    isRestored: loadStatus === 'restored',
    closeDraft() {
      isClosed.current = true;
      return drafts.deleteDraft(definition).catch(ignoreStorageError);
    },
  };
}
