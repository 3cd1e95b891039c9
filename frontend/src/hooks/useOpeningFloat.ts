import { useQueries, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { parseDecimal } from '../domain/money';
import { getOpeningFloatOptions, type OpeningFloatResponse } from '../services/api';
import { applyTillEvent, EMPTY_FLOAT, getQueuedTillEvents } from '../services/sync/openingFloat';
import { useIsOnline } from './useConnectivity';
import { useMe } from './useMe';
import { useOpenShift } from './useOpenShift';
import { useSyncQueue } from './useSyncQueue';

/** Owners and managers can have many shops and rarely work a till. */
const MAX_PREFETCHED_ADMIN_SHOPS = 5;

export type OpeningFloat = {
  cents: number;
  /** The previous count and the movements since, queued ones included. */
  parts: OpeningFloatResponse;
  /** The server's figure may differ: it could not be refreshed, or queued work is included. */
  isProvisional: boolean;
  /** False when the phone has neither the server's float nor its own count to start from. */
  isKnown: boolean;
  isLoading: boolean;
  refetch(): Promise<unknown>;
};

export function useOpeningFloat(shopId: string): OpeningFloat {
  const { data, isError, isLoading, refetch } = useQuery({
    ...getOpeningFloatOptions({ path: { shop_id: shopId } }),
    refetchOnMount: 'always',
  });
  const { operations } = useSyncQueue();
  const isOnline = useIsOnline();

  return useMemo(() => {
    const queuedEvents = getQueuedTillEvents(operations, shopId);
    const parts = queuedEvents.reduce(applyTillEvent, data ?? EMPTY_FLOAT);
    const isKnown = data !== undefined || parts.previous_count !== null;
    return {
      cents: parseDecimal(parts.opening_float_srd),
      parts,
      isProvisional: !data || !isOnline || isError || queuedEvents.length > 0,
      isKnown,
      isLoading: isLoading && !isKnown,
      refetch,
    };
  }, [data, isError, isLoading, isOnline, operations, refetch, shopId]);
}

/** Keeps the floats of the shops where the member may close a shift cached for offline use. */
export function useOpeningFloatPrefetch(): void {
  const { data: me } = useMe();
  const openShift = useOpenShift();

  const activeShopIds = me?.shops.filter((shop) => shop.active).map((shop) => shop.id) ?? [];
  const needsEveryShop =
    me?.member?.role === 'employee' || activeShopIds.length <= MAX_PREFETCHED_ADMIN_SHOPS;
  const shopIds = new Set(
    activeShopIds.filter((shopId) => needsEveryShop || shopId === me?.last_shop_id),
  );
  // The shop of an open shift can have been deactivated or unassigned since the clock-in.
  if (openShift) shopIds.add(openShift.shopId);

  useQueries({
    queries: [...shopIds].map((shopId) => ({
      ...getOpeningFloatOptions({ path: { shop_id: shopId } }),
      notifyOnChangeProps: [],
    })),
  });
}
