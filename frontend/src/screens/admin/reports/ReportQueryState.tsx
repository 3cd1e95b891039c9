import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Skeleton, type QueryStatus } from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';

interface ReportQueryStateProps<TData> {
  query: QueryStatus<TData>;
  children(data: TData): ReactNode;
}

/** Unlike other screens, a report shows no saved figures offline: they could be incomplete. */
export function ReportQueryState<TData>({
  query,
  children,
}: ReportQueryStateProps<TData>): ReactNode {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('reports.offlineTitle')}
        message={t('common.states.offlineMessage')}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return (
    <QueryState
      query={query}
      offlineTitle={t('reports.offlineTitle')}
      skeleton={<Skeleton variant="cards" count={3} />}
    >
      {children}
    </QueryState>
  );
}
