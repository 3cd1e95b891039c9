import type { audit } from '../../../locales/en/audit';
import type { AuditEntryResponse } from '../../../services/api';

export type AuditEvent = keyof typeof audit.events;

function getShopEvent({ before, after }: AuditEntryResponse): AuditEvent {
  if (!before) return 'shopCreated';
  if (before.active === after.active) return 'shopUpdated';
  return after.active ? 'shopReactivated' : 'shopDeactivated';
}

function getMemberEvent({ action, before, after }: AuditEntryResponse): AuditEvent {
  if (action === 'leave') return 'memberLeft';
  if (!before) return 'memberInvited';
  if (before.status === after.status) return 'memberUpdated';
  if (after.status !== 'deactivated') return 'memberReactivated';
  return before.status === 'invited' ? 'inviteWithdrawn' : 'memberDeactivated';
}

/** Names what happened. An `update` that switches a status gets its own name. */
export function getAuditEvent(entry: AuditEntryResponse): AuditEvent {
  const { entity, action } = entry;
  switch (entity) {
    case 'business':
      return 'businessUpdated';
    case 'shop':
      return getShopEvent(entry);
    case 'member':
      return getMemberEvent(entry);
    case 'shift':
      if (action === 'force_close') return 'shiftForceClosed';
      return action === 'adjust' ? 'shiftAdjusted' : 'shiftReviewed';
    case 'expense':
      return action === 'void' ? 'expenseVoided' : 'expenseUpdated';
    case 'cash_movement':
      return action === 'void' ? 'movementVoided' : 'movementConfirmed';
    case 'correction_request':
      return action === 'approve' ? 'requestApproved' : 'requestRejected';
  }
}
