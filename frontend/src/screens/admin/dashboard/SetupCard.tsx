import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState } from '../../../components';
import { useSession } from '../../../hooks/useMe';
import { useMembers } from '../../../hooks/useMembers';
import { ShopSheet } from '../staff/ShopSheet';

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
  const [isShopSheetOpen, setIsShopSheetOpen] = useState(false);
  const states: Record<SetupStep, Pick<ComponentProps<typeof EmptyState>, 'icon' | 'action'>> = {
    firstShop: {
      icon: 'store-plus-outline',
      action: {
        icon: 'plus',
        label: t('dashboard.firstShop.action'),
        onPress: () => setIsShopSheetOpen(true),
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
      {isShopSheetOpen && <ShopSheet onDismiss={() => setIsShopSheetOpen(false)} />}
    </Card>
  );
}
