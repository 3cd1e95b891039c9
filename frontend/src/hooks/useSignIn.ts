import { useMutation } from '@tanstack/react-query';

import { useAuth } from '../contexts/AuthContext';
import { requestCodeMutation, verifyCodeMutation } from '../services/api';
import type { ApiMutation } from './useApiMutation';

export function useRequestCode(): ApiMutation<typeof requestCodeMutation> {
  return useMutation(requestCodeMutation());
}

/** Starts the session when the code is accepted. */
export function useVerifyCode(): ApiMutation<typeof verifyCodeMutation> {
  const { signIn } = useAuth();
  return useMutation({
    ...verifyCodeMutation(),
    onSuccess: ({ token }, { body }) => signIn(body.email, token),
  });
}
