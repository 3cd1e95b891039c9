import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState } from '../../../components';
import { useSession } from '../../../hooks/useMe';
import { useMembers } from '../../../hooks/useMembers';

type SetupStep = 'firstShop' | 'noAssignedShop' | 'inviteStaff';

/** Returns what the business lacks before shifts can come in, or null. */
export function useSetupStep(): SetupStep | null {
  const { member, role, activeShops } = useSession();
  const { query, members } = useMembers();
  if (activeShops.length === 0) return role === 'owner' ? 'firstShop' : 'noAssignedShop';
  const hasStaff = members.some(({ id, status }) => id !== member.id && status !== 'deactivated');
  return query.data && !hasStaff ? 'inviteStaff' : null;
}

export function SetupCard({ step }: { step: SetupStep }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const states: Record<SetupStep, Pick<ComponentProps<typeof EmptyState>, 'icon' | 'action'>> = {
    firstShop: {
      icon: 'store-plus-outline',
      action: {
        icon: 'plus',
        label: t('dashboard.firstShop.action'),
        onPress: () =>
          navigation.navigate('AdminTabs', { screen: 'Staff', params: { section: 'shops' } }),
      },
    },
    noAssignedShop: { icon: 'store-outline' },
    inviteStaff: {
      icon: 'account-plus-outline',
      action: {
        icon: 'plus',
        label: t('dashboard.inviteStaff.title'),
        onPress: () => navigation.navigate('MemberForm'),
      },
    },
  };
  return (
    <Card>
      <EmptyState
        {...states[step]}
        title={t(`dashboard.${step}.title`)}
        message={t(`dashboard.${step}.message`)}
        compact
      />
    </Card>
  );
}
