import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, StatGrid, Text, Touchable, type Stat } from '../../../components';
import { parseDecimal } from '../../../domain/money';
import { getIsoDate, type IsoDate } from '../../../domain/periods';
import { isWithinTolerance } from '../../../domain/shiftTotals';
import { getShopStatus, type ShopContext } from '../../../domain/shopStatus';
import { useFormat } from '../../../hooks/useFormat';
import type { DashboardShop } from '../../../services/api';
import { radii, spacing, useIsLargeFont } from '../../../theme';
import { ShopStatusControl } from './ShopStatusControl';

interface ShopCardProps extends ShopContext {
  shop: DashboardShop;
  /** Later than `date` while the loaded totals belong to an earlier day. */
  today: IsoDate;
}

export const ShopCard = memo(function ShopCard({
  shop,
  today,
  ...context
}: ShopCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDateTime, formatTime } = useFormat();
  const isStacked = useIsLargeFont();
  const { totals } = shop;
  const status = getShopStatus(shop, context);
  const differenceCents = parseDecimal(totals.adjusted_difference_srd);
  const isDifferenceFlagged =
    status === 'flagged' && !isWithinTolerance(differenceCents, context.toleranceCents);

  function formatLastCount(): string {
    const { last_counted_at: countedAt, last_counted_cash_srd: countedCash } = shop;
    if (countedAt === null || countedCash === null) return t('dashboard.shop.notCounted');
    const amount = formatAmount(countedCash);
    return getIsoDate(countedAt) === today
      ? t('dashboard.shop.lastCount', { amount, time: formatTime(countedAt) })
      : t('dashboard.shop.earlierCount', { amount, time: formatDateTime(countedAt) });
  }

  const stats: Stat[] = [
    { label: t('dashboard.shop.openShifts'), value: String(shop.open_shift_count) },
    { label: t('dashboard.shop.closedShifts'), value: String(shop.closed_shift_count) },
    {
      label: t('common.figures.difference'),
      value: formatAmount(differenceCents, { signed: true }),
      color: isDifferenceFlagged ? 'error' : undefined,
    },
    { label: t('common.figures.hours'), value: formatAmount(totals.hours) },
    { label: t('common.figures.laborCost'), value: formatAmount(totals.labor_cost_srd) },
    { label: t('common.figures.expenses'), value: formatAmount(totals.expenses_srd) },
  ];

  // The card's button lies behind its content, because a screen reader skips a nested button.
  return (
    <Card testID={`shop-card-${shop.shop_name}`}>
      <Touchable
        aria-label={t('dashboard.shop.openCashBook', { shop: shop.shop_name })}
        onPress={() => navigation.navigate('CashBook', { shopId: shop.shop_id })}
        style={[StyleSheet.absoluteFill, styles.button]}
      />
      <View style={[styles.header, !isStacked && styles.inlineHeader]}>
        <View style={[!isStacked && styles.titles, styles.inert]}>
          <View style={styles.name}>
            <Text role="heading" variant="title" numberOfLines={2} style={styles.nameText}>
              {shop.shop_name}
            </Text>
            <Icon name="chevron-right" size={18} color="onSurfaceVariant" />
          </View>
          <Text variant="caption">{formatLastCount()}</Text>
        </View>
        <View
          style={[
            isStacked ? styles.stackedStatus : styles.status,
            status === 'balanced' && styles.inert,
          ]}
        >
          <ShopStatusControl shop={shop} status={status} />
        </View>
      </View>
      <View style={styles.inert}>
        <StatGrid stats={stats} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  button: { borderRadius: radii.card },
  header: { gap: spacing.sm, pointerEvents: 'box-none' },
  inlineHeader: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'center' },
  nameText: { flexShrink: 1 },
  status: { maxWidth: '50%' },
  stackedStatus: { alignSelf: 'flex-start', maxWidth: '100%' },
  inert: { pointerEvents: 'none' },
});
