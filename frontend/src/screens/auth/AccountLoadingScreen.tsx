import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, Skeleton } from '../../components';
import { useMe } from '../../hooks/useMe';
import { SignOutControl } from '../settings/SignOutControl';
import { AuthLayout } from './AuthLayout';

/** Shown while a token is stored but the account has not been loaded on this phone. */
export function AccountLoadingScreen(): ReactNode {
  const { t } = useTranslation();
  const meQuery = useMe();
  return (
    <AuthLayout tagline={t('auth.tagline')}>
      <QueryFallback
        query={meQuery}
        skeleton={<Skeleton variant="cards" count={1} />}
        offlineTitle={t('auth.offlineTitle')}
        inCard
      />
      <SignOutControl variant="text" />
    </AuthLayout>
  );
}
