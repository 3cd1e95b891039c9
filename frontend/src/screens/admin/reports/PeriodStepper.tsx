import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DatePicker, IconButton, Text, Touchable } from '../../../components';
import { addPeriods, getPeriodRange } from '../../../domain/periods';
import type { IsoDate, Period } from '../../../domain/periods';
import { useFormat } from '../../../hooks/useFormat';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../../theme';

interface PeriodStepperProps extends PropsWithChildren {
  period: Period;
  date: IsoDate;
  today: IsoDate;
  onChange(date: IsoDate): void;
}

/** Previous, next and a date picker. `children` go at the end of the line. */
export function PeriodStepper({
  period,
  date,
  today,
  onChange,
  children,
}: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const range = getPeriodRange(period, date);
  const rangeLabel = formatDateRange(range);

  function goToNextPeriod(): void {
    const nextDate = addPeriods(period, date, 1);
    onChange(nextDate < today ? nextDate : today);
  }

  return (
    <View style={styles.line}>
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          label={t(`reports.previous.${period}`)}
          onPress={() => onChange(addPeriods(period, date, -1))}
        />
        <Touchable
          aria-label={`${t('common.fields.date')}: ${rangeLabel}`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.date}
        >
          <Text variant="title" align="center">
            {rangeLabel}
          </Text>
        </Touchable>
        <IconButton
          icon="chevron-right"
          label={t(`reports.next.${period}`)}
          disabled={range.endDate >= today}
          onPress={goToNextPeriod}
        />
      </View>
      {children}
      {isPickerOpen && (
        <DatePicker
          title={t('common.fields.date')}
          value={date}
          maximumDate={today}
          onChange={onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -spacing.xs,
  },
  stepper: { flexDirection: 'row', flexShrink: 1, marginLeft: -spacing.gap },
  date: {
    minHeight: MIN_TOUCH_TARGET,
    flexShrink: 1,
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
