import { screen } from '@testing-library/react-native';

import type { Language } from '../../../src/domain/language';
import type { ShiftDetailResponse } from '../../../src/services/api';
import { buildFlaggedShift, buildUncountedShift, pressButton } from '../../support';
import { renderShiftDetail } from './renderShiftDetail';

async function shareSlip(overrides: Partial<ShiftDetailResponse>, language: Language) {
  const clock_in_at = '2024-03-04T06:00:00-03:00';
  const shift = buildFlaggedShift({ slip_number: 412, clock_in_at, ...overrides });
  const { adapters } = await renderShiftDetail(shift, 'employee', language);
  await pressButton(/Share closing slip|Afsluitbon delen/);
  const [text = ''] = jest.mocked(adapters.shareSheet.shareText).mock.lastCall ?? [];
  return text.replaceAll('\u00a0', ' ');
}

it('shares the slip in English', async () => {
  expect(await shareSlip({}, 'en')).toBe(`*Closing slip 0412*
Demo Retail · Centrum
Test Member
4 Mar 2024, 06:00–14:00

Opening float: SRD 500.00
System balance: SRD 2,000.00
Expected cash: SRD 2,500.00
Counted cash: SRD 2,400.00
(12 × 200)

*Difference: SRD −100.00*
Short

Commission: SRD 150.00
Hours: 8.00`);
});

it('shares an adjusted slip with its originals and note in Dutch', async () => {
  const overrides = { adjusted_difference_srd: '0.00', adjusted_hours: '7.50', note: 'Druk' };
  expect(await shareSlip(overrides, 'nl')).toContain(`*Kasverschil: SRD 0,00*
(Oorspronkelijk SRD −100,00)
Kas klopt

Commissie: SRD 150,00
Uren: 7,50
(Oorspronkelijk 8,00)

Notitie: Druk`);
});

it('has no slip for a shift without a count', async () => {
  await renderShiftDetail(buildUncountedShift());
  expect(screen.queryByRole('button', { name: 'Share closing slip' })).toBeNull();
});
