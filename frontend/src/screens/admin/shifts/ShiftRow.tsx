import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, ShiftStatusBadge } from '../../../components';
import { getDifferenceColor, getShiftDisplayStatus } from '../../../domain/shiftStatus';
import { truncateName } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import type { ShiftResponse } from '../../../services/api';

export const ShiftRow = memo(function ShiftRow({ shift }: { shift: ShiftResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatHours, formatTime } = useFormat();
  const { adjusted_hours: hours, adjusted_difference_srd: difference } = shift;
  const duration = hours
    ? formatHours(hours)
    : t('shifts.since', { time: formatTime(shift.clock_in_at) });
  return (
    <ListRow
      title={shift.member_name}
      subtitle={`${truncateName(shift.shop_name)} · ${duration}`}
      leading={<Avatar name={shift.member_name} />}
      value={difference ? formatAmount(difference, { signed: true }) : undefined}
      valueLabel={t('common.figures.difference')}
      valueColor={getDifferenceColor(shift)}
      badge={<ShiftStatusBadge status={getShiftDisplayStatus(shift)} />}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
});
