import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useAuth } from '../contexts/AuthContext';
import { getMeOptions } from '../services/api';
import type {
  BusinessResponse,
  MemberResponse,
  MeResponse,
  Role,
  ShopResponse,
} from '../services/api';

export type Session = {
  email: string;
  member: MemberResponse;
  business: BusinessResponse;
  role: Role;
  /** The shops that the member can see, by name, inactive ones included. */
  shops: ShopResponse[];
  activeShops: ShopResponse[];
  /** The shop of the member's latest shift. */
  lastShopId: string | null;
};

/** GET /me. The query is idle while signed out. */
export function useMe(): UseQueryResult<MeResponse> {
  return useQuery({ ...getMeOptions(), enabled: useAuth().session !== null });
}

function createSession(me: MeResponse | undefined): Session | null {
  if (!me?.member || !me.business) return null;
  const { email, member, business, shops } = me;
  const activeShops = shops.filter((shop) => shop.active);
  const lastShopId = me.last_shop_id;
  return { email, member, business, role: member.role, shops, activeShops, lastShopId };
}

/** For screens that the navigator shows only to a member. */
export function useSession(): Session {
  const { data: me } = useMe();
  const session = useMemo(() => createSession(me), [me]);
  // When the membership ends, a screen can render once more before the navigator removes it.
  const [lastSession, setLastSession] = useState(session);
  if (session && session !== lastSession) setLastSession(session);

  const availableSession = session ?? lastSession;
  if (!availableSession) throw new Error('useSession was called without an active membership');
  return availableSession;
}
