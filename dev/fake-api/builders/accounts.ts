import { randomUUID } from 'node:crypto';

import type {
  BusinessResponse,
  MemberResponse,
  MeResponse,
  Role,
  ShopResponse,
} from '../../../frontend/src/services/api';
import { BUSINESS_ID, MEMBER_ID, SHOP_ID } from './common';

const CREATED_AT = '2026-01-05T12:00:00Z';

export function buildBusiness(overrides: Partial<BusinessResponse> = {}): BusinessResponse {
  return {
    id: BUSINESS_ID,
    name: 'Demo Retail',
    currency: 'SRD',
    tolerance_srd: '25.00',
    created_at: CREATED_AT,
    ...overrides,
  };
}

export function buildShop(overrides: Partial<ShopResponse> = {}): ShopResponse {
  return { id: SHOP_ID, business_id: BUSINESS_ID, name: 'Centrum', active: true, ...overrides };
}

export function buildMember(overrides: Partial<MemberResponse> = {}): MemberResponse {
  return {
    id: randomUUID(),
    business_id: BUSINESS_ID,
    auth_user_id: randomUUID(),
    email: 'colleague@example.com',
    display_name: 'Test Colleague',
    role: 'employee',
    hourly_wage_srd: '50.00',
    shop_ids: overrides.role === 'owner' ? [] : [SHOP_ID],
    status: 'active',
    created_at: CREATED_AT,
    ...overrides,
  };
}

export function buildMe(role: Role = 'employee', overrides: Partial<MeResponse> = {}): MeResponse {
  const email = overrides.email ?? `${role}@example.com`;
  return {
    email,
    member: buildMember({ id: MEMBER_ID, email, role, display_name: 'Test Member' }),
    business: buildBusiness(),
    shops: [buildShop()],
    open_shift: null,
    last_shop_id: null,
    ...overrides,
  };
}
