import { screen } from '@testing-library/react-native';

import { StaffReportScreen } from '../../../src/screens/admin/staffReport/StaffReportScreen';
import type { MemberTotals } from '../../../src/services/api';
import { buildMe, buildTotals, FakeApiServer, renderScreen } from '../../support';

const member: MemberTotals = {
  member_id: 'm1',
  member_name: 'Ravi Kalloe',
  totals: buildTotals({ shift_count: 5, hours: '41.00', shortage_srd: '-120.00' }),
  sunday_hours: '8.00',
  overtime_hours: '0.50',
  daily_differences: [1, 2, 3, 4, 5].map((day) => ({
    date: `2025-03-0${day}`,
    adjusted_difference_srd: '-24.00',
  })),
};

async function renderStaffReport(members: MemberTotals[]) {
  const api = new FakeApiServer();
  const range = { start_date: '2025-03-01', end_date: '2025-03-31' };
  api.respond('getStaffReport', { ...range, totals: buildTotals(), members });
  await renderScreen(StaffReportScreen, { api, me: buildMe('owner') });
}

it('points out a steady shortage that stays within tolerance', async () => {
  await renderStaffReport([member]);

  expect(await screen.findByText('Short on 5 of 5 days')).toBeOnTheScreen();
});

it('shows Sunday hours', async () => {
  await renderStaffReport([member]);

  expect(await screen.findByLabelText('On Sundays 8.00')).toBeOnTheScreen();
});

it('explains a period without shifts', async () => {
  await renderStaffReport([]);

  expect(await screen.findByText('No hours yet')).toBeOnTheScreen();
});
