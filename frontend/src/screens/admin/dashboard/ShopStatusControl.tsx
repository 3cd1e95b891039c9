import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LinkButton, StatusBadge, Touchable } from '../../../components';
import type { ShopStatus } from '../../../domain/shopStatus';
import type { DashboardShop } from '../../../services/api';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../../theme';

interface ShopStatusControlProps {
  shop: DashboardShop;
  status: ShopStatus;
}

export function ShopStatusControl({ shop, status }: ShopStatusControlProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { flagged_shift_count: count, latest_flagged_shift_id: shiftId } = shop;

  if (status === 'flagged' && shiftId) {
    return (
      <Touchable
        aria-label={t('dashboard.shop.openFlagged', { count, shop: shop.shop_name })}
        onPress={() => navigation.navigate('ShiftDetail', { shiftId, fromReviewQueue: true })}
        style={styles.badgeButton}
      >
        <StatusBadge
          tone="error"
          icon="alert-circle"
          label={t('dashboard.shop.flagged', { count })}
        />
      </Touchable>
    );
  }
  if (status === 'no_cash_entries') {
    return (
      <LinkButton
        label={t('dashboard.shop.addStartingCash')}
        onPress={() =>
          navigation.navigate('CashMovementForm', { shopId: shop.shop_id, isStartingCash: true })
        }
      />
    );
  }
  return (
    status === 'balanced' && (
      <StatusBadge tone="success" icon="check" label={t('dashboard.shop.allGood')} />
    )
  );
}

const styles = StyleSheet.create({
  badgeButton: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    margin: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
});
