import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  QueryState,
  ReasonSheet,
  showToast,
  Skeleton,
} from '../../../components';
import { useCashMovement, useVoidCashMovement } from '../../../hooks/useCashMovements';
import { CashMovementDetails } from './CashMovementDetails';

interface CashMovementSheetProps {
  movementId: string;
  /** Called instead of `onDismiss` after a confirm or a void. */
  onResolved?(): void;
  onDismiss(): void;
}

/** Open while mounted. For owners and managers. */
export function CashMovementSheet({
  movementId,
  onDismiss,
  onResolved = onDismiss,
}: CashMovementSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCashMovement(movementId);
  const voidMovement = useVoidCashMovement();
  const [isVoiding, setIsVoiding] = useState(false);

  async function handleVoid(reason: string): Promise<void> {
    await voidMovement.mutateAsync({ path: { movement_id: movementId }, body: { reason } });
    showToast(t('cashBook.movement.voided'));
    onResolved();
  }

  function handleConfirmed(): void {
    showToast(t('cashBook.movement.confirmed'));
    onResolved();
  }

  function openExpense(expenseId: string): void {
    onDismiss();
    navigation.navigate('ExpenseDetail', { expenseId });
  }

  if (isVoiding) {
    return (
      <ReasonSheet
        title={t('cashBook.movement.voidTitle')}
        message={t('cashBook.movement.voidMessage')}
        submitLabel={t('common.actions.void')}
        onSubmit={handleVoid}
        onDismiss={() => setIsVoiding(false)}
      />
    );
  }
  return (
    <BottomSheet
      title={
        query.data
          ? t(`common.movementTypes.${query.data.movement_type}`)
          : t('cashBook.movement.title')
      }
      footer={<Button variant="text" label={t('common.actions.close')} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <QueryState query={query} skeleton={<Skeleton count={3} />}>
        {(movement) => (
          <CashMovementDetails
            key={movement.id}
            movement={movement}
            onConfirmed={handleConfirmed}
            onVoid={() => setIsVoiding(true)}
            onOpenExpense={openExpense}
          />
        )}
      </QueryState>
    </BottomSheet>
  );
}
