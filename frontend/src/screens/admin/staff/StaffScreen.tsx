import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SegmentedControl } from '../../../components';
import { useSession } from '../../../hooks/useMe';
import type { AdminTabParamList } from '../../../navigation/types';
import type { ShopResponse } from '../../../services/api';
import { MemberList } from './MemberList';
import { ShopList } from './ShopList';
import { ShopSheet } from './ShopSheet';

const SECTIONS = ['people', 'shops'] as const;

export function StaffScreen({
  navigation: tabNavigation,
  route,
}: BottomTabScreenProps<AdminTabParamList, 'Staff'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, activeShops } = useSession();
  const [shopSheet, setShopSheet] = useState<{ shop?: ShopResponse } | null>(null);
  const section = route.params?.section ?? 'people';

  // A manager invites into their own shops only.
  const inviteAction =
    role === 'owner' || activeShops.length > 0
      ? {
          label: t('staff.invite'),
          onPress: () => navigation.navigate('MemberForm'),
        }
      : undefined;
  const addShopAction =
    role === 'owner' ? { label: t('staff.shops.add'), onPress: () => setShopSheet({}) } : undefined;
  const sectionControl = (
    <SegmentedControl
      label={t('common.tabs.Staff')}
      options={SECTIONS.map((value) => ({ value, label: t(`staff.sections.${value}`) }))}
      value={section}
      onChange={(value) => tabNavigation.setParams({ section: value })}
    />
  );

  return (
    <Screen
      title={t('common.tabs.Staff')}
      scrollable={false}
      fab={section === 'people' ? inviteAction : addShopAction}
    >
      {section === 'people' ? (
        <MemberList header={sectionControl} />
      ) : (
        <ShopList header={sectionControl} onOpen={(shop) => setShopSheet({ shop })} />
      )}
      {shopSheet && <ShopSheet shop={shopSheet.shop} onDismiss={() => setShopSheet(null)} />}
    </Screen>
  );
}
