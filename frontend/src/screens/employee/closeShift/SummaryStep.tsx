import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Notice, TextField } from '../../../components';
import { parseDecimal } from '../../../domain/money';
import { getDurationLevel } from '../../../domain/shiftDuration';
import { calculateCashTotals } from '../../../domain/shiftTotals';
import { useClock } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../hooks/useMe';
import type { OpeningFloat } from '../../../hooks/useOpeningFloat';
import type { CloseDraft, CloseStep } from '../../../services/sync/closeDrafts';
import { CashFiguresCard } from './CashFiguresCard';
import { createBanknotes, figuresSchema, type CloseShiftFormHandle } from './closeShiftSchema';
import { DifferenceCard } from './DifferenceCard';
import { LongShiftDialog } from './LongShiftDialog';
import { SheetPhotoRow } from './SheetPhotoRow';
import { StepScreen } from './StepScreen';
import { useSubmitClose } from './useSubmitClose';

interface SummaryStepProps {
  form: CloseShiftFormHandle;
  draft: Pick<CloseDraft, 'shift' | 'startedAt'> & { photoFileName: string };
  openingFloat: OpeningFloat;
  onSelectStep(step: CloseStep): void;
  onQueued(): Promise<void>;
}

export function SummaryStep({ draft, onSelectStep, ...props }: SummaryStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { business } = useSession();
  const { form } = props;
  const { shift, startedAt, photoFileName } = draft;
  const { openingFloat, isShiftOpen, onSubmit, isSubmitting, errorMessage } = useSubmitClose({
    ...props,
    shift,
    photoFileName,
  });
  // A force-close has already set the hours, so no duration limit applies after it.
  const durationLevel = useClock((nowMs) =>
    isShiftOpen ? getDurationLevel(shift.clockInAt, nowMs) : 'normal',
  );
  const [isConfirming, setIsConfirming] = useState(false);

  const figures = figuresSchema.parse(form.getValues());
  const toleranceCents = parseDecimal(business.tolerance_srd);
  const totals = calculateCashTotals({
    openingFloatCents: openingFloat.cents,
    balanceCents: figures.balance,
    banknotes: createBanknotes(figures.quantities),
    coinsCents: figures.coins,
    toleranceCents,
  });
  const previousCountAt = openingFloat.parts.previous_count?.counted_at;

  return (
    <StepScreen
      step="summary"
      footer={
        <>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          <Button
            icon="check"
            label={t('common.actions.submit')}
            loading={isSubmitting}
            onPress={durationLevel === 'long' ? () => setIsConfirming(true) : onSubmit}
          />
        </>
      }
    >
      {!isShiftOpen && <Notice tone="info" message={t('closeShift.summary.shiftEnded')} />}
      {durationLevel === 'overdue' && (
        <Notice tone="warning" message={t('closeShift.summary.overdue')} />
      )}
      {previousCountAt && Date.parse(previousCountAt) > Date.parse(startedAt) && (
        <Notice
          tone="warning"
          message={t('closeShift.summary.countedSince', { time: formatDateTime(previousCountAt) })}
        />
      )}
      <DifferenceCard
        totals={totals}
        toleranceCents={toleranceCents}
        openingFloat={openingFloat}
        onRecount={() => onSelectStep('count')}
      />
      <CashFiguresCard
        openingFloat={openingFloat}
        balanceCents={figures.balance}
        totals={totals}
        onSelectStep={onSelectStep}
      />
      <SheetPhotoRow
        shift={shift}
        isShiftOpen={isShiftOpen}
        photoFileName={photoFileName}
        commissionCents={figures.commission}
        onRetake={() => onSelectStep('photo')}
      />
      <Card>
        <TextField
          multiline
          control={form.control}
          name="note"
          label={t('common.fields.note')}
          placeholder={t('closeShift.summary.notePlaceholder')}
        />
      </Card>
      {isConfirming && (
        <LongShiftDialog
          clockInAt={shift.clockInAt}
          onConfirm={() => {
            setIsConfirming(false);
            onSubmit();
          }}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </StepScreen>
  );
}
