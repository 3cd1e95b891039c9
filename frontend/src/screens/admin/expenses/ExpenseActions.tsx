import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow, RowGroup, Text } from '../../../components';
import type { ExpenseResponse } from '../../../services/api';
import { useVoidPermission } from '../cashBook/useVoidPermission';
import { ReceiptRow } from './ReceiptRow';

interface ExpenseActionsProps {
  expense: ExpenseResponse;
  onRepeat(): void;
  onVoid(): void;
}

export function ExpenseActions({ expense, onRepeat, onVoid }: ExpenseActionsProps): ReactNode {
  const { t } = useTranslation();
  const voidPermission = useVoidPermission(
    expense.shop_id,
    expense.paid_from_till ? expense.id : null,
  );
  return (
    <>
      <RowGroup>
        {expense.receipt_photo_id && <ReceiptRow photo={{ photoId: expense.receipt_photo_id }} />}
        <ListRow
          leading={<IconCircle icon="repeat" />}
          title={t('expenses.detail.repeat')}
          chevron
          onPress={onRepeat}
        />
        {!expense.voided && voidPermission === 'allowed' && (
          <ListRow
            leading={<IconCircle icon="cancel" />}
            title={t('common.actions.void')}
            chevron
            onPress={onVoid}
          />
        )}
      </RowGroup>
      {voidPermission === 'changes_own_float' && (
        <Text variant="caption">{t('cashBook.movement.ownFloatHint')}</Text>
      )}
    </>
  );
}
