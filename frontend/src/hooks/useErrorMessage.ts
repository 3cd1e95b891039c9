import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, type FailureCode } from '../services/api';

/** Returns a function that translates an error code, such as a queued operation's `lastError`. */
export function useErrorCodeMessage(): (code: FailureCode) => string {
  const { t } = useTranslation();
  // The second key covers a code that a newer server added.
  return useCallback((code) => t([`errors.${code}`, 'errors.unknown']), [t]);
}

/** Returns a function that describes any thrown value in the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const getCodeMessage = useErrorCodeMessage();
  return useCallback((error) => getCodeMessage(getErrorCode(error)), [getCodeMessage]);
}
