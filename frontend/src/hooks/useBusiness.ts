import { useMutation } from '@tanstack/react-query';

import { useAuth } from '../contexts/AuthContext';
import {
  createBusinessMutation,
  leaveBusinessMutation,
  updateBusinessMutation,
} from '../services/api';
import { useApiMutation } from './useApiMutation';

export function useCreateBusiness() {
  return useApiMutation(createBusinessMutation(), ['business']);
}

export function useUpdateBusiness() {
  return useApiMutation(updateBusinessMutation(), ['business']);
}

/** Signs out afterwards, which removes the business's cached data from the phone. */
export function useLeaveBusiness(onLeft: () => void) {
  const { signOut } = useAuth();
  return useMutation({
    ...leaveBusinessMutation(),
    async onSuccess() {
      await signOut();
      onLeft();
    },
  });
}
