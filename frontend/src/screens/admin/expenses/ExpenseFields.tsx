import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  Card,
  ChipsField,
  Column,
  DateField,
  Row,
  SelectField,
  TextField,
} from '../../../components';
import { getToday } from '../../../domain/periods';
import type { ShopResponse } from '../../../services/api';
import { spacing, useIsLargeFont } from '../../../theme';
import { EXPENSE_CATEGORIES, type ExpenseInput } from './expenseFormValues';

/** The longest shop name that fits beside the date on a 360 dp screen. */
const MAX_INLINE_NAME_LENGTH = 10;

interface ExpenseFieldsProps {
  shops: readonly ShopResponse[];
  autoFocus: boolean;
}

export function ExpenseFields({ shops, autoFocus }: ExpenseFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ExpenseInput>();
  const isStacked =
    useIsLargeFont() || shops.some(({ name }) => name.length > MAX_INLINE_NAME_LENGTH);

  const dateField = (
    <DateField
      control={control}
      name="date"
      label={t('common.fields.date')}
      maximumDate={getToday()}
    />
  );
  const shopField = (
    <SelectField
      control={control}
      name="shopId"
      label={t('common.fields.shop')}
      options={shops.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );

  return (
    <Card gap={spacing.gutter}>
      <AmountField
        control={control}
        name="amount"
        label={t('common.fields.amount')}
        autoFocus={autoFocus}
      />
      <ChipsField
        control={control}
        name="category"
        label={t('common.fields.category')}
        options={EXPENSE_CATEGORIES.map((value) => ({
          value,
          label: t(`common.expenseCategories.${value}`),
        }))}
      />
      {isStacked ? (
        <>
          {dateField}
          {shopField}
        </>
      ) : (
        <Row align="flex-start">
          <Column fill>{dateField}</Column>
          <Column fill>{shopField}</Column>
        </Row>
      )}
      <TextField control={control} name="note" label={t('common.fields.note')} />
    </Card>
  );
}
