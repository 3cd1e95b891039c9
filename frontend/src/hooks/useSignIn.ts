import { useMutation } from '@tanstack/react-query';

import { useAuth } from '../contexts/AuthContext';
import { requestCodeMutation, verifyCodeMutation } from '../services/api';

export function useRequestCode() {
  return useMutation(requestCodeMutation());
}

/** Starts the session when the code is accepted. */
export function useVerifyCode() {
  const { signIn } = useAuth();
  return useMutation({
    ...verifyCodeMutation(),
    onSuccess: ({ token }, { body }) => signIn(body.email, token),
  });
}
