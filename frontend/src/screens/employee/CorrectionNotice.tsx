import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import type { CorrectionRequestResponse } from '../../services/api';

const APPEARANCES = {
  open: { tone: 'info', icon: 'timer-sand' },
  approved: { tone: 'success', icon: 'check-circle-outline' },
  rejected: { tone: 'warning', icon: 'close-circle-outline' },
} as const;

interface CorrectionNoticeProps {
  request: CorrectionRequestResponse;
  banner?: boolean;
  onPress(): void;
}

export function CorrectionNotice({ request, banner, onPress }: CorrectionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatHours } = useFormat();
  const { status, hours, amount_srd, rejection_reason } = request;
  return (
    <Notice
      {...APPEARANCES[status]}
      banner={banner}
      message={t(`employee.corrections.${status}`, { reason: rejection_reason })}
      value={
        hours
          ? formatHours(hours, { signed: true })
          : formatAmount(amount_srd ?? 0, { signed: true })
      }
      onPress={onPress}
    />
  );
}
