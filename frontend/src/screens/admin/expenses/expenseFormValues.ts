import { z } from 'zod';

import {
  createAmountSchema,
  createValidationError,
  noteSchema,
  requiredChoiceSchema,
} from '../../../components';
import { getToday } from '../../../domain/periods';
import type { Formatter } from '../../../hooks/useFormat';
import type { ExpenseCategory, ExpenseResponse } from '../../../services/api';
import { createTillTimeValues, tillTimeSchema } from '../../cashMovement/tillTime';

export const EXPENSE_CATEGORIES = [
  'rent',
  'utilities',
  'supplies',
  'transport',
  'other',
] as const satisfies ExpenseCategory[];

/** The input as typed, which a draft stores without validation. */
export const expenseInputSchema = tillTimeSchema.extend({
  amount: z.string(),
  category: z.string(),
  date: z.string(),
  shopId: z.string(),
  note: z.string(),
  isPaidFromTill: z.boolean(),
  /** The stored receipt of an edited expense. */
  receiptPhotoId: z.string().nullable(),
  /** A receipt on the phone. It replaces `receiptPhotoId`. */
  receiptFileName: z.string().nullable(),
});

export const expenseFormSchema = expenseInputSchema.extend({
  amount: createAmountSchema({ nonZero: true }),
  category: z.string().pipe(z.enum(EXPENSE_CATEGORIES, createValidationError('choice_required'))),
  shopId: requiredChoiceSchema,
  note: noteSchema,
});

export type ExpenseInput = z.infer<typeof expenseInputSchema>;
export type ExpenseOutput = z.output<typeof expenseFormSchema>;

export function createBlankInput(shopId: string): ExpenseInput {
  return {
    amount: '',
    category: '',
    date: getToday(),
    shopId,
    note: '',
    isPaidFromTill: false,
    receiptPhotoId: null,
    receiptFileName: null,
    ...createTillTimeValues(),
  };
}

/** Copies everything but the date, the payment time and the receipt. */
export function createRepeatInput(
  expense: ExpenseResponse,
  { formatAmount }: Formatter,
): ExpenseInput {
  return {
    ...createBlankInput(expense.shop_id),
    amount: formatAmount(expense.amount_srd),
    category: expense.category,
    note: expense.note ?? '',
    isPaidFromTill: expense.paid_from_till,
  };
}

export function createEditInput(expense: ExpenseResponse, formatter: Formatter): ExpenseInput {
  return {
    ...createRepeatInput(expense, formatter),
    date: expense.date,
    receiptPhotoId: expense.receipt_photo_id,
  };
}
