import {
  approveCorrectionRequestMutation,
  createCorrectionRequestMutation,
  rejectCorrectionRequestMutation,
} from '../services/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export function useCreateCorrectionRequest(): ApiMutation<typeof createCorrectionRequestMutation> {
  return useApiMutation(createCorrectionRequestMutation(), ['correction_request']);
}

export function useApproveCorrectionRequest(): ApiMutation<
  typeof approveCorrectionRequestMutation
> {
  return useApiMutation(approveCorrectionRequestMutation(), ['correction_request']);
}

export function useRejectCorrectionRequest(): ApiMutation<typeof rejectCorrectionRequestMutation> {
  return useApiMutation(rejectCorrectionRequestMutation(), ['correction_request']);
}
