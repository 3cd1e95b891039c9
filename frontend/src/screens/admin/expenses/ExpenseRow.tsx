import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow, IconCircle, SyncBadge } from '../../../components';
import { truncateName } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import { CATEGORY_ICONS } from './categoryIcons';
import type { ExpenseListItem } from './useExpenseList';

interface ExpenseRowProps {
  expense: ExpenseListItem;
  shopName: string | undefined;
}

export const ExpenseRow = memo(function ExpenseRow({
  expense,
  shopName,
}: ExpenseRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormat();
  const category = t(`common.expenseCategories.${expense.category}`);
  const isVoided = 'voided' in expense && expense.voided;
  const details = [
    expense.note && category,
    shopName && truncateName(shopName),
    expense.paid_from_till && t('expenses.fromTill'),
  ];

  function openExpense(): void {
    if ('syncStatus' in expense) navigation.navigate('SyncQueue');
    else navigation.navigate('ExpenseDetail', { expenseId: expense.id });
  }

  return (
    <AmountRow
      leading={
        <IconCircle icon={CATEGORY_ICONS[expense.category]} tone={isVoided ? 'neutral' : 'info'} />
      }
      title={expense.note ?? category}
      subtitle={
        isVoided
          ? t('cashBook.voidedWithReason', { reason: expense.void_reason })
          : details.filter(Boolean).join(' · ')
      }
      amount={formatAmount(expense.amount_srd)}
      amountDetail={'syncStatus' in expense && <SyncBadge status={expense.syncStatus} />}
      voided={isVoided}
      onPress={openExpense}
    />
  );
});
