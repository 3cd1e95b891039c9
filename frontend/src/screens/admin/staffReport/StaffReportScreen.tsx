import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  DateRangeFilter,
  EmptyState,
  FilterBar,
  PagedList,
  Screen,
  StatGrid,
} from '../../../components';
import { getPresetRange } from '../../../domain/periods';
import { useFormat } from '../../../hooks/useFormat';
import { useStaffReport } from '../../../hooks/useReports';
import type { RootScreenProps } from '../../../navigation/types';
import { ShopFilter } from '../ShopFilter';
import { MemberTotalsCard } from './MemberTotalsCard';
import { OpenShiftsNotice } from './OpenShiftsNotice';

export function StaffReportScreen({
  navigation,
  route,
}: RootScreenProps<'StaffReport'>): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const [range, setRange] = useState(route.params?.range ?? getPresetRange('thisMonth'));
  const [shopId, setShopId] = useState(route.params?.shopId ?? null);
  const query = useStaffReport(range, shopId);
  const totals = query.data?.totals;
  const selection = { range, shopId: shopId ?? undefined };

  const header = (
    <>
      <FilterBar>
        <DateRangeFilter value={range} onChange={setRange} />
        <ShopFilter value={shopId} onChange={setShopId} />
      </FilterBar>
      <OpenShiftsNotice range={range} shopId={shopId} />
      {totals && totals.shift_count > 0 && (
        <Card>
          <StatGrid
            stats={[
              { label: t('common.figures.shifts'), value: String(totals.shift_count) },
              { label: t('common.figures.hours'), value: formatAmount(totals.hours) },
              { label: t('common.figures.laborCost'), value: formatAmount(totals.labor_cost_srd) },
            ]}
          />
        </Card>
      )}
    </>
  );

  return (
    <Screen
      title={t('reports.staff.title')}
      scrollable={false}
      actions={[
        {
          icon: 'file-export-outline',
          label: t('exports.timesheets'),
          onPress: () => navigation.navigate('Exports', selection),
        },
      ]}
    >
      <PagedList
        query={query}
        items={query.data?.members ?? []}
        getKey={(member) => member.member_id}
        separateCards
        header={header}
        offlineTitle={t('reports.offlineTitle')}
        renderItem={(member) => (
          <MemberTotalsCard
            member={member}
            onPress={() =>
              navigation.popTo('AdminTabs', {
                screen: 'Shifts',
                params: { ...selection, memberId: member.member_id },
              })
            }
          />
        )}
        empty={
          <EmptyState
            icon="account-clock-outline"
            title={t('reports.staff.emptyTitle')}
            message={t('reports.staff.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
