import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Controller, FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  AmountField,
  Button,
  Card,
  Column,
  createAmountSchema,
  createValidationError,
  FieldMessage,
  noteSchema,
  Notice,
  OptionList,
  Screen,
  showToast,
  Text,
  TextField,
  useDiscardGuard,
  useSubmit,
} from '../../components';
import { serializeDecimal } from '../../domain/money';
import { getIsoDate, getToday } from '../../domain/periods';
import { useEnqueueCashMovement } from '../../hooks/useEnqueue';
import { useSession } from '../../hooks/useMe';
import { useOpenShift } from '../../hooks/useOpenShift';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { MOVEMENT_ICONS } from '../admin/cashBook/movementIcons';
import { createTillTimeValues, tillTimeSchema } from './tillTime';
import { TillTimeFields } from './TillTimeFields';
import { useTillTime } from './useTillTime';

const MOVEMENT_TYPES = ['bank_deposit', 'cash_out', 'cash_in'] as const;

const formSchema = tillTimeSchema.extend({
  // No type is preselected, because the wrong direction doubles the difference at the next count.
  movementType: z.string().pipe(z.enum(MOVEMENT_TYPES, createValidationError('choice_required'))),
  amount: createAmountSchema({ nonZero: true }),
  note: noteSchema,
});

export function CashMovementFormScreen({ route }: RootScreenProps<'CashMovementForm'>): ReactNode {
  const { shopId, isStartingCash, takingsCountedAt } = route.params;
  const { t } = useTranslation();
  const { role, shops } = useSession();
  const openShift = useOpenShift();
  const enqueueMovement = useEnqueueCashMovement();
  const [clientId] = useState(randomUUID);
  const isEmployee = role === 'employee';
  const date = takingsCountedAt ? getIsoDate(takingsCountedAt) : getToday();
  const purpose = (isStartingCash && 'startingCash') || (takingsCountedAt && 'takings');
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      movementType: purpose ? 'cash_in' : '',
      amount: '',
      note: purpose ? t(`cashBook.form.${purpose}Note`) : '',
      ...createTillTimeValues(),
      timeChoice: takingsCountedAt ?? '',
    },
  });
  const values = useWatch({ control: form.control, compute: (current) => current });
  const tillTime = useTillTime({ values, shopId, date, enabled: !isEmployee });
  const { discardDialog, leaveScreen } = useDiscardGuard(form.formState.isDirty);

  const submission = useSubmit(form, async ({ movementType, amount, note }) => {
    if (!tillTime.validateChoice()) return;
    const { enteredTime, selectedChoice } = tillTime;
    const isUncountedTakings = purpose === 'takings' && selectedChoice === takingsCountedAt;
    await enqueueMovement({
      client_id: clientId,
      shop_id: shopId,
      movement_type: movementType,
      amount_srd: serializeDecimal(amount),
      note,
      ...(enteredTime && { occurred_at: enteredTime, is_time_entered: true }),
      ...(isUncountedTakings && { is_uncounted_takings: true }),
    });
    showToast(t('cashBook.form.saved'));
    leaveScreen();
  });
  const errorMessage = tillTime.errorMessage ?? submission.errorMessage;

  return (
    <Screen
      title={t(isStartingCash ? 'cashBook.addStartingCash' : 'cashBook.record')}
      subtitle={shops.find(({ id }) => id === shopId)?.name ?? openShift?.shopName}
      leading="close"
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button
            label={t('common.actions.save')}
            loading={submission.isSubmitting}
            onPress={submission.onSubmit}
          />
        </>
      }
    >
      <Card gap={spacing.gutter}>
        {!purpose && (
          <Controller
            control={form.control}
            name="movementType"
            render={({ field, fieldState }) => (
              <Column gap={spacing.sm}>
                <Text variant="overline">{t('cashBook.form.type')}</Text>
                <OptionList<string>
                  label={t('cashBook.form.type')}
                  options={MOVEMENT_TYPES.map((type) => ({
                    value: type,
                    label: t(`common.movementTypes.${type}`),
                    description: t(`cashBook.form.typeHints.${type}`),
                    icon: MOVEMENT_ICONS[type],
                  }))}
                  value={field.value}
                  onChange={field.onChange}
                />
                <FieldMessage
                  errorMessage={fieldState.error?.message}
                  helperText={
                    field.value === 'cash_out' && !isEmployee
                      ? t('cashBook.form.expenseHint')
                      : undefined
                  }
                />
              </Column>
            )}
          />
        )}
        <AmountField
          control={form.control}
          name="amount"
          label={t('common.fields.amount')}
          helperText={purpose && t(`cashBook.form.${purpose}Hint`)}
          autoFocus={Boolean(purpose)}
          onNext={() => form.setFocus('note')}
        />
        <TextField control={form.control} name="note" label={t('common.fields.note')} />
      </Card>
      {isEmployee ? (
        <Notice tone="info" message={t('cashBook.form.confirmationHint')} />
      ) : (
        <FormProvider {...form}>
          <TillTimeFields
            label={t('cashBook.time.label')}
            tillTime={tillTime}
            shopId={shopId}
            date={date}
          />
        </FormProvider>
      )}
      {discardDialog}
    </Screen>
  );
}
