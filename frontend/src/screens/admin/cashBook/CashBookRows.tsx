import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AmountRow,
  IconCircle,
  ShiftStatusBadge,
  StatusBadge,
  SyncBadge,
  Text,
} from '../../../components';
import { getDifferenceColor, getShiftDisplayStatus } from '../../../domain/shiftStatus';
import { truncateName } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import type { CashBookEntry, CashMovementResponse, ShiftResponse } from '../../../services/api';
import type { QueuedEntry } from './cashBookItems';
import { describeVoidReason } from './describeVoidReason';
import { MOVEMENT_ICONS } from './movementIcons';

const COUNT_ICON = 'cash-register';
const COUNT_TONES = { error: 'error', warning: 'warning', onSurface: 'success' } as const;

interface EntryRowProps {
  entry: CashBookEntry;
  onPress(): void;
}

export function CountRow({
  entry,
  shift,
  onPress,
}: EntryRowProps & { shift: ShiftResponse }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatTime } = useFormat();
  const difference = t('cashBook.countDifference', {
    amount: formatAmount(shift.adjusted_difference_srd ?? 0, { signed: true }),
  });
  return (
    <AmountRow
      leading={<IconCircle icon={COUNT_ICON} tone={COUNT_TONES[getDifferenceColor(shift)]} />}
      title={t('cashBook.count')}
      subtitle={`${formatTime(entry.occurred_at)} · ${truncateName(shift.member_name)}`}
      remark={difference}
      amount={formatAmount(entry.running_amount_srd)}
      amountDetail={<ShiftStatusBadge status={getShiftDisplayStatus(shift)} />}
      onPress={onPress}
    />
  );
}

export function MovementRow({
  entry,
  movement,
  onPress,
}: EntryRowProps & { movement: CashMovementResponse }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatTime } = useFormat();
  const { voided, movement_type: movementType } = movement;
  return (
    <AmountRow
      leading={
        <IconCircle icon={MOVEMENT_ICONS[movementType]} tone={voided ? 'neutral' : 'info'} />
      }
      title={t(`common.movementTypes.${movementType}`)}
      subtitle={`${formatTime(entry.occurred_at)} · ${truncateName(movement.created_by_name)}`}
      remark={voided ? describeVoidReason(movement.void_reason, t) : movement.note}
      amount={formatAmount(movement.signed_amount_srd, { signed: true })}
      voided={voided}
      amountDetail={
        !voided && (
          <Text variant="caption">
            {t('cashBook.runningAmount', { amount: formatAmount(entry.running_amount_srd) })}
          </Text>
        )
      }
      badge={
        movement.needs_confirmation && (
          <StatusBadge
            tone="warning"
            icon="help-circle-outline"
            label={t('cashBook.unconfirmed')}
          />
        )
      }
      onPress={onPress}
    />
  );
}

export function QueuedEntryRow({
  entry,
  onPress,
}: {
  entry: QueuedEntry;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatTime } = useFormat();
  const { entryType } = entry;
  const isCount = entryType === 'count';
  return (
    <AmountRow
      leading={<IconCircle icon={isCount ? COUNT_ICON : MOVEMENT_ICONS[entryType]} />}
      title={isCount ? t('cashBook.count') : t(`common.movementTypes.${entryType}`)}
      subtitle={[formatTime(entry.occurred_at), entry.note].filter(Boolean).join(' · ')}
      amount={formatAmount(entry.amountCents, { signed: !isCount })}
      amountDetail={<SyncBadge status={entry.syncStatus} />}
      onPress={onPress}
    />
  );
}
