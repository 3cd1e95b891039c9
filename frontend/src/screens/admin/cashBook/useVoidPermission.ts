import { useCashBook } from '../../../hooks/useCashBook';
import { useSession } from '../../../hooks/useMe';
import { useOpenShift } from '../../../hooks/useOpenShift';

type VoidPermission = 'allowed' | 'loading' | 'changes_own_float';

/**
 * A manager may not change their own float with a void, except that they may void an unconfirmed
 * movement until they count. The server decides for a movement beyond the loaded cash book pages.
 *
 * `recordId` is the id of a movement or of an expense that was paid from the till.
 */
export function useVoidPermission(shopId: string, recordId: string | null): VoidPermission {
  const { member, role } = useSession();
  const openShift = useOpenShift();
  const isRestricted = role === 'manager' && recordId !== null;
  const { items: entries, query } = useCashBook(shopId, { enabled: isRestricted });
  if (!isRestricted) return 'allowed';
  if (query.isLoading) return 'loading';

  const index = entries.findIndex(
    ({ movement }) =>
      movement?.voided === false && [movement.id, movement.expense_id].includes(recordId),
  );
  if (index < 0) return 'allowed';
  // Entries are ordered newest first.
  const nextCount = entries
    .slice(0, index)
    .flatMap(({ shift }) => shift ?? [])
    .pop();
  const changesOwnFloat = nextCount
    ? nextCount.member_id === member.id
    : openShift?.shopId === shopId && !entries[index]?.movement?.needs_confirmation;
  return changesOwnFloat ? 'changes_own_float' : 'allowed';
}
