import {
  approveCorrectionRequestMutation,
  createCorrectionRequestMutation,
  rejectCorrectionRequestMutation,
} from '../services/api';
import { useApiMutation } from './useApiMutation';

export const useCreateCorrectionRequest = () =>
  useApiMutation(createCorrectionRequestMutation(), ['correction_request']);

export const useApproveCorrectionRequest = () =>
  useApiMutation(approveCorrectionRequestMutation(), ['correction_request']);

export const useRejectCorrectionRequest = () =>
  useApiMutation(rejectCorrectionRequestMutation(), ['correction_request']);
