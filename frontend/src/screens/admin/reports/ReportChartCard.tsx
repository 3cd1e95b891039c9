import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BarChart,
  Card,
  ChoiceChips,
  Icon,
  OptionSheet,
  Text,
  Touchable,
} from '../../../components';
import type { Bar } from '../../../components';
import { formatAxisTick } from '../../../domain/axisTicks';
import { parseDecimal } from '../../../domain/money';
import { getToday } from '../../../domain/periods';
import { useFormat } from '../../../hooks/useFormat';
import type { DailyTotals, ReportResponse } from '../../../services/api';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../../theme';

/** The field of `Totals` by the translation key of each measure. */
const MEASURE_FIELDS = {
  commission: 'commission_srd',
  netResult: 'net_result_srd',
  difference: 'adjusted_difference_srd',
  hours: 'hours',
  laborCost: 'labor_cost_srd',
  expenses: 'expenses_srd',
} as const;

type Measure = keyof typeof MEASURE_FIELDS;
type Grouping = 'byDay' | 'byShop';

const MEASURES = Object.keys(MEASURE_FIELDS) as Measure[];
const GROUPINGS: Grouping[] = ['byDay', 'byShop'];
const DAYS_PER_WEEK = 7;

/** Leaves out the rest of a running month, unless an expense is booked ahead in it. */
function trimFutureDays(days: DailyTotals[]): DailyTotals[] {
  const today = getToday();
  const lastIndex = days.findLastIndex(
    ({ date, totals }) => date <= today || parseDecimal(totals.expenses_srd) !== 0,
  );
  return days.slice(0, Math.max(lastIndex + 1, DAYS_PER_WEEK));
}

export function ReportChartCard({ report }: { report: ReportResponse }): ReactNode {
  const { t } = useTranslation();
  const { language, formatAmount, formatDate, formatHours } = useFormat();
  const [measure, setMeasure] = useState<Measure>('commission');
  const [pickedGrouping, setPickedGrouping] = useState<Grouping>('byDay');
  const [isMeasureSheetOpen, setIsMeasureSheetOpen] = useState(false);

  const hasShifts = report.totals.shift_count > 0;
  const dayCount = report.daily_totals.length;
  const grouping = dayCount === 1 ? 'byShop' : pickedGrouping;
  const field = MEASURE_FIELDS[measure];
  const measureLabel = t(`common.figures.${measure}`);
  const bars: Bar[] =
    grouping === 'byShop'
      ? report.shop_totals.map(({ shop_id, shop_name, totals }) => ({
          key: shop_id,
          axisLabel: shop_name,
          title: shop_name,
          value: parseDecimal(totals[field]),
        }))
      : trimFutureDays(report.daily_totals).map(({ date, totals }) => ({
          key: date,
          axisLabel: formatDate(date, dayCount === DAYS_PER_WEEK ? 'weekday' : 'dayNumber'),
          title: formatDate(date, 'short'),
          value: parseDecimal(totals[field]),
        }));

  function formatValue(value: number): string {
    if (measure === 'hours') return formatHours(value);
    return formatAmount(value, { currency: true, signed: measure === 'difference' });
  }

  return (
    <Card>
      <View style={styles.controls}>
        <Touchable
          aria-label={`${t('reports.measure')}: ${measureLabel}`}
          onPress={() => setIsMeasureSheetOpen(true)}
          style={styles.measure}
        >
          <Text variant="title">{measureLabel}</Text>
          <Icon name="menu-down" />
        </Touchable>
        {dayCount > 1 && (
          <ChoiceChips<Grouping>
            label={t('reports.grouping')}
            options={GROUPINGS.map((value) => ({ value, label: t(`reports.${value}`) }))}
            value={grouping}
            onChange={setPickedGrouping}
          />
        )}
      </View>
      {(hasShifts || bars.some(({ value }) => value !== 0)) && (
        <BarChart
          label={`${measureLabel}, ${t(`reports.${grouping}`)}`}
          bars={bars}
          formatValue={formatValue}
          formatTick={(value) => formatAxisTick(value, language)}
        />
      )}
      {!hasShifts && <Text variant="caption">{t('reports.noShifts')}</Text>}
      {isMeasureSheetOpen && (
        <OptionSheet<Measure>
          title={t('reports.measure')}
          options={MEASURES.map((value) => ({ value, label: t(`common.figures.${value}`) }))}
          value={measure}
          onChange={setMeasure}
          onDismiss={() => setIsMeasureSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
  },
  measure: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
  },
});
