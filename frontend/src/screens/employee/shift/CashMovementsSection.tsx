import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow, RowGroup, StatusBadge, SyncBadge } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useShiftMovements, type ShiftMovement } from '../../../hooks/useShiftMovements';
import type { OpenShift } from '../../../services/sync/openShift';

function MovementRow({ movement }: { movement: ShiftMovement }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatTime } = useFormat();
  const { movementType, occurredAt, note, signedCents, isVoided, syncStatus } = movement;
  const voidedBadge = isVoided && (
    <StatusBadge tone="neutral" icon="cancel" label={t('common.voided')} />
  );
  return (
    <ListRow
      title={t(`common.movementTypes.${movementType}`)}
      subtitle={[formatTime(occurredAt), note].filter(Boolean).join(' · ')}
      value={formatAmount(signedCents, { signed: true })}
      voided={isVoided}
      badge={syncStatus ? <SyncBadge status={syncStatus} /> : voidedBadge}
      onPress={syncStatus ? () => navigation.navigate('SyncQueue') : undefined}
    />
  );
}

export function CashMovementsSection({ openShift }: { openShift: OpenShift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const movements = useShiftMovements(openShift);
  return (
    <RowGroup>
      <ListRow
        chevron
        leading={<IconCircle icon="swap-vertical" />}
        title={t('employee.cashMovement.title')}
        subtitle={t('employee.cashMovement.subtitle')}
        onPress={() => navigation.navigate('CashMovementForm', { shopId: openShift.shopId })}
      />
      {movements.map((movement) => (
        <MovementRow key={movement.clientId} movement={movement} />
      ))}
    </RowGroup>
  );
}
