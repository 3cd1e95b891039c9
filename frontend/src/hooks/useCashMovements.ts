import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  confirmCashMovementMutation,
  getCashMovementOptions,
  voidCashMovementMutation,
  type CashMovementResponse,
} from '../services/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export function useCashMovement(movementId: string): UseQueryResult<CashMovementResponse> {
  return useQuery(getCashMovementOptions({ path: { movement_id: movementId } }));
}

export function useConfirmCashMovement(): ApiMutation<typeof confirmCashMovementMutation> {
  return useApiMutation(confirmCashMovementMutation(), ['cash_movement']);
}

export function useVoidCashMovement(): ApiMutation<typeof voidCashMovementMutation> {
  return useApiMutation(voidCashMovementMutation(), ['cash_movement']);
}
