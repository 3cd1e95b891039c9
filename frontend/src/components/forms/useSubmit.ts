import { useRef, useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useErrorMessage } from '../../hooks/useErrorMessage';

export interface Submission {
  onSubmit(): void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** The translated cause of the last rejection of `save`. */
  errorMessage: string | null;
}

/** Validates `form` and calls `save` with the parsed values, at most once at a time. */
export function useSubmit<TValues extends FieldValues, TOutput>(
  form: UseFormReturn<TValues, unknown, TOutput>,
  save: (values: TOutput) => Promise<unknown> | void,
): Submission {
  const getErrorMessage = useErrorMessage();
  const { isSubmitting, isDirty } = useFormState({ control: form.control });
  const [error, setError] = useState<unknown>(null);
  // `isSubmitting` lags one render behind, which a double tap can beat.
  const isInFlight = useRef(false);

  function onSubmit(): void {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setError(null);
    form
      .handleSubmit((values) => save(values))()
      .catch(setError)
      .finally(() => {
        isInFlight.current = false;
      });
  }

  return { onSubmit, isSubmitting, isDirty, errorMessage: error ? getErrorMessage(error) : null };
}
