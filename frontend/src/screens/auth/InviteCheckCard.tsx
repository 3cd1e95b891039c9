import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, LinkButton, ListRow, RowGroup, showToast } from '../../components';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useMe } from '../../hooks/useMe';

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
    <RowGroup>
      <ListRow
        leading={<IconCircle icon="email-outline" />}
        title={t('auth.createBusiness.inviteTitle')}
        subtitle={t('auth.createBusiness.inviteMessage', { email: me?.email })}
        action={
          <LinkButton
            label={t('auth.createBusiness.checkInvite')}
            disabled={isFetching}
            onPress={() => void checkInvite()}
          />
        }
      />
    </RowGroup>
  );
}
