import { parseDecimal } from '../../../domain/money';
import { isDateInRange, type DateRange } from '../../../domain/periods';
import { useExpenses } from '../../../hooks/useExpenses';
import type { PagedQuery } from '../../../hooks/usePagedQuery';
import { useQueuedOperations } from '../../../hooks/useSyncQueue';
import type { ExpenseCreate, ExpensePage, ExpenseResponse } from '../../../services/api';
import type { Operation } from '../../../services/sync/operations';

type QueuedExpense = ExpenseCreate & { id: string; syncStatus: Operation['status'] };

export type ExpenseListItem = ExpenseResponse | QueuedExpense;

interface ExpenseList extends Omit<PagedQuery<ExpensePage>, 'items'> {
  /** Stored and queued expenses, newest date first. */
  items: ExpenseListItem[];
  /** Includes `pendingCents`. Null until the server's total is known. */
  totalCents: number | null;
  /** The sum of the queued expenses that the server has not refused. */
  pendingCents: number;
}

export function useExpenseList(range: DateRange | null, shopId: string | null): ExpenseList {
  const {
    query,
    items: storedExpenses,
    dropLaterPages,
  } = useExpenses({
    shop_id: shopId ?? undefined,
    start_date: range?.startDate,
    end_date: range?.endDate,
  });
  const queuedExpenses = useQueuedOperations('expense')
    .map(({ id, status, request }): QueuedExpense => ({ ...request, id, syncStatus: status }))
    .filter(
      (expense) =>
        (!shopId || expense.shop_id === shopId) &&
        (!range || isDateInRange(expense.date, range)) &&
        !storedExpenses.some(({ client_id }) => client_id === expense.id),
    )
    .reverse();
  const pendingCents = queuedExpenses
    .filter(({ syncStatus }) => syncStatus === 'pending')
    .reduce((sumCents, { amount_srd }) => sumCents + parseDecimal(amount_srd), 0);
  const storedTotal = query.data?.pages[0]?.total_srd;

  return {
    query,
    dropLaterPages,
    items: [...queuedExpenses, ...storedExpenses].sort(
      (first, second) => Date.parse(second.date) - Date.parse(first.date),
    ),
    totalCents: storedTotal ? parseDecimal(storedTotal) + pendingCents : null,
    pendingCents,
  };
}
