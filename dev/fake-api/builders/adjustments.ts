import { randomUUID } from 'node:crypto';

import type {
  AdjustmentResponse,
  CorrectionRequestResponse,
} from '../../../frontend/src/services/api';
import { COLLEAGUE, getTimeHoursAgo, MEMBER_ID, SHOP_ID } from './common';

export function buildAdjustment(overrides: Partial<AdjustmentResponse> = {}): AdjustmentResponse {
  return {
    id: randomUUID(),
    shift_id: randomUUID(),
    adjustment_type: 'cash',
    amount_srd: '100.00',
    hours: null,
    reason: 'Counted later in safe',
    affects_till: false,
    reconciliation_cause: null,
    created_by: MEMBER_ID,
    created_by_name: 'Test Member',
    created_at: getTimeHoursAgo(0),
    ...overrides,
  };
}

export function buildCorrectionRequest(
  overrides: Partial<CorrectionRequestResponse> = {},
): CorrectionRequestResponse {
  return {
    id: randomUUID(),
    client_id: randomUUID(),
    shift_id: randomUUID(),
    shop_id: SHOP_ID,
    member_id: COLLEAGUE.member_id,
    adjustment_type: 'cash',
    amount_srd: '100.00',
    hours: null,
    reason: 'A note was under the drawer',
    status: 'open',
    created_at: getTimeHoursAgo(0),
    decided_at: null,
    rejection_reason: null,
    adjustment_id: null,
    ...overrides,
  };
}
