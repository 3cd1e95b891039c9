import { screen } from '@testing-library/react-native';

import { ExportsScreen } from '../../../src/screens/exports/ExportsScreen';
import { DownloadError } from '../../../src/services/device/adapters';
import { buildMe, pressButton, renderScreen } from '../../support';

const range = { startDate: '2025-03-01', endDate: '2025-03-31' };

async function renderExports(role: 'owner' | 'employee' = 'owner') {
  const { adapters, api } = await renderScreen(ExportsScreen, {
    me: buildMe(role),
    params: { range },
  });
  return { api, download: jest.mocked(adapters.shareSheet.downloadAndShareFile) };
}

it('downloads the workbook for the period in the language of the app', async () => {
  const { download } = await renderExports();

  await pressButton(/Workbook/);

  expect(download.mock.lastCall?.[0]).toMatchObject({
    url: expect.stringMatching(
      /\/exports\/workbook\?start_date=2025-03-01&end_date=2025-03-31&language=en$/,
    ),
    fileName: 'Demo-Retail_2025-03-01_2025-03-31.xlsx',
  });
});

it('shows the progress of a download', async () => {
  const { download } = await renderExports();
  download.mockImplementation(({ onProgress }) => {
    onProgress?.({ receivedBytes: 120_000, totalBytes: 400_000 });
    return new Promise(() => {});
  });

  await pressButton(/Workbook/);

  expect(screen.getByText('Downloading… 120 kB')).toBeOnTheScreen();
});

it('aborts the download on Cancel', async () => {
  const { download } = await renderExports();
  download.mockReturnValue(new Promise(() => {}));

  await pressButton(/Workbook/);
  await pressButton(/Cancel/);

  expect(download.mock.lastCall?.[0].signal?.aborted).toBe(true);
});

it('offers a retry after a failed download', async () => {
  const { download } = await renderExports('employee');
  download.mockRejectedValueOnce(new DownloadError(null));

  await pressButton(/Timesheet/);
  await pressButton(/^Try again$/);

  expect(download).toHaveBeenCalledTimes(2);
});

it('sends no owner request for an employee', async () => {
  const { api } = await renderExports('employee');

  expect(screen.queryByText(/Workbook/)).toBeNull();
  expect(api.getRequests('getStaffReport')).toEqual([]);
});

it('refuses a period of more than two years', async () => {
  const params = { range: { startDate: '2023-01-01', endDate: '2025-01-01' } };
  await renderScreen(ExportsScreen, { me: buildMe('owner'), params });

  expect(screen.getByText(/two years/)).toBeOnTheScreen();
});

it('checks the session after a download is refused with 401', async () => {
  const { api, download } = await renderExports();
  download.mockRejectedValue(new DownloadError(401));
  const earlierCount = api.getRequests('getMe').length;

  await pressButton(/Workbook/);

  expect(api.getRequests('getMe')).toHaveLength(earlierCount + 1);
});
