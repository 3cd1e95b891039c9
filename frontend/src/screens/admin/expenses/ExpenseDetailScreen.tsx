import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  QueryState,
  ReasonSheet,
  RowGroup,
  Screen,
  SectionHeader,
  showToast,
  Skeleton,
} from '../../../components';
import { useExpense, useVoidExpense } from '../../../hooks/useExpenses';
import type { RootScreenProps } from '../../../navigation/types';
import { AuditEntryRow } from '../audit/AuditEntryRow';
import { ExpenseActions } from './ExpenseActions';
import { ExpenseSummaryCard } from './ExpenseSummaryCard';

export function ExpenseDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ExpenseDetail'>): ReactNode {
  const { expenseId } = route.params;
  const { t } = useTranslation();
  const query = useExpense(expenseId);
  const voidExpense = useVoidExpense();
  const [isVoiding, setIsVoiding] = useState(false);
  const isEditable = query.data?.voided === false;

  async function handleVoid(reason: string): Promise<void> {
    await voidExpense.mutateAsync({ path: { expense_id: expenseId }, body: { reason } });
    showToast(t('expenses.detail.voided'));
  }

  return (
    <Screen
      title={t('expenses.detail.title')}
      onRefresh={query.refetch}
      footer={
        isEditable && (
          <Button
            icon="pencil-outline"
            label={t('common.actions.edit')}
            onPress={() => navigation.navigate('ExpenseForm', { expenseId })}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<Skeleton variant="cards" count={2} />}>
        {(expense) => (
          <>
            <ExpenseSummaryCard expense={expense} />
            <ExpenseActions
              expense={expense}
              // Replacing this screen makes Save return to the list, which shows the new expense.
              onRepeat={() => navigation.replace('ExpenseForm', { repeatExpenseId: expenseId })}
              onVoid={() => setIsVoiding(true)}
            />
            {expense.audit_entries.length > 0 && (
              <>
                <SectionHeader title={t('expenses.detail.changes')} />
                <RowGroup>
                  {expense.audit_entries.map((entry) => (
                    <AuditEntryRow key={entry.id} entry={entry} isOnRecord />
                  ))}
                </RowGroup>
              </>
            )}
          </>
        )}
      </QueryState>
      {isVoiding && (
        <ReasonSheet
          title={t('expenses.detail.voidTitle')}
          message={t(
            `expenses.detail.${query.data?.paid_from_till ? 'voidTillMessage' : 'voidMessage'}`,
          )}
          submitLabel={t('common.actions.void')}
          onSubmit={handleVoid}
          onDismiss={() => setIsVoiding(false)}
        />
      )}
    </Screen>
  );
}
