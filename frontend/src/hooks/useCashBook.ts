import { getCashBookInfiniteOptions, type CashBookPage } from '../services/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useCashBook(
  shopId: string,
  options?: { enabled: boolean },
): PagedQuery<CashBookPage> {
  return usePagedQuery(getCashBookInfiniteOptions({ path: { shop_id: shopId } }), options);
}
