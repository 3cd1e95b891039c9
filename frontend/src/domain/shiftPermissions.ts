import type { MemberResponse } from '../services/api';

/** Whether `member` may review, adjust, force-close or approve a record of `subjectMemberId`. */
export function canSupervise(member: MemberResponse, subjectMemberId: string): boolean {
  return member.role === 'owner' || (member.role === 'manager' && member.id !== subjectMemberId);
}
