import { useQuery } from '@tanstack/react-query';

import {
  confirmCashMovementMutation,
  getCashMovementOptions,
  voidCashMovementMutation,
} from '../services/api';
import { useApiMutation } from './useApiMutation';

export const useCashMovement = (movementId: string) =>
  useQuery(getCashMovementOptions({ path: { movement_id: movementId } }));

export const useConfirmCashMovement = () =>
  useApiMutation(confirmCashMovementMutation(), ['cash_movement']);

export const useVoidCashMovement = () =>
  useApiMutation(voidCashMovementMutation(), ['cash_movement']);
