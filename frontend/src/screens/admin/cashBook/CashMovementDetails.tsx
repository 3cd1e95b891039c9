import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Divider, FigureRow, KeyFigure, Notice, Text } from '../../../components';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useConfirmCashMovement } from '../../../hooks/useCashMovements';
import { useFormat } from '../../../hooks/useFormat';
import type { CashMovementResponse } from '../../../services/api';
import { spacing } from '../../../theme';
import { describeVoidReason } from './describeVoidReason';
import { useMovementPermissions } from './useMovementPermissions';

interface CashMovementDetailsProps {
  movement: CashMovementResponse;
  onConfirmed(): void;
  onVoid(): void;
  onOpenExpense(expenseId: string): void;
}

export function CashMovementDetails({
  movement,
  onConfirmed,
  onVoid,
  onOpenExpense,
}: CashMovementDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatRelativeDate, formatTime } = useFormat();
  const getErrorMessage = useErrorMessage();
  const confirmMovement = useConfirmCashMovement();
  const { canConfirm, canVoid, precedesOwnCount } = useMovementPermissions(movement);
  const { expense_id: expenseId, occurred_at: occurredAt } = movement;

  return (
    <>
      <KeyFigure
        value={formatAmount(movement.signed_amount_srd, { currency: true, signed: true })}
        valueColor={movement.voided ? 'onSurfaceVariant' : undefined}
      />
      {movement.note && <Text>{movement.note}</Text>}
      <Divider />
      <Column gap={spacing.sm}>
        <FigureRow label={t('common.fields.shop')} value={movement.shop_name} />
        <FigureRow
          label={t('common.fields.time')}
          value={`${formatRelativeDate(occurredAt, 'short')} ${formatTime(occurredAt)}`}
        />
        <FigureRow label={t('cashBook.movement.recordedBy')} value={movement.created_by_name} />
      </Column>
      {movement.adjustment_id && (
        <Text variant="caption">{t('cashBook.movement.fromAdjustment')}</Text>
      )}
      {movement.voided && (
        <Notice
          tone="neutral"
          icon="cancel"
          message={describeVoidReason(movement.void_reason, t)}
        />
      )}
      {movement.needs_confirmation && (
        <Notice
          tone="warning"
          message={t(`cashBook.movement.${canConfirm ? 'unconfirmedHint' : 'ownUnconfirmedHint'}`)}
        />
      )}
      {precedesOwnCount && <Text variant="caption">{t('cashBook.movement.ownCountHint')}</Text>}
      {confirmMovement.error && (
        <Notice tone="error" message={getErrorMessage(confirmMovement.error)} />
      )}
      {canConfirm && (
        <Button
          icon="check"
          label={t('common.actions.confirm')}
          loading={confirmMovement.isPending}
          onPress={() =>
            confirmMovement.mutate(
              { path: { movement_id: movement.id } },
              { onSuccess: onConfirmed },
            )
          }
        />
      )}
      {canVoid && (
        <Button
          variant="outlined"
          destructive
          icon="cancel"
          label={t('common.actions.void')}
          disabled={confirmMovement.isPending}
          onPress={onVoid}
        />
      )}
      {expenseId && (
        <Button
          variant="outlined"
          icon="receipt-text-outline"
          label={t('cashBook.movement.openExpense')}
          onPress={() => onOpenExpense(expenseId)}
        />
      )}
    </>
  );
}
