import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  Card,
  Column,
  Notice,
  ReasonSheet,
  Row,
  showToast,
  StatusBadge,
  Text,
} from '../../components';
import { getAdjustedValue, parseChange } from '../../domain/adjustments';
import { useRejectCorrectionRequest } from '../../hooks/useCorrectionRequests';
import { useFormat } from '../../hooks/useFormat';
import type {
  CorrectionRequestResponse,
  CorrectionStatus,
  ShiftDetailResponse,
} from '../../services/api';
import { spacing } from '../../theme';
import { ApprovalSheet } from './ApprovalSheet';
import { useAdjustmentFormat } from './useAdjustmentFormat';

const STATUS_BADGES: Record<CorrectionStatus, Omit<ComponentProps<typeof StatusBadge>, 'label'>> = {
  open: { tone: 'warning', icon: 'timer-sand' },
  approved: { tone: 'success', icon: 'check' },
  rejected: { tone: 'neutral', icon: 'close' },
};

interface CorrectionRequestCardProps {
  shift: ShiftDetailResponse;
  request: CorrectionRequestResponse;
  canDecide: boolean;
}

export function CorrectionRequestCard({
  shift,
  request,
  canDecide,
}: CorrectionRequestCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { formatChange, formatValue } = useAdjustmentFormat();
  const rejectRequest = useRejectCorrectionRequest();
  const [openSheet, setOpenSheet] = useState<'approve' | 'reject' | null>(null);
  const { adjustment_type: type, status } = request;
  const change = parseChange(request);
  const currentValue = getAdjustedValue(shift, type);

  async function submitRejection(reason: string): Promise<void> {
    await rejectRequest.mutateAsync({ path: { request_id: request.id }, body: { reason } });
    showToast(t('shifts.corrections.rejected'));
  }

  return (
    <Card gap={spacing.sm} testID="correction-request">
      <Row wrap>
        <Text variant="overline">{t('shifts.corrections.title')}</Text>
        <StatusBadge
          {...STATUS_BADGES[status]}
          label={t(`shifts.corrections.statuses.${status}`)}
        />
      </Row>
      <Column>
        <Text variant="title">{formatChange(type, change)}</Text>
        {status === 'open' && (
          <Text variant="caption">
            {t(`shifts.corrections.${type === 'cash' ? 'cashResult' : 'result'}`, {
              from: formatValue(type, currentValue),
              to: formatValue(type, currentValue + change),
            })}
          </Text>
        )}
      </Column>
      <Column>
        <Text>{request.reason}</Text>
        <Text variant="caption">
          {t('shifts.corrections.askedAt', { time: formatDateTime(request.created_at) })}
        </Text>
      </Column>
      {request.rejection_reason && (
        <Notice
          tone="neutral"
          icon="comment-text-outline"
          message={t('shifts.corrections.rejectionReason', { reason: request.rejection_reason })}
        />
      )}
      {canDecide && status === 'open' && (
        <ButtonRow>
          <Button
            variant="outlined"
            label={t('shifts.corrections.reject')}
            onPress={() => setOpenSheet('reject')}
          />
          <Button label={t('shifts.corrections.approve')} onPress={() => setOpenSheet('approve')} />
        </ButtonRow>
      )}
      {openSheet === 'approve' && (
        <ApprovalSheet shift={shift} request={request} onDismiss={() => setOpenSheet(null)} />
      )}
      {openSheet === 'reject' && (
        <ReasonSheet
          title={t('shifts.corrections.rejectTitle')}
          message={t('shifts.corrections.rejectMessage', { name: shift.member_name })}
          submitLabel={t('shifts.corrections.reject')}
          onSubmit={submitRejection}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
    </Card>
  );
}
