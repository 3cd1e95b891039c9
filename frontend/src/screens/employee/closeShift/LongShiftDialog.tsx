import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components';
import { calculateHours } from '../../../domain/shiftTotals';
import { useClock } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';

interface LongShiftDialogProps {
  clockInAt: string;
  onConfirm(): void;
  onDismiss(): void;
}

export function LongShiftDialog({ clockInAt, ...dialogProps }: LongShiftDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatHours } = useFormat();
  const hoursHundredths = useClock((nowMs) => calculateHours(nowMs - Date.parse(clockInAt)));
  return (
    <ConfirmDialog
      title={t('closeShift.longShift.title')}
      message={t('closeShift.longShift.message', {
        time: formatDateTime(clockInAt),
        hours: formatHours(hoursHundredths),
      })}
      confirmLabel={t('closeShift.longShift.confirm')}
      {...dialogProps}
    />
  );
}
