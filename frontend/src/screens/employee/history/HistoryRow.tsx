import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateColumn, ListRow, ShiftStatusBadge, SyncBadge } from '../../../components';
import { getDifferenceColor, getShiftDisplayStatus } from '../../../domain/shiftStatus';
import { useFormat, type DecimalValue } from '../../../hooks/useFormat';
import type { CorrectionRequestResponse } from '../../../services/api';
import { getOperationTime } from '../../../services/sync/operationTime';
import { CorrectionNotice } from '../CorrectionNotice';
import type { HistoryEntry } from './historyEntries';

interface HistoryRowProps {
  entry: HistoryEntry;
  correctionRequest?: CorrectionRequestResponse;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  correctionRequest,
}: HistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatTime, formatTimeRange } = useFormat();
  const { clockInAt } = entry;

  function formatDuration(clockOutAt?: string | null, hours?: DecimalValue | null): string {
    if (!clockOutAt) return t('employee.since', { time: formatTime(clockInAt) });
    return t('employee.history.duration', {
      times: formatTimeRange(clockInAt, clockOutAt),
      hours: formatAmount(hours ?? 0),
    });
  }

  if (entry.source === 'queue') {
    const { operation } = entry;
    const close = operation.kind === 'close' ? operation : undefined;
    const hasDifference = close !== undefined && close.totals.openingFloatCents !== null;
    // The difference is provisional, so it is never red.
    return (
      <ListRow
        leading={<DateColumn date={clockInAt} />}
        title={operation.shopName}
        subtitle={formatDuration(close && getOperationTime(close), close?.totals.hoursHundredths)}
        value={
          hasDifference ? formatAmount(close.totals.differenceCents, { signed: true }) : undefined
        }
        valueLabel={t('sync.provisionalDifference')}
        badge={<SyncBadge status={operation.status} />}
        onPress={() => navigation.navigate('SyncQueue')}
      />
    );
  }

  const { shift } = entry;
  const difference = shift.adjusted_difference_srd;
  const openDetail = (): void => navigation.navigate('ShiftDetail', { shiftId: shift.id });
  return (
    <>
      <ListRow
        leading={<DateColumn date={clockInAt} />}
        title={shift.shop_name}
        subtitle={formatDuration(shift.clock_out_at, shift.adjusted_hours)}
        value={difference ? formatAmount(difference, { signed: true }) : undefined}
        valueLabel={t('common.figures.difference')}
        valueColor={getDifferenceColor(shift)}
        badge={<ShiftStatusBadge status={getShiftDisplayStatus(shift)} />}
        onPress={openDetail}
      />
      {correctionRequest && (
        <CorrectionNotice banner request={correctionRequest} onPress={openDetail} />
      )}
    </>
  );
});
