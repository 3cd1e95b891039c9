import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, QueryState, Screen, SectionHeader, Skeleton } from '../../../components';
import { useDashboard } from '../../../hooks/useDashboard';
import { useSession } from '../../../hooks/useMe';
import { useOpenShift } from '../../../hooks/useOpenShift';
import { useReviewQueue } from '../../../hooks/useReviewQueue';
import { DashboardHero } from './DashboardHero';
import { LiveIndicator } from './LiveIndicator';
import { MyShiftCard } from './MyShiftCard';
import { ReviewSummaryCard } from './ReviewSummaryCard';
import { SetupCard, useSetupStep } from './SetupCard';
import { ShopCardList } from './ShopCardList';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { business, activeShops } = useSession();
  const { query, isOutdated } = useDashboard();
  const reviewQueue = useReviewQueue();
  const openShift = useOpenShift();
  const setupStep = useSetupStep();

  return (
    <Screen
      title={business.name}
      hero={<DashboardHero dashboard={query.data} />}
      onRefresh={() => Promise.all([query.refetch(), reviewQueue.query.refetch()])}
    >
      {query.data && (!setupStep || reviewQueue.totalCount > 0) && (
        <ReviewSummaryCard queue={reviewQueue} onPress={() => navigation.navigate('ReviewQueue')} />
      )}
      {query.data && setupStep && <SetupCard step={setupStep} />}
      {openShift && <MyShiftCard openShift={openShift} />}
      <QueryState
        query={query}
        skeleton={<Skeleton variant="cards" count={3} />}
        offlineTitle={t('dashboard.offlineTitle')}
        inCard
      >
        {(dashboard) => (
          <>
            {isOutdated && query.isError && (
              <Notice tone="warning" icon="history" message={t('dashboard.outdated')} />
            )}
            {dashboard.shops.length > 0 && (
              <SectionHeader
                title={t('dashboard.shops')}
                action={
                  <LiveIndicator updatedAt={query.dataUpdatedAt} hasRefreshFailed={query.isError} />
                }
              />
            )}
            <ShopCardList dashboard={dashboard} reviewItems={reviewQueue.items} />
          </>
        )}
      </QueryState>
      {!openShift && activeShops.length > 0 && <MyShiftCard openShift={null} />}
    </Screen>
  );
}
