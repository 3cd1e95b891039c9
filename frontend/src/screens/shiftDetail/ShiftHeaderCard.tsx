import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, ListRow, RowGroup, ShiftStatusBadge, Text } from '../../components';
import { getLateReceiptTime } from '../../domain/shiftNotices';
import { getShiftDisplayStatus } from '../../domain/shiftStatus';
import { useFormat } from '../../hooks/useFormat';
import type { ShiftDetailResponse } from '../../services/api';
import { spacing } from '../../theme';
import { formatShiftTimes } from './shiftTexts';

export function ShiftHeaderCard({ shift }: { shift: ShiftDetailResponse }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const date = format.formatRelativeDate(shift.work_date, 'short');
  const events = [
    ['clockInReceivedAt', getLateReceiptTime(shift.clock_in_at, shift.clock_in_received_at)],
    ['closeReceivedAt', getLateReceiptTime(shift.counted_at, shift.close_received_at)],
    ['reviewedAt', shift.reviewed_at],
  ] as const;
  const eventLines = events.flatMap(([key, time]) =>
    time ? [t(`shifts.detail.${key}`, { time: format.formatDateTime(time) })] : [],
  );

  return (
    <RowGroup>
      <ListRow
        title={shift.member_name}
        subtitle={`${shift.shop_name} · ${date}\n${formatShiftTimes(shift, t, format)}`}
        leading={<Avatar name={shift.member_name} />}
        badge={<ShiftStatusBadge status={getShiftDisplayStatus(shift)} />}
      />
      {eventLines.length > 0 && (
        <Text variant="caption" style={styles.events}>
          {eventLines.join('\n')}
        </Text>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  events: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
