import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { AdjustmentType } from '../../services/api';

interface AdjustmentFormatter {
  /** "7.50 h", "SRD 525.00" or, for a cash difference, "SRD +10.00". */
  formatValue(type: AdjustmentType, value: number, options?: { signed: boolean }): string;
  /** "Commission SRD −4,725.00" */
  formatChange(type: AdjustmentType, change: number): string;
}

export function useAdjustmentFormat(): AdjustmentFormatter {
  const { t } = useTranslation();
  const { formatAmount, formatHours } = useFormat();

  function formatValue(
    type: AdjustmentType,
    value: number,
    { signed } = { signed: type === 'cash' },
  ): string {
    return type === 'hours'
      ? formatHours(value, { signed })
      : formatAmount(value, { signed, currency: true });
  }

  return {
    formatValue,
    formatChange: (type, change) =>
      `${t(`common.adjustmentTypes.${type}`)} ${formatValue(type, change, { signed: true })}`,
  };
}
