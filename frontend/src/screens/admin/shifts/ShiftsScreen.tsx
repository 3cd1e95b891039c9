import { CommonActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Notice, PagedList, QueryFallback, Screen } from '../../../components';
import { getIsoDate, getPresetRange } from '../../../domain/periods';
import { useFormat } from '../../../hooks/useFormat';
import { useReviewQueue } from '../../../hooks/useReviewQueue';
import { useToday } from '../../../hooks/useToday';
import type { AdminTabParamList } from '../../../navigation/types';
import { useReviewTexts } from '../review/useReviewTexts';
import { QueuedShiftRow } from './QueuedShiftRow';
import { ShiftFilterBar, type ShiftFilters } from './ShiftFilterBar';
import { ShiftRow } from './ShiftRow';
import { useShiftEntries } from './useShiftEntries';

const NO_FILTERS: ShiftFilters = {
  range: null,
  shopId: undefined,
  memberId: undefined,
  status: undefined,
};

interface ShiftsEmptyStateProps {
  filters: ShiftFilters;
  onClearFilters(): void;
}

function ShiftsEmptyState({ filters, onClearFilters }: ShiftsEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const clearAction = {
    variant: 'outlined' as const,
    label: t('shifts.list.clearFilters'),
    onPress: onClearFilters,
  };
  return filters.shopId || filters.memberId || filters.status ? (
    <EmptyState
      icon="filter-outline"
      title={t('shifts.list.noMatchTitle')}
      message={t('shifts.list.noMatchMessage')}
      action={clearAction}
    />
  ) : (
    <EmptyState
      icon="clock-outline"
      title={t(filters.range ? 'shifts.list.emptyPeriodTitle' : 'shifts.list.emptyTitle')}
      message={t('shifts.list.emptyMessage')}
      action={filters.range ? clearAction : undefined}
    />
  );
}

/** The route params are the filter state, so another screen can open a filtered list. */
export function ShiftsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params = {} } = useRoute<RouteProp<AdminTabParamList, 'Shifts'>>();
  const { formatRelativeDate } = useFormat();
  const { formatCount } = useReviewTexts();
  const reviewQueue = useReviewQueue();
  const today = useToday();
  const { range = getPresetRange('thisMonth', today) } = params;
  const filters = { ...params, range };
  const { query, entries, dropLaterPages } = useShiftEntries(filters);

  function changeFilters(changedFilters: ShiftFilters): void {
    navigation.dispatch(CommonActions.setParams(changedFilters));
  }

  return (
    <Screen title={t('common.tabs.Shifts')} scrollable={false}>
      <PagedList
        query={query}
        items={entries}
        dropLaterPages={dropLaterPages}
        getKey={(entry) => entry.clientId}
        getSectionKey={(entry) => getIsoDate(entry.clockInAt)}
        getSectionTitle={(entry) => formatRelativeDate(entry.clockInAt)}
        offlineTitle={t('shifts.list.offlineTitle')}
        header={
          <>
            <ShiftFilterBar filters={filters} onChange={changeFilters} />
            {reviewQueue.totalCount > 0 && (
              <Notice
                tone={reviewQueue.tone}
                message={formatCount(reviewQueue.items, reviewQueue.totalCount)}
                value={t('review.open')}
                onPress={() => navigation.navigate('ReviewQueue')}
              />
            )}
          </>
        }
        renderItem={(entry) =>
          entry.source === 'queue' ? (
            <QueuedShiftRow
              operation={entry.operation}
              onPress={() => navigation.navigate('SyncQueue')}
            />
          ) : (
            <ShiftRow shift={entry.shift} />
          )
        }
        footer={
          !query.data &&
          entries.length > 0 && (
            <QueryFallback query={query} offlineTitle={t('shifts.list.offlineTitle')} />
          )
        }
        empty={
          <ShiftsEmptyState filters={filters} onClearFilters={() => changeFilters(NO_FILTERS)} />
        }
      />
    </Screen>
  );
}
