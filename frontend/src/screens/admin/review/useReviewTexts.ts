import { useTranslation } from 'react-i18next';

import { parseChange } from '../../../domain/adjustments';
import { parseDecimal } from '../../../domain/money';
import { preventLineBreaks, truncateName } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import type { ReviewItem } from '../../../services/api';
import { useAdjustmentFormat } from '../../shiftDetail/useAdjustmentFormat';

interface ReviewTexts {
  /** "2 shifts need a look" */
  formatCount(items: ReviewItem[], totalCount: number): string;
  /** Why the item is in the queue: "SRD 100.00 short", "Closed without a count". */
  formatReason(item: ReviewItem): string;
  /** The figure that belongs to the reason, where the reason does not hold it. */
  formatDetail(item: ReviewItem): string | null;
  /** The member's first name, the shop and the reason on one line. */
  formatSummary(item: ReviewItem): string;
}

export function useReviewTexts(): ReviewTexts {
  const { t } = useTranslation();
  const { formatAmount, formatHours } = useFormat();
  const { formatChange } = useAdjustmentFormat();

  function formatReason(item: ReviewItem): string {
    if (item.movement_type) {
      return t('review.confirmMovement', {
        type: t(`common.movementTypes.${item.movement_type}`).toLowerCase(),
      });
    }
    const cents = parseDecimal(item.amount_srd ?? '0');
    if (item.reason_code !== 'flagged' || cents === 0) {
      return t(`review.reasons.${item.reason_code}`);
    }
    const amount = preventLineBreaks(formatAmount(Math.abs(cents), { currency: true }));
    return t(cents < 0 ? 'review.short' : 'review.over', { amount });
  }

  function formatDetail(item: ReviewItem): string | null {
    const { reason_code: reason, adjustment_type: type, amount_srd: amount, hours } = item;
    if (type) return formatChange(type, parseChange({ amount_srd: amount, hours }));
    if (reason === 'flagged' && amount && parseDecimal(amount) !== 0) return null;
    if (amount === null || reason === 'overlapping' || reason === 'time_replaced') {
      return hours && formatHours(hours);
    }
    const value = formatAmount(amount, { signed: true, currency: true });
    return item.movement_type ? value : `${t('common.figures.adjustedDifference')} ${value}`;
  }

  return {
    formatCount(items, count) {
      const hasOnlyShifts = items.every((item) => item.entity_id === item.shift_id);
      return t(hasOnlyShifts ? 'review.shiftCount' : 'review.itemCount', { count });
    },
    formatReason,
    formatDetail,
    formatSummary(item) {
      const [firstName] = item.member_name.split(' ');
      return [firstName, truncateName(item.shop_name), formatReason(item)].join(' · ');
    },
  };
}
