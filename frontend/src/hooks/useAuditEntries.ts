import { listAuditEntriesInfiniteOptions, type ListAuditEntriesData } from '../services/api';
import { usePagedQuery } from './usePagedQuery';

export const useAuditEntries = (query: ListAuditEntriesData['query']) =>
  usePagedQuery(listAuditEntriesInfiniteOptions({ query }));
