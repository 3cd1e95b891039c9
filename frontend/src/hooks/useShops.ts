import { createShopMutation, updateShopMutation } from '../services/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export function useCreateShop(): ApiMutation<typeof createShopMutation> {
  return useApiMutation(createShopMutation(), ['shop']);
}

export function useUpdateShop(): ApiMutation<typeof updateShopMutation> {
  return useApiMutation(updateShopMutation(), ['shop']);
}
