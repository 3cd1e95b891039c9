import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ListRow, RowGroup, SegmentedControl, Text } from '../../../components';
import { getPeriodRange, getToday, type DateRange } from '../../../domain/periods';
import { useFormat } from '../../../hooks/useFormat';
import type { HoursPeriod, OwnHours } from '../../../hooks/useOwnHours';

const PERIODS: HoursPeriod[] = ['week', 'month'];

interface HoursSheetProps {
  hours: OwnHours;
  onSelectRange(range: DateRange): void;
  onDismiss(): void;
}

export function HoursSheet({ hours, onSelectRange, onDismiss }: HoursSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatHours } = useFormat();
  const [period, setPeriod] = useState<HoursPeriod>('month');

  const storedDates = hours.query.data?.[`${period}s`].map(({ start_date }) => start_date) ?? [];
  const startDates = new Set([getPeriodRange(period, getToday()).startDate, ...storedDates]);

  return (
    <BottomSheet title={t('employee.hours.title')} onDismiss={onDismiss}>
      <SegmentedControl<HoursPeriod>
        label={t('common.dates.period')}
        options={PERIODS.map((value) => ({ value, label: t(`common.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <Text variant="caption">{t('employee.hours.timesheetHint')}</Text>
      <RowGroup inSheet>
        {[...startDates].map((startDate) => {
          const range = getPeriodRange(period, startDate);
          const { shiftCount, hoursHundredths } = hours.getTotal(period, startDate);
          return (
            <ListRow
              key={startDate}
              chevron
              title={
                period === 'week' ? formatDateRange(range) : formatDate(startDate, 'monthYear')
              }
              subtitle={t('employee.hours.shiftCount', { count: shiftCount })}
              value={formatHours(hoursHundredths)}
              onPress={() => onSelectRange(range)}
            />
          );
        })}
      </RowGroup>
    </BottomSheet>
  );
}
