import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { DateRange } from '../../domain/periods';
import { DateField } from '../forms/DateField';
import { createValidationError } from '../forms/schemas';
import { FormSheet } from '../modals/FormSheet';

const rangeSchema = z
  .object({ startDate: z.string(), endDate: z.string() })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    ...createValidationError('end_before_start'),
  });

interface CustomRangeSheetProps {
  initialRange: DateRange;
  onChange(range: DateRange): void;
  onDismiss(): void;
}

export function CustomRangeSheet({
  initialRange,
  onChange,
  onDismiss,
}: CustomRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rangeSchema),
    defaultValues: initialRange,
  });
  const applyRange = handleSubmit((range) => {
    onDismiss();
    onChange(range);
  });

  return (
    <FormSheet
      title={t('common.dates.custom')}
      submitLabel={t('common.actions.apply')}
      onSubmit={applyRange}
      onDismiss={onDismiss}
    >
      <DateField control={control} name="startDate" label={t('common.dates.from')} />
      <DateField control={control} name="endDate" label={t('common.dates.to')} />
    </FormSheet>
  );
}
