import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow, RowGroup, TONE_ICONS } from '../../../components';
import type { ListRowProps } from '../../../components';
import { useLiveStatus } from '../../../hooks/useConnectivity';
import { useFormat } from '../../../hooks/useFormat';
import type { ReviewQueue } from '../../../hooks/useReviewQueue';
import { useReviewTexts } from '../review/useReviewTexts';

interface ReviewSummaryCardProps {
  queue: ReviewQueue;
  onPress(): void;
}

export function ReviewSummaryCard({ queue, onPress }: ReviewSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatSummary } = useReviewTexts();
  const { formatDateTime } = useFormat();
  const isLive = useLiveStatus() === 'live';
  const item = queue.items.find(({ reason_code }) => reason_code === 'flagged') ?? queue.items[0];

  function getRowProps(): ListRowProps {
    if (!queue.query.data) {
      return { title: t('review.title'), leading: <IconCircle icon="eye-outline" /> };
    }
    if (!item) {
      return {
        title: t('review.allClear.title'),
        subtitle: isLive
          ? t('review.allClear.summary')
          : t('dashboard.updatedAt', { time: formatDateTime(queue.query.dataUpdatedAt) }),
        leading: <IconCircle icon="check" tone="success" />,
      };
    }
    return {
      title: formatCount(queue.items, queue.totalCount),
      subtitle: formatSummary(item),
      leading: <IconCircle icon={TONE_ICONS[queue.tone]} tone={queue.tone} />,
    };
  }

  return (
    <RowGroup>
      <ListRow {...getRowProps()} chevron onPress={onPress} />
    </RowGroup>
  );
}
