import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Notice, SectionHeader, Skeleton, StatGrid } from '../../../components';
import { addPeriods } from '../../../domain/periods';
import { useFormat } from '../../../hooks/useFormat';
import type { OwnHours } from '../../../hooks/useOwnHours';
import { useToday } from '../../../hooks/useToday';

function WeekHours({ hours: { query, getTotal } }: { hours: OwnHours }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatHours } = useFormat();
  const today = useToday();

  if (!query.data && !query.isError) return <Skeleton count={1} />;
  if (!query.data) {
    return (
      <Notice
        tone="neutral"
        message={t('employee.hours.unavailable')}
        value={t('common.actions.retry')}
        onPress={() => void query.refetch()}
      />
    );
  }

  const thisWeek = getTotal('week', today);
  const lastWeek = getTotal('week', addPeriods('week', today, -1));
  return (
    <Card>
      <StatGrid
        stats={[
          { label: t('common.figures.shifts'), value: String(thisWeek.shiftCount) },
          { label: t('common.figures.hours'), value: formatAmount(thisWeek.hoursHundredths) },
          { label: t('common.dates.lastWeek'), value: formatHours(lastWeek.hoursHundredths) },
        ]}
      />
    </Card>
  );
}

export function WeekHoursSection({ hours }: { hours: OwnHours }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('common.dates.thisWeek')} />
      <WeekHours hours={hours} />
    </>
  );
}
