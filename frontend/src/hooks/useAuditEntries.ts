import {
  listAuditEntriesInfiniteOptions,
  type AuditEntryPage,
  type ListAuditEntriesData,
} from '../services/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useAuditEntries(query: ListAuditEntriesData['query']): PagedQuery<AuditEntryPage> {
  return usePagedQuery(listAuditEntriesInfiniteOptions({ query }));
}
