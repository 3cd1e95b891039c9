import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Divider, FigureRow, KeyFigure, Notice, Text } from '../../../components';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useConfirmCashMovement } from '../../../hooks/useCashMovements';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../hooks/useMe';
import type { CashMovementResponse } from '../../../services/api';
import { spacing } from '../../../theme';
import { describeVoidReason } from './describeVoidReason';
import { useVoidPermission } from './useVoidPermission';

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
  const { member, role } = useSession();
  const { expense_id: expenseId, occurred_at: occurredAt } = movement;
  const isVoidable = !movement.voided && expenseId === null;
  const voidPermission = useVoidPermission(movement.shop_id, isVoidable ? movement.id : null);
  const isOwnAsManager = role === 'manager' && movement.created_by === member.id;
  const canConfirm = movement.needs_confirmation && !isOwnAsManager;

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
      {movement.movement_type === 'cash_out' && movement.needs_confirmation && (
        <Text variant="caption">{t('cashBook.movement.paymentHint')}</Text>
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
      {voidPermission === 'changes_own_float' && (
        <Text variant="caption">{t('cashBook.movement.ownFloatHint')}</Text>
      )}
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
      {isVoidable && voidPermission === 'allowed' && (
        <Button
          variant="outlined"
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
