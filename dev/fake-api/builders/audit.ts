import { randomUUID } from 'node:crypto';

import type { AuditEntryResponse } from '../../../frontend/src/services/api';
import { getTimeHoursAgo, MEMBER_ID, SHOP_ID } from './common';

const EXPENSE_SNAPSHOT = {
  shop_id: SHOP_ID,
  category: 'supplies',
  amount_srd: '300.00',
  note: null,
};

/** An expense edited from SRD 300 to SRD 250. */
export function buildAuditEntry(overrides: Partial<AuditEntryResponse> = {}): AuditEntryResponse {
  return {
    id: randomUUID(),
    entity: 'expense',
    entity_id: 'expense-1',
    action: 'update',
    member_id: MEMBER_ID,
    member_name: 'Test Member',
    at: getTimeHoursAgo(1),
    before: EXPENSE_SNAPSHOT,
    after: { ...EXPENSE_SNAPSHOT, amount_srd: '250.00' },
    ...overrides,
  };
}
