import type { IconName } from '../../../components';
import type { MovementType } from '../../../services/api';

export const MOVEMENT_ICONS: Record<MovementType, IconName> = {
  cash_in: 'cash-plus',
  cash_out: 'cash-minus',
  bank_deposit: 'bank-outline',
  expense: 'receipt-text-outline',
};
