import { getStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, Notice, showToast } from '../../components';
import { usePreferences } from '../../contexts/PreferencesContext';
import { findSignInCode, SIGN_IN_CODE_LENGTH } from '../../domain/signInCode';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRequestCode, useVerifyCode } from '../../hooks/useSignIn';
import type { RootScreenProps } from '../../navigation/types';
import { getErrorCode } from '../../services/api';
import { deletePendingSignIn } from '../../services/auth/pendingSignIn';
import { AuthLayout } from './AuthLayout';
import { CodeInput } from './CodeInput';

export function VerifyCodeScreen({ navigation, route }: RootScreenProps<'VerifyCode'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const { language } = usePreferences();
  const getErrorMessage = useErrorMessage();
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');

  useEffect(() => navigation.addListener('beforeRemove', deletePendingSignIn), [navigation]);

  const error = verifyCode.error ?? requestCode.error;
  const isCodeWrong = verifyCode.isError && getErrorCode(verifyCode.error) === 'invalid_code';

  function handleCodeChange(nextCode: string): void {
    if (verifyCode.isPending) return;
    setCode(nextCode);
    requestCode.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH)
      verifyCode.mutate({ body: { email, code: nextCode } });
    else verifyCode.reset();
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = findSignInCode(await getStringAsync().catch(() => ''));
    if (pastedCode) handleCodeChange(pastedCode);
    else showToast(t('auth.verify.nothingToPaste'), 'info');
  }

  function resendCode(): void {
    setCode('');
    verifyCode.reset();
    requestCode.mutate({ body: { email, language } });
  }

  return (
    <AuthLayout tagline={t('auth.tagline')}>
      <Card variant="main">
        <EmptyState
          compact
          icon="email-check-outline"
          title={t('auth.verify.title')}
          message={t('auth.verify.message', { email })}
        />
        <CodeInput
          label={t('auth.verify.code')}
          code={code}
          hasError={isCodeWrong}
          onChange={handleCodeChange}
        />
        {error && <Notice tone="error" message={getErrorMessage(error)} />}
        {requestCode.isSuccess && <Notice tone="success" message={t('auth.verify.resent')} />}
        {verifyCode.isError && !isCodeWrong && (
          <Button
            icon="refresh"
            label={t('common.actions.retry')}
            onPress={() => handleCodeChange(code)}
          />
        )}
        {!verifyCode.isError && (
          <Button
            icon="content-paste"
            label={t(verifyCode.isPending ? 'auth.verify.checking' : 'auth.verify.paste')}
            loading={verifyCode.isPending}
            onPress={() => void pasteCode()}
          />
        )}
        <Button
          variant="outlined"
          label={t('auth.verify.resend')}
          loading={requestCode.isPending}
          disabled={verifyCode.isPending}
          onPress={resendCode}
        />
        <Button
          variant="text"
          label={t('auth.verify.changeEmail')}
          onPress={() => navigation.goBack()}
        />
      </Card>
    </AuthLayout>
  );
}
