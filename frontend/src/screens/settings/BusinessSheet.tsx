import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  AmountField,
  createAmountSchema,
  FormSheet,
  nameSchema,
  showToast,
  TextField,
  useSubmit,
} from '../../components';
import { serializeDecimal } from '../../domain/money';
import { useUpdateBusiness } from '../../hooks/useBusiness';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useMe';

const formSchema = z.object({ name: nameSchema, tolerance: createAmountSchema() });

export type BusinessFieldName = keyof z.input<typeof formSchema>;

interface BusinessSheetProps {
  focusedField: BusinessFieldName;
  onDismiss(): void;
}

export function BusinessSheet({ focusedField, onDismiss }: BusinessSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { business } = useSession();
  const updateBusiness = useUpdateBusiness();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: business.name, tolerance: formatAmount(business.tolerance_srd) },
  });
  const submission = useSubmit(form, async ({ name, tolerance }) => {
    await updateBusiness.mutateAsync({
      path: { business_id: business.id },
      body: { name, tolerance_srd: serializeDecimal(tolerance) },
    });
    showToast(t('settings.business.saved'));
    onDismiss();
  });

  return (
    <FormSheet
      title={t('settings.business.title')}
      submitLabel={t('common.actions.save')}
      {...submission}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('settings.business.name')}
        autoCapitalize="words"
        autoFocus={focusedField === 'name'}
        onNext={() => form.setFocus('tolerance')}
      />
      <AmountField
        control={form.control}
        name="tolerance"
        label={t('common.figures.tolerance')}
        helperText={t('settings.business.toleranceHelp')}
        autoFocus={focusedField === 'tolerance'}
        onDone={submission.onSubmit}
      />
    </FormSheet>
  );
}
