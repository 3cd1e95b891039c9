import { useQuery } from '@tanstack/react-query';

import {
  getExpenseOptions,
  listExpensesInfiniteOptions,
  updateExpenseMutation,
  voidExpenseMutation,
  type ListExpensesData,
} from '../services/api';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export const useExpenses = (query: ListExpensesData['query']) =>
  usePagedQuery(listExpensesInfiniteOptions({ query }));

export const useExpense = (expenseId: string) =>
  useQuery(getExpenseOptions({ path: { expense_id: expenseId } }));

export const useUpdateExpense = () => useApiMutation(updateExpenseMutation(), ['expense']);

export const useVoidExpense = () => useApiMutation(voidExpenseMutation(), ['expense']);
