import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, Screen } from '../../../components';
import { getIsoDate } from '../../../domain/periods';
import { canSupervise } from '../../../domain/shiftPermissions';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../hooks/useMe';
import { useReviewQueue } from '../../../hooks/useReviewQueue';
import type { RootScreenProps } from '../../../navigation/types';
import type { ReviewItem } from '../../../services/api';
import { CashMovementSheet } from '../cashBook/CashMovementSheet';
import { ReviewItemRow } from './ReviewItemRow';

export function ReviewQueueScreen({
  navigation,
  route,
}: RootScreenProps<'ReviewQueue'>): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { member } = useSession();
  const { query, items, dropLaterPages } = useReviewQueue();
  const movementId = route.params?.movementId;

  function openItem({ shift_id: shiftId, entity_id: entityId }: ReviewItem): void {
    if (shiftId) navigation.navigate('ShiftDetail', { shiftId, fromReviewQueue: true });
    else navigation.setParams({ movementId: entityId });
  }

  return (
    <Screen title={t('review.title')} scrollable={false}>
      <PagedList
        query={query}
        items={items}
        dropLaterPages={dropLaterPages}
        getKey={(item) => item.entity_id}
        getSectionKey={(item) => getIsoDate(item.occurred_at)}
        getSectionTitle={(item) => formatRelativeDate(item.occurred_at)}
        offlineTitle={t('review.offlineTitle')}
        renderItem={(item) => (
          <ReviewItemRow
            item={item}
            canResolve={canSupervise(member, item.member_id)}
            onPress={() => openItem(item)}
          />
        )}
        empty={
          <EmptyState
            icon="check-all"
            tone="success"
            title={t('review.allClear.title')}
            message={t('review.allClear.message')}
            action={{ label: t('common.actions.done'), onPress: navigation.goBack }}
          />
        }
      />
      {movementId && (
        <CashMovementSheet
          movementId={movementId}
          onDismiss={() => navigation.setParams({ movementId: undefined })}
        />
      )}
    </Screen>
  );
}
