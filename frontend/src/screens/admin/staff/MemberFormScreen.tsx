import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen } from '../../../components';
import { useMembers } from '../../../hooks/useMembers';
import type { RootScreenProps } from '../../../navigation/types';
import { MemberForm } from './MemberForm';

export function MemberFormScreen({ route }: RootScreenProps<'MemberForm'>): ReactNode {
  const { t } = useTranslation();
  const { query, members } = useMembers();
  const memberId = route.params?.memberId;
  const member = members.find(({ id }) => id === memberId);
  if (member || !memberId) return <MemberForm member={member} />;
  return (
    <Screen title={t('common.tabs.Staff')} leading="close">
      <QueryState query={query}>
        {() => <EmptyState icon="account-search-outline" title={t('errors.not_found')} />}
      </QueryState>
    </Screen>
  );
}
