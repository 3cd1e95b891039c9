import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { addPeriods, getPeriodRange, getToday } from '../../../src/domain/periods';
import { ReportsScreen } from '../../../src/screens/admin/reports/ReportsScreen';
import type { ReportResponse } from '../../../src/services/api';
import { lightColors } from '../../../src/theme/colors';
import {
  buildMe,
  buildTotals,
  FakeApiServer,
  pressButton,
  renderScreen,
  selectOption,
  SHOP_ID,
} from '../../support';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const totals = buildTotals({
  shift_count: 2,
  commission_srd: '2500.00',
  hours: '16.00',
  labor_cost_srd: '800.00',
  expenses_srd: '300.00',
  net_result_srd: '1400.00',
  shortage_srd: '-100.00',
  overage_srd: '10.00',
  difference_srd: '-90.00',
  adjusted_difference_srd: '-90.00',
});

const report: ReportResponse = {
  start_date: '2025-03-01',
  end_date: '2025-03-31',
  totals,
  short_shift_count: 1,
  daily_totals: [
    { date: '2025-03-01', totals: buildTotals({ commission_srd: '500.00' }) },
    { date: '2025-03-02', totals: buildTotals({ commission_srd: '2000.00', hours: '9.50' }) },
  ],
  shop_totals: [{ shop_id: SHOP_ID, shop_name: 'Centrum', totals }],
  category_totals: [{ category: 'supplies', expenses_srd: '300.00' }],
  previous_net_result_srd: '1000.00',
};

async function renderReports(response = report, language: 'en' | 'nl' = 'en') {
  const api = new FakeApiServer();
  api.respond('getReport', response);
  const phone = await renderScreen(ReportsScreen, { api, me: buildMe('owner'), language });
  await screen.findByTestId('net-result');
  return phone;
}

it('compares a finished period with the one before', async () => {
  await renderReports();

  expect(screen.getByText('Change +400.00')).toBeOnTheScreen();
});

it('shows the shortage in red when a shift exceeded its tolerance', async () => {
  await renderReports();

  expect(screen.getByText('−100.00')).toHaveStyle({ color: lightColors.error });
});

it('does not show a sum of tolerated shortages in red', async () => {
  await renderReports({ ...report, short_shift_count: 0 });

  expect(screen.getByText('−100.00')).toHaveStyle({ color: lightColors.onSurface });
});

it('shows no change while the period is running', async () => {
  await renderReports({ ...report, end_date: getToday() });

  expect(screen.queryByText(/^Change/)).toBeNull();
});

it('requests the previous month on Previous', async () => {
  const { api } = await renderReports();
  const { startDate } = getPeriodRange('month', addPeriods('month', getToday(), -1));

  await pressButton('Previous month');

  await waitFor(() =>
    expect(api.getRequests('getReport').at(-1)?.query).toEqual({
      period: 'month',
      date: startDate,
    }),
  );
});

it('does not step past the current period', async () => {
  await renderReports();

  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

it('shows the value of a tapped bar', async () => {
  await renderReports();

  await pressButton('Sat 1 Mar: SRD 500.00');

  expect(screen.getByText('SRD 500.00')).toBeOnTheScreen();
});

it('steps from the largest bar to the previous one', async () => {
  await renderReports();

  await pressButton('Previous bar');

  expect(screen.getByTestId('selected-bar')).toHaveTextContent('Sat 1 MarSRD 500.00');
});

it('does not step past the last bar', async () => {
  await renderReports();

  expect(screen.getByRole('button', { name: 'Next bar' })).toBeDisabled();
});

it('draws no chart for a period without shifts or values', async () => {
  const emptyTotals = buildTotals({ shift_count: 0 });
  const daily_totals = report.daily_totals.map(({ date }) => ({ date, totals: emptyTotals }));
  await renderReports({ ...report, totals: emptyTotals, daily_totals });

  expect(screen.queryByTestId('chart-column')).toBeNull();
});

it('draws the chosen measure', async () => {
  await renderReports();

  await pressButton('Show in the chart: Commission');
  await selectOption('Hours');

  expect(await screen.findByRole('button', { name: 'Sun 2 Mar: 9.50 h' })).toBeOnTheScreen();
});

it('replaces loaded figures with the offline message when the connection drops', async () => {
  const phone = await renderReports();

  await phone.setOnline(false);

  expect(await screen.findByText('Connect to load reports')).toBeOnTheScreen();
  expect(screen.queryByTestId('net-result')).toBeNull();
});

it('shares the report as text in Dutch', async () => {
  const { adapters } = await renderReports(report, 'nl');

  await pressButton('Rapport delen');
  await pressButton('Delen');

  await waitFor(() =>
    expect(adapters.shareSheet.shareText).toHaveBeenCalledWith(`*Demo Retail*
maart 2025 · Alle winkels

Commissie: SRD 2.500,00
Loonkosten: SRD 800,00 (16,00 uur)
Uitgaven: SRD 300,00
- Winkelbenodigdheden: SRD 300,00
*Nettoresultaat: SRD 1.400,00*

Tekort: SRD −100,00
Over: SRD +10,00
Kasverschil: SRD −90,00`),
  );
});

it('copies the report text', async () => {
  await renderReports();

  await pressButton('Share report');
  await pressButton('Copy');

  await screen.findByText('Report copied');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(
    expect.stringContaining('*Net result: SRD 1,400.00*'),
  );
});

it('moves on to the new day at midnight', async () => {
  const { api } = await renderReports();
  await selectOption('Day');
  const tomorrow = addPeriods('day', getToday(), 1);

  jest.setSystemTime(Date.parse(`${tomorrow}T03:00:00Z`));
  await waitFor(() => expect(api.getRequests('getReport').at(-1)?.query.date).toBe(tomorrow));
});
