import { useMutation } from '@tanstack/react-query';

import { useAuth } from '../contexts/AuthContext';
import { requestCodeMutation, verifyCodeMutation } from '../services/api';
import { deletePendingSignIn, savePendingSignIn } from '../services/auth/pendingSignIn';
import type { ApiMutation } from './useApiMutation';

export function useRequestCode(): ApiMutation<typeof requestCodeMutation> {
  return useMutation({
    ...requestCodeMutation(),
    onSuccess: (_data, { body }) => savePendingSignIn(body.email),
  });
}

/** Starts the session when the code is accepted. */
export function useVerifyCode(): ApiMutation<typeof verifyCodeMutation> {
  const { signIn } = useAuth();
  return useMutation({
    ...verifyCodeMutation(),
    onSuccess: async ({ token }, { body }) => {
      await deletePendingSignIn();
      await signIn(body.email, token);
    },
  });
}
