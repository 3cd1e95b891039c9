import { useQuery } from '@tanstack/react-query';

import {
  createAdjustmentMutation,
  forceCloseShiftMutation,
  getShiftOptions,
  listShiftsInfiniteOptions,
  reviewShiftMutation,
  type ListShiftsData,
} from '../services/api';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export const useShifts = (query: ListShiftsData['query']) =>
  usePagedQuery(listShiftsInfiniteOptions({ query }));

export const useShift = (shiftId: string) =>
  useQuery(getShiftOptions({ path: { shift_id: shiftId } }));

export const useReviewShift = () => useApiMutation(reviewShiftMutation(), ['shift']);

export const useForceCloseShift = () => useApiMutation(forceCloseShiftMutation(), ['shift']);

export const useCreateAdjustment = () => useApiMutation(createAdjustmentMutation(), ['shift']);
