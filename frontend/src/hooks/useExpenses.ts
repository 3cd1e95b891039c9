import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getExpenseOptions,
  listExpensesInfiniteOptions,
  updateExpenseMutation,
  voidExpenseMutation,
  type ExpenseDetailResponse,
  type ExpensePage,
  type ListExpensesData,
} from '../services/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useExpenses(query: ListExpensesData['query']): PagedQuery<ExpensePage> {
  return usePagedQuery(listExpensesInfiniteOptions({ query }));
}

export function useExpense(expenseId: string): UseQueryResult<ExpenseDetailResponse> {
  return useQuery(getExpenseOptions({ path: { expense_id: expenseId } }));
}

export function useUpdateExpense(): ApiMutation<typeof updateExpenseMutation> {
  return useApiMutation(updateExpenseMutation(), ['expense']);
}

export function useVoidExpense(): ApiMutation<typeof voidExpenseMutation> {
  return useApiMutation(voidExpenseMutation(), ['expense']);
}
