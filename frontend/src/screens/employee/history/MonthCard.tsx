import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Icon, KeyFigure, Row, Text } from '../../../components';
import type { IsoDate } from '../../../domain/periods';
import { useFormat } from '../../../hooks/useFormat';
import type { PeriodTotal } from '../../../hooks/useOwnHours';
import { spacing, useIsLargeFont } from '../../../theme';

interface MonthCardProps {
  date: IsoDate;
  total: PeriodTotal;
  onPress(): void;
}

export function MonthCard({ date, total, onPress }: MonthCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const isLargeFont = useIsLargeFont();
  const shiftCount = t('employee.hours.shiftCount', { count: total.shiftCount });
  return (
    <Card tone="brand" onPress={onPress}>
      <Row gap={spacing.xs}>
        <Column fill>
          <KeyFigure
            variant="heading"
            color="onAppBar"
            label={formatDate(date, 'monthYear')}
            value={t('employee.hours.total', { hours: formatAmount(total.hoursHundredths) })}
            caption={isLargeFont ? shiftCount : undefined}
          />
        </Column>
        {!isLargeFont && <Text color="onAppBar">{shiftCount}</Text>}
        <Icon name="chevron-right" color="onAppBar" />
      </Row>
    </Card>
  );
}
