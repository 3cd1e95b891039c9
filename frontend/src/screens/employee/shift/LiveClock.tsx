import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyFigure } from '../../../components';
import { formatElapsedTime } from '../../../domain/dateFormat';
import { getIsoDate, getTimeOfDay } from '../../../domain/periods';
import { truncateName } from '../../../domain/text';
import { useClock } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import type { OpenShift } from '../../../services/sync/openShift';

export function WallClock(): ReactNode {
  const { formatDate } = useFormat();
  const time = useClock(getTimeOfDay);
  const today = useToday();
  return (
    <KeyFigure
      centered
      variant="clock"
      color="onAppBar"
      value={time}
      caption={formatDate(today, 'long')}
    />
  );
}

export function ElapsedClock({ openShift }: { openShift: OpenShift }): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormat();
  const { shopName, clockInAt } = openShift;
  const nowMs = useClock(Number);
  const isSameDay = getIsoDate(clockInAt) === getIsoDate(nowMs);
  return (
    <KeyFigure
      centered
      variant="clock"
      color="onAppBar"
      label={t('employee.atWork', { shopName: truncateName(shopName) })}
      value={formatElapsedTime(nowMs - Date.parse(clockInAt))}
      caption={t('employee.since', {
        time: isSameDay ? formatTime(clockInAt) : formatDateTime(clockInAt),
      })}
    />
  );
}
