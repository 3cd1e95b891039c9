import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  Notice,
  OptionList,
  OptionSheet,
  showConfirmation,
  Text,
  type Option,
} from '../../../components';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { useEnqueueClockIn } from '../../../hooks/useEnqueue';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useMe, useSession } from '../../../hooks/useMe';
import { useQueuedOperations } from '../../../hooks/useSyncQueue';
import type { ShopResponse } from '../../../services/api';

/** More shops than this would push the button off a small screen. */
const MAX_INLINE_SHOP_COUNT = 3;

/** A longer name would wrap the button over several lines. */
const MAX_BUTTON_SHOP_NAME_LENGTH = 20;

function NoShopCard(): ReactNode {
  const { t } = useTranslation();
  const { role } = useSession();
  const me = useMe();
  return (
    <Card variant="main">
      <EmptyState
        compact
        icon="store-off-outline"
        title={t('employee.noShop.title')}
        message={t(role === 'owner' ? 'employee.noShop.ownerMessage' : 'employee.noShop.message')}
        action={{
          variant: 'outlined',
          icon: 'refresh',
          label: t('employee.noShop.check'),
          loading: me.isFetching,
          onPress: () => void me.refetch(),
        }}
      />
    </Card>
  );
}

export function ClockInCard(): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { activeShops, lastShopId } = useSession();
  const enqueueClockIn = useEnqueueClockIn();
  const getErrorMessage = useErrorMessage();
  const lastQueuedShopId = useQueuedOperations('clock_in').at(-1)?.shopId;
  const [chosenShopId, setChosenShopId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [error, setError] = useState<unknown>(null);

  if (activeShops.length === 0) return <NoShopCard />;

  const preferredShopId = chosenShopId ?? lastQueuedShopId ?? lastShopId;
  const shop = activeShops.find(({ id }) => activeShops.length === 1 || id === preferredShopId);
  const options = activeShops.map<Option>(({ id, name }) => ({
    value: id,
    label: name,
    icon: 'storefront-outline',
  }));
  const isCollapsed = shop !== undefined && options.length > MAX_INLINE_SHOP_COUNT;

  async function clockIn({ id, name }: ShopResponse): Promise<void> {
    try {
      await enqueueClockIn(id);
      haptics.playSuccess();
      showConfirmation(t('employee.clockedInAt', { shopName: name }));
    } catch (enqueueError) {
      setError(enqueueError);
    }
  }

  return (
    <Card variant="main">
      <Text role="heading" variant="title">
        {t('employee.chooseShop')}
      </Text>
      <OptionList
        label={t('common.fields.shop')}
        options={isCollapsed ? options.filter(({ value }) => value === shop.id) : options}
        value={shop?.id}
        onChange={isCollapsed ? () => setIsSheetOpen(true) : setChosenShopId}
      />
      {error !== null && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button
        icon="login"
        label={
          shop && shop.name.length <= MAX_BUTTON_SHOP_NAME_LENGTH
            ? t('employee.clockInAt', { shopName: shop.name })
            : t('employee.clockIn')
        }
        disabled={!shop}
        onPress={() => shop && void clockIn(shop)}
      />
      {isCollapsed && (
        <Button
          variant="text"
          label={t('employee.otherShop')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <OptionSheet
          title={t('employee.chooseShop')}
          options={options}
          value={shop?.id}
          onChange={setChosenShopId}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
