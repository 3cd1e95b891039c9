import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow, IconCircle, SyncBadge } from '../../../components';
import { truncateName } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import { CATEGORY_ICONS } from './categoryIcons';
import type { ExpenseListItem } from './useExpenseList';

interface ExpenseRowProps {
  expense: ExpenseListItem;
  shopName: string | undefined;
  onPress(): void;
}

export function ExpenseRow({ expense, shopName, onPress }: ExpenseRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const category = t(`common.expenseCategories.${expense.category}`);
  const isVoided = 'voided' in expense && expense.voided;
  const details = [
    expense.note && category,
    shopName && truncateName(shopName),
    expense.paid_from_till && t('expenses.fromTill'),
  ];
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
      onPress={onPress}
    />
  );
}
