import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow, RowGroup, Screen, SegmentedControl } from '../../../components';
import { getPeriodRange, type IsoDate, type Period } from '../../../domain/periods';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useReport } from '../../../hooks/useReports';
import { useToday } from '../../../hooks/useToday';
import { PeriodStepper } from './PeriodStepper';
import { ReportChartCard } from './ReportChartCard';
import { ReportQueryState } from './ReportQueryState';
import { DifferencesCard, ExpenseCategoriesCard, NetResultCard } from './ReportCards';
import { ShareReportSheet } from './ShareReportSheet';
import { ShopFilter } from '../ShopFilter';

const PERIODS: Period[] = ['day', 'week', 'month'];

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [period, setPeriod] = useState<Period>('month');
  const today = useToday();
  // Null follows the current day.
  const [pickedDate, setPickedDate] = useState<IsoDate | null>(null);
  const date = pickedDate ?? today;
  const [shopId, setShopId] = useState<string | null>(null);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const range = getPeriodRange(period, date);
  const query = useReport(period, range.startDate, shopId);
  const selection = { range, shopId: shopId ?? undefined };

  const shareAction = {
    icon: 'share-variant-outline',
    label: t('reports.share.title'),
    onPress: () => setIsShareSheetOpen(true),
  } as const;

  return (
    <Screen
      title={t('common.tabs.Reports')}
      actions={query.data && isOnline ? [shareAction] : []}
      onRefresh={query.refetch}
    >
      <SegmentedControl<Period>
        label={t('common.dates.period')}
        options={PERIODS.map((value) => ({ value, label: t(`common.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <PeriodStepper
        period={period}
        date={date}
        today={today}
        onChange={(value) => setPickedDate(value === today ? null : value)}
      >
        <ShopFilter value={shopId} onChange={setShopId} />
      </PeriodStepper>
      <ReportQueryState query={query}>
        {(report) => (
          <>
            <NetResultCard report={report} period={period} />
            <ReportChartCard report={report} />
            <DifferencesCard report={report} />
            <ExpenseCategoriesCard categoryTotals={report.category_totals} />
            <RowGroup>
              <ListRow
                leading={<IconCircle icon="account-clock-outline" />}
                title={t('reports.staff.title')}
                subtitle={t('reports.staff.description')}
                chevron
                onPress={() => navigation.navigate('StaffReport', selection)}
              />
              <ListRow
                leading={<IconCircle icon="file-export-outline" />}
                title={t('exports.title')}
                subtitle={t('exports.description')}
                chevron
                onPress={() => navigation.navigate('Exports', selection)}
              />
            </RowGroup>
          </>
        )}
      </ReportQueryState>
      {isShareSheetOpen && query.data && (
        <ShareReportSheet
          report={query.data}
          shopId={shopId}
          onDismiss={() => setIsShareSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
