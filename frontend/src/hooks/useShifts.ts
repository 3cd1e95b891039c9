import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  createAdjustmentMutation,
  forceCloseShiftMutation,
  getShiftOptions,
  listShiftsInfiniteOptions,
  reviewShiftMutation,
  type ListShiftsData,
  type ShiftDetailResponse,
  type ShiftPage,
} from '../services/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useShifts(
  query: ListShiftsData['query'],
  options?: { enabled: boolean },
): PagedQuery<ShiftPage> {
  return usePagedQuery(listShiftsInfiniteOptions({ query }), options);
}

export function useShift(shiftId: string): UseQueryResult<ShiftDetailResponse> {
  return useQuery(getShiftOptions({ path: { shift_id: shiftId } }));
}

export function useReviewShift(): ApiMutation<typeof reviewShiftMutation> {
  return useApiMutation(reviewShiftMutation(), ['shift']);
}

export function useForceCloseShift(): ApiMutation<typeof forceCloseShiftMutation> {
  return useApiMutation(forceCloseShiftMutation(), ['shift']);
}

export function useCreateAdjustment(): ApiMutation<typeof createAdjustmentMutation> {
  return useApiMutation(createAdjustmentMutation(), ['shift']);
}
