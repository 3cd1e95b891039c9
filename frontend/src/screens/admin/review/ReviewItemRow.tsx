import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow, type IconName } from '../../../components';
import { truncateName } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import type { ReviewItem, ReviewReason } from '../../../services/api';
import { useReviewTexts } from './useReviewTexts';

const REASON_ICONS: Record<ReviewReason, IconName> = {
  flagged: 'alert-circle',
  explained: 'information-outline',
  late_count: 'cloud-clock-outline',
  reconciled_after_review: 'history',
  force_closed: 'help-circle-outline',
  time_replaced: 'cellphone-cog',
  overlapping: 'layers-outline',
  adjusted_outside_tolerance: 'scale-unbalanced',
  open_too_long: 'clock-alert-outline',
  unconfirmed_movement: 'cash-check',
  correction_requested: 'comment-edit-outline',
};

interface ReviewItemRowProps {
  item: ReviewItem;
  /** False for a manager's own item. */
  canResolve: boolean;
  onPress(): void;
}

export function ReviewItemRow({ item, canResolve, onPress }: ReviewItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { formatReason, formatDetail } = useReviewTexts();
  const isDiscrepancy = item.reason_code === 'flagged';
  const subtitleLines = [
    formatDetail(item),
    [
      truncateName(item.member_name),
      truncateName(item.shop_name),
      formatTime(item.occurred_at),
    ].join(' · '),
    !canResolve && t('review.ownItem'),
  ];
  return (
    <ListRow
      title={formatReason(item)}
      titleColor={isDiscrepancy ? 'error' : undefined}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      leading={
        <IconCircle
          icon={REASON_ICONS[item.reason_code]}
          tone={isDiscrepancy ? 'error' : 'warning'}
        />
      }
      chevron
      onPress={onPress}
    />
  );
}
