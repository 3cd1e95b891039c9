import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, showToast } from '../../components';
import { getCorrectionSubjects } from '../../domain/adjustments';
import { canSupervise } from '../../domain/shiftPermissions';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSession } from '../../hooks/useMe';
import { useReviewShift } from '../../hooks/useShifts';
import type { MemberResponse, ShiftDetailResponse } from '../../services/api';
import { AdjustmentSheet } from './AdjustmentSheet';
import { CorrectionRequestSheet } from './CorrectionRequestSheet';
import { ForceCloseSheet } from './ForceCloseSheet';
import { NextReviewItemButton } from './NextReviewItemButton';

interface ShiftActionsProps {
  shift: ShiftDetailResponse;
  fromReviewQueue: boolean;
}

/** The card of an open correction request holds the screen's primary action. */
function hasOpenRequest(shift: ShiftDetailResponse): boolean {
  return shift.correction_requests.some((request) => request.status === 'open');
}

function MarkReviewedButton({ shift }: { shift: ShiftDetailResponse }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const reviewShift = useReviewShift();

  function markReviewed(): void {
    reviewShift.mutateAsync({ path: { shift_id: shift.id } }).then(
      () => showToast(t('shifts.detail.markedReviewed')),
      (error: unknown) => showToast(getErrorMessage(error), 'error'),
    );
  }

  return (
    <Button
      variant={hasOpenRequest(shift) ? 'outlined' : 'filled'}
      label={t('shifts.detail.markReviewed')}
      loading={reviewShift.isPending}
      onPress={markReviewed}
    />
  );
}

function SupervisorActions({ shift, fromReviewQueue }: ShiftActionsProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'adjust' | 'forceClose' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function renderPrimaryButton(): ReactNode {
    if (shift.review_reason) return <MarkReviewedButton shift={shift} />;
    if (hasOpenRequest(shift)) return null;
    if (fromReviewQueue) return <NextReviewItemButton shiftId={shift.id} />;
    return shift.status === 'reviewed' ? null : <MarkReviewedButton shift={shift} />;
  }

  return (
    <>
      {shift.status === 'open' ? (
        <Button
          variant="outlined"
          icon="clock-remove-outline"
          label={t('shifts.forceClose.action')}
          onPress={() => setOpenSheet('forceClose')}
        />
      ) : (
        <ButtonRow>
          <Button
            variant="outlined"
            label={t('shifts.adjustmentForm.title')}
            onPress={() => setOpenSheet('adjust')}
          />
          {renderPrimaryButton()}
        </ButtonRow>
      )}
      {openSheet === 'adjust' && <AdjustmentSheet shift={shift} onDismiss={closeSheet} />}
      {openSheet === 'forceClose' && <ForceCloseSheet shift={shift} onDismiss={closeSheet} />}
    </>
  );
}

function MemberActions({ shift }: { shift: ShiftDetailResponse }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="outlined"
        icon="comment-edit-outline"
        label={t('shifts.corrections.ask')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CorrectionRequestSheet
          shift={shift}
          subjects={getCorrectionSubjects(shift)}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function hasShiftActions(shift: ShiftDetailResponse, member: MemberResponse): boolean {
  return canSupervise(member, shift.member_id) || getCorrectionSubjects(shift).length > 0;
}

/** A member who may not supervise a visible shift is the one who worked it. */
export function ShiftActions(props: ShiftActionsProps): ReactNode {
  const { member } = useSession();
  return canSupervise(member, props.shift.member_id) ? (
    <SupervisorActions {...props} />
  ) : (
    <MemberActions shift={props.shift} />
  );
}
