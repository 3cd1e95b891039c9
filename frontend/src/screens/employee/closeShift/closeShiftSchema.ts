import type { Control, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createAmountSchema, noteSchema } from '../../../components';
import { parseQuantity } from '../../../domain/banknoteQuantity';
import { DENOMINATIONS, type Denomination } from '../../../domain/shiftTotals';
import { i18n } from '../../../locales/i18n';

const quantitySchema = z
  .string()
  .transform(parseQuantity)
  .pipe(z.number({ error: () => i18n.t('closeShift.count.invalidQuantity') }));

export const coinsSchema = createAmountSchema({ blankAsZero: true });

/** The fields of the steps before the summary. Amounts become cents. */
export const figuresSchema = z.object({
  commission: createAmountSchema(),
  balance: createAmountSchema({ signed: true }),
  quantities: z.array(quantitySchema),
  coins: coinsSchema,
});

export const closeShiftSchema = figuresSchema.extend({ note: noteSchema });

export type CloseShiftValues = z.input<typeof closeShiftSchema>;
type CloseShiftOutput = z.output<typeof closeShiftSchema>;
export type CloseShiftFormHandle = UseFormReturn<CloseShiftValues, unknown, CloseShiftOutput>;
export type CloseShiftControl = Control<CloseShiftValues, unknown, CloseShiftOutput>;

/** Pairs `quantities` with `DENOMINATIONS` by index. An invalid quantity counts as 0. */
export function createBanknotes(
  quantities: readonly (number | null)[],
): { denomination: Denomination; quantity: number }[] {
  return DENOMINATIONS.map((denomination, index) => ({
    denomination,
    quantity: quantities[index] ?? 0,
  }));
}
