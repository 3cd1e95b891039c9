import type { TFunction } from 'i18next';

/** The `void_reason` of a movement that the server voided by itself. */
const AUTOMATIC_REASON_KEYS = new Map<string | null, 'expenseEdited' | 'takingsCounted'>([
  ['expense_edited', 'expenseEdited'],
  ['takings_counted', 'takingsCounted'],
]);

export function describeVoidReason(voidReason: string | null, t: TFunction): string {
  const key = AUTOMATIC_REASON_KEYS.get(voidReason);
  return t('cashBook.voidedWithReason', { reason: key ? t(`cashBook.${key}`) : voidReason });
}
