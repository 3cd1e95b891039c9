import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, QueryState, ReasonSheet, showToast, Skeleton } from '../../../components';
import { useCashMovement, useVoidCashMovement } from '../../../hooks/useCashMovements';
import { CashMovementDetails } from './CashMovementDetails';

interface CashMovementSheetProps {
  movementId: string;
  onDismiss(): void;
}

/** Open while mounted. For owners and managers. */
export function CashMovementSheet({ movementId, onDismiss }: CashMovementSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCashMovement(movementId);
  const voidMovement = useVoidCashMovement();
  const [isVoiding, setIsVoiding] = useState(false);

  async function handleVoid(reason: string): Promise<void> {
    await voidMovement.mutateAsync({ path: { movement_id: movementId }, body: { reason } });
    showToast(t('cashBook.movement.voided'));
    onDismiss();
  }

  function handleConfirmed(): void {
    showToast(t('cashBook.movement.confirmed'));
    onDismiss();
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
