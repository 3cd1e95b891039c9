import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnectivity } from '../../hooks/useConnectivity';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { isConnectionError } from '../../services/api';
import { Card } from '../display/Card';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

/** The part of a query result that decides which state to show. */
export interface QueryStatus<TData = unknown> {
  data: TData | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryStatus;
  skeleton?: ReactNode;
  offlineTitle?: string;
  /** Puts the offline and error states in a card, for use over the curved header. */
  inCard?: boolean;
}

/** The offline, error or first-load state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton = <Skeleton />,
  offlineTitle,
  inCard,
}: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isPhoneOffline = useConnectivity() === 'offline';
  if (!query.error) return skeleton;

  const state = isConnectionError(query.error) ? (
    <EmptyState
      icon="cloud-off-outline"
      title={offlineTitle ?? t('common.states.offlineTitle')}
      message={isPhoneOffline ? t('common.states.offlineMessage') : getErrorMessage(query.error)}
      onRetry={() => void query.refetch()}
      compact={inCard}
    />
  ) : (
    <EmptyState
      icon="alert-outline"
      tone="warning"
      title={t('common.states.errorTitle')}
      message={getErrorMessage(query.error)}
      onRetry={() => void query.refetch()}
      compact={inCard}
    />
  );
  return inCard ? <Card variant="main">{state}</Card> : state;
}

/** A connection error is left to the screen's banner. */
export function hasRefreshError({ error }: QueryStatus): boolean {
  return Boolean(error) && !isConnectionError(error);
}

export function RefreshErrorNotice({ query }: { query: QueryStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      message={t('common.states.refreshFailed')}
      value={t('common.actions.retry')}
      onPress={() => void query.refetch()}
    />
  );
}

interface QueryStateProps<TData> extends QueryFallbackProps {
  query: QueryStatus<TData>;
  children(data: TData): ReactNode;
}

/** Renders the query's data whenever it has any, also during or after a failed refetch. */
export function QueryState<TData>({
  children,
  ...fallbackProps
}: QueryStateProps<TData>): ReactNode {
  const { query } = fallbackProps;
  if (query.data === undefined) return <QueryFallback {...fallbackProps} />;
  return (
    <>
      {hasRefreshError(query) && <RefreshErrorNotice query={query} />}
      {children(query.data)}
    </>
  );
}
