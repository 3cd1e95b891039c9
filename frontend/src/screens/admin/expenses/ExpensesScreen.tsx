import { CommonActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  DateRangeFilter,
  EmptyState,
  FilterBar,
  KeyFigure,
  Notice,
  PagedList,
  Screen,
} from '../../../components';
import { getPresetRange } from '../../../domain/periods';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../hooks/useMe';
import { useToday } from '../../../hooks/useToday';
import type { AdminTabParamList } from '../../../navigation/types';
import { ShopFilter } from '../ShopFilter';
import { ExpenseRow } from './ExpenseRow';
import { useExpenseList } from './useExpenseList';

/** The filters live in the route params, so that a link from another screen can set them. */
export function ExpensesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDateRange, formatRelativeDate } = useFormat();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<AdminTabParamList, 'Expenses'>>();
  const { shops, activeShops } = useSession();
  const shopId = params?.shopId ?? null;
  const today = useToday();
  const { range = getPresetRange('thisMonth', today) } = params ?? {};
  const { query, items, dropLaterPages, totalCents, pendingCents } = useExpenseList(range, shopId);

  function changeFilters(filters: NonNullable<typeof params>): void {
    navigation.dispatch(CommonActions.setParams(filters));
  }

  const addAction = {
    label: t('expenses.add'),
    onPress: () => navigation.navigate('ExpenseForm', { shopId: params?.shopId }),
  };
  const header = (
    <>
      <FilterBar>
        <DateRangeFilter
          value={range}
          onChange={(value) => changeFilters({ range: value })}
          onClear={() => changeFilters({ range: null })}
        />
        <ShopFilter
          value={shopId}
          onChange={(value) => changeFilters({ shopId: value ?? undefined })}
        />
      </FilterBar>
      {items.length > 0 && totalCents !== null && (
        <Card>
          <KeyFigure
            testID="expense-total"
            label={t('expenses.total', {
              period: range ? formatDateRange(range) : t('common.dates.all'),
            })}
            value={formatAmount(totalCents, { currency: true })}
            caption={
              pendingCents > 0
                ? t('expenses.totalIncludesQueued', {
                    amount: formatAmount(pendingCents, { currency: true }),
                  })
                : undefined
            }
          />
        </Card>
      )}
      {items.length > 0 && query.isError && !query.data && (
        <Notice tone="info" icon="cloud-off-outline" message={t('expenses.queuedOnly')} />
      )}
    </>
  );

  return (
    <Screen
      title={t('common.tabs.Expenses')}
      scrollable={false}
      fab={activeShops.length > 0 ? addAction : undefined}
    >
      <PagedList
        query={query}
        items={items}
        dropLaterPages={dropLaterPages}
        getKey={(expense) => expense.client_id}
        getSectionKey={(expense) => expense.date}
        getSectionTitle={(expense) => formatRelativeDate(expense.date)}
        renderItem={(expense) => (
          <ExpenseRow
            expense={expense}
            shopName={shops.find(({ id }) => id === expense.shop_id)?.name}
          />
        )}
        header={header}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={t('expenses.emptyTitle')}
            message={t('expenses.emptyMessage')}
          />
        }
        offlineTitle={t('expenses.offlineTitle')}
        hasFab
      />
    </Screen>
  );
}
