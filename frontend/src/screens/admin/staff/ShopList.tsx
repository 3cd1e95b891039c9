import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconCircle, ListRow, PagedList } from '../../../components';
import { useMe, useSession } from '../../../hooks/useMe';
import { useMembers } from '../../../hooks/useMembers';
import type { ShopResponse } from '../../../services/api';

interface ShopListProps {
  header: ReactNode;
  onOpen(shop: ShopResponse): void;
}

export function ShopList({ header, onOpen }: ShopListProps): ReactNode {
  const { t } = useTranslation();
  const { shops, activeShops, role } = useSession();
  const { members } = useMembers();

  function describeStaff(shop: ShopResponse): string | undefined {
    if (members.length === 0) return undefined;
    const assignedMembers = members.filter(
      (member) => member.status === 'active' && member.shop_ids.includes(shop.id),
    );
    return t('staff.shops.memberCount', { count: assignedMembers.length });
  }

  return (
    <PagedList
      query={useMe()}
      items={[...activeShops, ...shops.filter((shop) => !shop.active)]}
      getKey={(shop) => shop.id}
      getSectionTitle={(shop) => t(shop.active ? 'staff.shops.active' : 'staff.shops.inactive')}
      hasFab={role === 'owner'}
      header={header}
      renderItem={(shop) => (
        <ListRow
          leading={<IconCircle icon="storefront-outline" tone={shop.active ? 'info' : 'neutral'} />}
          title={shop.name}
          subtitle={describeStaff(shop)}
          chevron
          onPress={() => onOpen(shop)}
        />
      )}
      empty={
        <EmptyState
          icon="storefront-outline"
          title={t('staff.shops.emptyTitle')}
          message={t('staff.shops.emptyMessage')}
        />
      }
    />
  );
}
