import type { MemberResponse } from '../services/api';

export interface MemberPermissions {
  canEditName: boolean;
  canEditEmail: boolean;
  canEditRole: boolean;
  canEditWage: boolean;
  canEditShops: boolean;
  canChangeStatus: boolean;
}

/** What the owner or manager `actor` may change about `member`, or set on a new invite. */
export function getMemberPermissions(
  actor: MemberResponse,
  member: MemberResponse | undefined,
): MemberPermissions {
  const isOwner = actor.role === 'owner';
  const isSelf = member?.id === actor.id;
  const managesMember = !isSelf && (isOwner || !member || member.role === 'employee');
  return {
    canEditName: managesMember || isSelf,
    canEditEmail: managesMember && !member?.auth_user_id,
    canEditRole: managesMember && isOwner,
    canEditWage: isOwner || !member,
    canEditShops: managesMember,
    canChangeStatus: managesMember && member !== undefined,
  };
}
