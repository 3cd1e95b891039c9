import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, showToast, Text } from '../../components';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useMe } from '../../hooks/useMe';
import { spacing } from '../../theme';

export function InviteCheckCard(): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data: me, isFetching, refetch } = useMe();

  // When the refetch finds a membership, the root navigator leaves this screen.
  async function checkInvite(): Promise<void> {
    const { data, error } = await refetch();
    if (error) showToast(getErrorMessage(error), 'error');
    else if (!data?.member) showToast(t('auth.createBusiness.noInvite'), 'info');
  }

  return (
    <Card>
      <Column gap={spacing.xs}>
        <Text role="heading" variant="title">
          {t('auth.createBusiness.inviteTitle')}
        </Text>
        <Text color="onSurfaceVariant">
          {t('auth.createBusiness.inviteMessage', { email: me?.email })}
        </Text>
      </Column>
      <Button
        variant="outlined"
        icon="email-outline"
        label={t('auth.createBusiness.checkInvite')}
        loading={isFetching}
        onPress={() => void checkInvite()}
      />
    </Card>
  );
}
