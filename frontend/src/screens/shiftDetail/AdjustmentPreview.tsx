import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureRow, Notice } from '../../components';
import { getAdjustedValue } from '../../domain/adjustments';
import { parseDecimal } from '../../domain/money';
import { calculateLaborCost, isWithinTolerance } from '../../domain/shiftTotals';
import { useFormat } from '../../hooks/useFormat';
import type { AdjustmentType, ShiftResponse } from '../../services/api';
import type { Tone } from '../../theme';
import { useAdjustmentFormat } from './useAdjustmentFormat';

interface AdjustmentPreviewProps {
  shift: ShiftResponse;
  type: AdjustmentType;
  change: number;
}

function getResultTone(shift: ShiftResponse, type: AdjustmentType, result: number): Tone {
  if (type !== 'cash') return result < 0 ? 'warning' : 'info';
  return isWithinTolerance(result, parseDecimal(shift.tolerance_srd ?? '0'))
    ? 'success'
    : 'warning';
}

/** Shows the figure that `shift` would have after `change`. */
export function AdjustmentPreview({ shift, type, change }: AdjustmentPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { formatValue } = useAdjustmentFormat();
  const result = getAdjustedValue(shift, type) + change;
  const wageCents = parseDecimal(shift.wage_at_shift_srd);
  return (
    <>
      <Notice
        tone={getResultTone(shift, type, result)}
        icon="equal"
        message={t(`shifts.adjustmentForm.results.${type}`)}
        value={formatValue(type, result)}
      />
      {type === 'hours' && result >= 0 && (
        <FigureRow
          label={t('common.figures.laborCost')}
          value={formatAmount(calculateLaborCost(result, wageCents), { currency: true })}
        />
      )}
    </>
  );
}
