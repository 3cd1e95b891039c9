import { createShopMutation, updateShopMutation } from '../services/api';
import { useApiMutation } from './useApiMutation';

export function useCreateShop() {
  return useApiMutation(createShopMutation(), ['shop']);
}

export function useUpdateShop() {
  return useApiMutation(updateShopMutation(), ['shop']);
}
