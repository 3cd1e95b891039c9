import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Text } from '../display/Text';
import { reasonSchema } from '../forms/schemas';
import { TextField } from '../forms/TextField';
import { useSubmit } from '../forms/useSubmit';
import { FormSheet } from './FormSheet';

const formSchema = z.object({ reason: reasonSchema });

interface ReasonSheetProps {
  title: string;
  message?: string;
  submitLabel: string;
  /** The sheet dismisses itself when this resolves, and shows the error when it rejects. */
  onSubmit(reason: string): Promise<unknown>;
  onDismiss(): void;
}

/** Asks for the required reason of a void or a rejection. Open while mounted. */
export function ReasonSheet({
  title,
  message,
  submitLabel,
  onSubmit,
  onDismiss,
}: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { reason: '' } });
  const submission = useSubmit(form, async ({ reason }) => {
    await onSubmit(reason);
    onDismiss();
  });

  return (
    <FormSheet
      title={title}
      submitLabel={submitLabel}
      destructive
      {...submission}
      onDismiss={onDismiss}
    >
      {message ? <Text color="onSurfaceVariant">{message}</Text> : null}
      <TextField
        control={form.control}
        name="reason"
        label={t('common.fields.reason')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
