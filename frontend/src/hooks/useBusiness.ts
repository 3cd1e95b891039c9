import { useMutation } from '@tanstack/react-query';

import { useAuth } from '../contexts/AuthContext';
import {
  createBusinessMutation,
  leaveBusinessMutation,
  updateBusinessMutation,
} from '../services/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export function useCreateBusiness(): ApiMutation<typeof createBusinessMutation> {
  return useApiMutation(createBusinessMutation(), ['business']);
}

export function useUpdateBusiness(): ApiMutation<typeof updateBusinessMutation> {
  return useApiMutation(updateBusinessMutation(), ['business']);
}

/** Signs out afterwards, which removes the business's cached data from the phone. */
export function useLeaveBusiness(onLeft: () => void): ApiMutation<typeof leaveBusinessMutation> {
  const { signOut } = useAuth();
  return useMutation({
    ...leaveBusinessMutation(),
    async onSuccess() {
      await signOut();
      onLeft();
    },
  });
}
