import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FigureRow, KeyFigure } from '../../../components';
import { parseQuantity } from '../../../domain/banknoteQuantity';
import { calculateCountedCash } from '../../../domain/shiftTotals';
import { useFormat } from '../../../hooks/useFormat';
import { useIsLargeFont } from '../../../theme';
import { coinsSchema, createBanknotes, type CloseShiftControl } from './closeShiftSchema';

/** From SRD 100,000 the currency code no longer fits beside the button on a small phone. */
const MIN_CENTS_WITHOUT_CURRENCY = 10_000_000;

export function CountedTotal({ control }: { control: CloseShiftControl }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const isLargeFont = useIsLargeFont();
  const [quantities, coins] = useWatch({ control, name: ['quantities', 'coins'] });
  const countedCents = calculateCountedCash(
    createBanknotes(quantities.map(parseQuantity)),
    coinsSchema.safeParse(coins).data ?? 0,
  );
  const figure = {
    label: t('closeShift.count.total'),
    value: formatAmount(countedCents, { currency: countedCents < MIN_CENTS_WITHOUT_CURRENCY }),
  };
  // Above the button, one line leaves more rows visible while the keyboard is open.
  return isLargeFont ? <FigureRow bold {...figure} /> : <KeyFigure variant="heading" {...figure} />;
}
