import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, SyncBadge } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../hooks/useMe';
import type { OperationOf } from '../../../services/sync/operations';
import { getOperationTime } from '../../../services/sync/operationTime';

interface QueuedShiftRowProps {
  operation: OperationOf<'clock_in' | 'close'>;
  onPress(): void;
}

/** The member's own shift, whose clock-in or close is still in the device queue. */
export function QueuedShiftRow({ operation, onPress }: QueuedShiftRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatHours, formatTime } = useFormat();
  const { display_name: name } = useSession().member;
  const duration =
    operation.kind === 'close'
      ? formatHours(operation.totals.hoursHundredths)
      : t('shifts.since', { time: formatTime(getOperationTime(operation)) });
  return (
    <ListRow
      title={name}
      subtitle={`${operation.shopName} · ${duration}`}
      leading={<Avatar name={name} />}
      badge={<SyncBadge status={operation.status} />}
      onPress={onPress}
    />
  );
}
