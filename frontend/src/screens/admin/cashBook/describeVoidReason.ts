import type { TFunction } from 'i18next';

/** The server's `void_reason` for a movement that an edit of its expense replaced. */
const EDITED_EXPENSE_VOID_REASON = 'expense_edited';

export function describeVoidReason(voidReason: string | null, t: TFunction): string {
  const reason =
    voidReason === EDITED_EXPENSE_VOID_REASON ? t('cashBook.expenseEdited') : voidReason;
  return t('cashBook.voidedWithReason', { reason });
}
