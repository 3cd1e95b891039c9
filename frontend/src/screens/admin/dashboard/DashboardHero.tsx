import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyFigure } from '../../../components';
import { addPeriods } from '../../../domain/periods';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import type { DashboardResponse } from '../../../services/api';

/** Names the day of the loaded totals, which is not today when they come from the cache. */
export function DashboardHero({ dashboard }: { dashboard?: DashboardResponse }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatRelativeDate } = useFormat();
  const today = useToday();
  const date = dashboard?.date ?? today;
  const shops = dashboard?.shops ?? [];
  const openShiftCount = shops.reduce((count, shop) => count + shop.open_shift_count, 0);

  const hasDayName = date === today || date === addPeriods('day', today, -1);
  const labelParts = [formatRelativeDate(date, 'short'), hasDayName && formatDate(date)];
  const captionParts = [
    t('dashboard.commissionInShops', { count: shops.length }),
    openShiftCount > 0 && date >= today && t('dashboard.atWork', { count: openShiftCount }),
  ];

  return (
    <KeyFigure
      color="onAppBar"
      label={labelParts.filter(Boolean).join(' · ')}
      value={
        dashboard ? formatAmount(dashboard.totals.commission_srd, { currency: true }) : 'SRD –'
      }
      caption={captionParts.filter(Boolean).join(' · ')}
    />
  );
}
