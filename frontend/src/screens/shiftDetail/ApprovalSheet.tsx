import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, FormSheet, showToast, Text, useSubmit } from '../../components';
import { parseChange } from '../../domain/adjustments';
import { useApproveCorrectionRequest } from '../../hooks/useCorrectionRequests';
import type { CorrectionRequestResponse, ShiftDetailResponse } from '../../services/api';
import { AdjustmentPreview } from './AdjustmentPreview';
import { AffectsTillSwitch } from './AffectsTillSwitch';
import { useAdjustmentFormat } from './useAdjustmentFormat';

interface ApprovalSheetProps {
  shift: ShiftDetailResponse;
  request: CorrectionRequestResponse;
  onDismiss(): void;
}

export function ApprovalSheet({ shift, request, onDismiss }: ApprovalSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatChange } = useAdjustmentFormat();
  const approveRequest = useApproveCorrectionRequest();
  // The approved change reaches `shift` before the sheet closes, and would be previewed twice.
  const [initialShift] = useState(shift);
  const form = useForm({ defaultValues: { affectsTill: false } });
  const type = request.adjustment_type;
  const change = parseChange(request);

  const submission = useSubmit(form, async ({ affectsTill }) => {
    await approveRequest.mutateAsync({
      path: { request_id: request.id },
      body: { affects_till: affectsTill },
    });
    showToast(t('shifts.corrections.approved'));
    onDismiss();
  });

  return (
    <FormSheet
      title={t('shifts.corrections.approveTitle')}
      submitLabel={t('shifts.corrections.approve')}
      {...submission}
      isDirty={false}
      onDismiss={onDismiss}
    >
      <Column>
        <Text variant="title">{formatChange(type, change)}</Text>
        <Text color="onSurfaceVariant">{request.reason}</Text>
      </Column>
      <AdjustmentPreview shift={initialShift} type={type} change={change} />
      {type === 'cash' && (
        <AffectsTillSwitch control={form.control} name="affectsTill" isDecrease={change < 0} />
      )}
    </FormSheet>
  );
}
