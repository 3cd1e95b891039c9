import { useMemo } from 'react';

import { getIsoDate, isDateInRange } from '../../../domain/periods';
import type { ShiftStatusFilter } from '../../../domain/shiftStatus';
import { useSession } from '../../../hooks/useMe';
import type { PagedQuery } from '../../../hooks/usePagedQuery';
import { useShifts } from '../../../hooks/useShifts';
import { useSyncQueue } from '../../../hooks/useSyncQueue';
import type { ListShiftsData, ShiftPage } from '../../../services/api';
import { mergeHistoryEntries, type HistoryEntry } from '../../employee/history/historyEntries';
import type { ShiftFilters } from './ShiftFilterBar';

/** A filter follows the badge, which reconciliation can change while `status` stays. */
const STATUS_QUERIES: Record<ShiftStatusFilter, ListShiftsData['query']> = {
  open: { status: 'open' },
  closed: { status: 'closed', has_discrepancy: false },
  flagged: { review_reason: 'flagged' },
  explained: { review_reason: 'explained' },
  reviewed: { status: 'reviewed' },
};

type ShiftEntries = Omit<PagedQuery<ShiftPage>, 'items'> & { entries: HistoryEntry[] };

/** The server's shifts that match the filters, merged with the member's own queued ones. */
export function useShiftEntries({ shopId, memberId, status, range }: ShiftFilters): ShiftEntries {
  const { member } = useSession();
  const { operations } = useSyncQueue();
  const { query, items, dropLaterPages } = useShifts({
    shop_id: shopId,
    member_id: memberId,
    ...(status && STATUS_QUERIES[status]),
    start_date: range?.startDate,
    end_date: range?.endDate,
  });
  const entries = useMemo(() => mergeHistoryEntries(items, operations), [items, operations]);

  function isMatch(entry: HistoryEntry): boolean {
    if (entry.source === 'server') return true;
    // A queued close has no status until the server has computed its difference.
    const queuedStatus = entry.operation.kind === 'clock_in' ? 'open' : null;
    return (
      (!shopId || shopId === entry.operation.shopId) &&
      (!memberId || memberId === member.id) &&
      (!status || status === queuedStatus) &&
      (!range || isDateInRange(getIsoDate(entry.clockInAt), range))
    );
  }

  return { query, dropLaterPages, entries: entries.filter(isMatch) };
}
