import { screen } from '@testing-library/react-native';

import type { Language } from '../../../src/domain/language';
import { ShiftDetailScreen } from '../../../src/screens/shiftDetail/ShiftDetailScreen';
import type { Role, ShiftDetailResponse } from '../../../src/services/api';
import { buildCorrectionRequest, buildMe, FakeApiServer, renderScreen } from '../../support';

/** Resolves once `shift` is shown. Every write succeeds and changes nothing. */
export async function renderShiftDetail(
  shift: ShiftDetailResponse,
  role: Role = 'owner',
  language: Language = 'en',
) {
  const api = new FakeApiServer();
  api.shifts = [shift];
  api.respond('reviewShift', shift);
  api.respond('createAdjustment', shift);
  api.respond('forceCloseShift', shift);
  api.respond('createCorrectionRequest', buildCorrectionRequest());
  api.respond('approveCorrectionRequest', buildCorrectionRequest());
  api.respond('rejectCorrectionRequest', buildCorrectionRequest());
  const params = { shiftId: shift.id };
  const phone = await renderScreen(ShiftDetailScreen, { api, me: buildMe(role), params, language });
  await screen.findByText(shift.member_name);
  return phone;
}
