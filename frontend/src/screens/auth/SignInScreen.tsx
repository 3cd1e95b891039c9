import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  Card,
  EmailField,
  emailSchema,
  EmptyState,
  Notice,
  useSubmit,
} from '../../components';
import { useAuth } from '../../contexts/AuthContext';
import { usePreferences } from '../../contexts/PreferencesContext';
import { useRequestCode } from '../../hooks/useSignIn';
import type { RootScreenProps } from '../../navigation/types';
import { loadPendingEmail } from '../../services/auth/pendingSignIn';
import { AuthLayout } from './AuthLayout';
import { LanguageSwitch } from './LanguageSwitch';

const formSchema = z.object({ email: emailSchema });

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { signOutReason } = useAuth();
  const { language } = usePreferences();
  const requestCode = useRequestCode();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: '' } });
  const { onSubmit, isSubmitting, errorMessage } = useSubmit(form, async ({ email }) => {
    await requestCode.mutateAsync({ body: { email, language } });
    navigation.navigate('VerifyCode', { email });
  });

  useEffect(() => {
    void loadPendingEmail().then((email) => email && navigation.navigate('VerifyCode', { email }));
  }, [navigation]);

  return (
    <AuthLayout tagline={t('auth.tagline')}>
      <Card variant="main">
        <EmptyState
          compact
          icon="cash-check"
          title={t('auth.signIn.title')}
          message={t('auth.signIn.message')}
        />
        {signOutReason && <Notice tone="warning" message={t(`errors.${signOutReason}`)} />}
        <EmailField
          control={form.control}
          name="email"
          label={t('common.fields.email')}
          autoComplete="email"
          onDone={onSubmit}
        />
        {errorMessage && <Notice tone="error" message={errorMessage} />}
        <Button label={t('auth.signIn.submit')} loading={isSubmitting} onPress={onSubmit} />
      </Card>
      <LanguageSwitch onSwitch={() => form.clearErrors()} />
    </AuthLayout>
  );
}
