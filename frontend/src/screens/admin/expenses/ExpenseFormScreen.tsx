import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, Screen, Skeleton } from '../../../components';
import { useExpense } from '../../../hooks/useExpenses';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../hooks/useMe';
import type { RootScreenProps } from '../../../navigation/types';
import { ExpenseForm } from './ExpenseForm';
import { createBlankInput, createEditInput, createRepeatInput } from './expenseFormValues';

interface PrefilledFormProps {
  mode: 'edit' | 'repeat';
  expenseId: string;
  capturedFileName?: string;
}

function PrefilledForm({ mode, expenseId, capturedFileName }: PrefilledFormProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormat();
  const query = useExpense(expenseId);
  const expense = query.data;
  const title = t(`expenses.form.${mode}Title`);
  if (!expense) {
    return (
      <Screen title={title} leading="close">
        <QueryFallback query={query} skeleton={<Skeleton variant="cards" />} />
      </Screen>
    );
  }

  const sharedProps = { title, capturedFileName, draftName: `expense:${mode}:${expenseId}` };
  return mode === 'edit' ? (
    <ExpenseForm
      {...sharedProps}
      initialInput={createEditInput(expense, formatter)}
      editedExpense={expense}
    />
  ) : (
    <ExpenseForm
      {...sharedProps}
      initialInput={createRepeatInput(expense, formatter)}
      hint={t(`expenses.form.${expense.paid_from_till ? 'repeatTillHint' : 'repeatHint'}`, {
        date: formatter.formatDate(expense.date, 'medium'),
      })}
    />
  );
}

export function ExpenseFormScreen({ route }: RootScreenProps<'ExpenseForm'>): ReactNode {
  const { expenseId, repeatExpenseId, shopId, capturedFileName } = route.params ?? {};
  const { t } = useTranslation();
  const { activeShops } = useSession();

  const sourceId = expenseId ?? repeatExpenseId;
  if (sourceId) {
    const mode = expenseId ? 'edit' : 'repeat';
    return <PrefilledForm mode={mode} expenseId={sourceId} capturedFileName={capturedFileName} />;
  }
  // With several shops none is preselected, because a guess could debit the wrong till.
  const onlyShopId = activeShops.length === 1 ? activeShops[0]?.id : undefined;
  return (
    <ExpenseForm
      title={t('expenses.form.addTitle')}
      draftName="expense:add"
      initialInput={createBlankInput(shopId ?? onlyShopId ?? '')}
      capturedFileName={capturedFileName}
    />
  );
}
