import type { ReactNode } from 'react';

import { parseDecimal } from '../../../domain/money';
import { useDeferredItems } from '../../../hooks/useDeferredItems';
import { useSession } from '../../../hooks/useMe';
import { useToday } from '../../../hooks/useToday';
import type { DashboardResponse, ReviewItem } from '../../../services/api';
import { ShopCard } from './ShopCard';

/** Fills the screen of a tall phone. */
const INITIAL_CARD_COUNT = 4;

interface ShopCardListProps {
  dashboard: DashboardResponse;
  reviewItems: ReviewItem[];
}

export function ShopCardList({ dashboard, reviewItems }: ShopCardListProps): ReactNode {
  const { business } = useSession();
  const today = useToday();
  return useDeferredItems(dashboard.shops, INITIAL_CARD_COUNT).map((shop) => (
    <ShopCard
      key={shop.shop_id}
      shop={shop}
      today={today}
      date={dashboard.date}
      toleranceCents={parseDecimal(business.tolerance_srd)}
      hasReviewItems={reviewItems.some((item) => item.shop_id === shop.shop_id)}
    />
  ));
}
