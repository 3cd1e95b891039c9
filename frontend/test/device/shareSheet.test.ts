import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareSheet } from '../../src/services/device/shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOWNLOAD = {
  url: 'https://api.example.com/exports/timesheet',
  token: 't1',
  fileName: 'timesheet.pdf',
  mimeType: 'application/pdf',
};

const downloadAsync = jest.fn();
const createDownloadTask = jest.spyOn(File, 'createDownloadTask');

beforeEach(() => {
  jest.clearAllMocks();
  createDownloadTask.mockReturnValue({ downloadAsync } as never);
});

it('downloads with the bearer token and shares the local file', async () => {
  await shareSheet.downloadAndShareFile(DOWNLOAD);
  expect(createDownloadTask.mock.calls[0][2]?.headers).toEqual({ Authorization: 'Bearer t1' });
  expect(shareAsync).toHaveBeenCalledWith(
    new File(Paths.cache, 'exports', 'timesheet.pdf').uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

it('reports an unknown total for a response without Content-Length', async () => {
  const onProgress = jest.fn();
  await shareSheet.downloadAndShareFile({ ...DOWNLOAD, onProgress });
  createDownloadTask.mock.calls[0][2]?.onProgress?.({ bytesWritten: 10, totalBytes: -1 });
  expect(onProgress).toHaveBeenCalledWith({ receivedBytes: 10, totalBytes: null });
});

it.each([
  ['Unable to download a file: HTTP 422', 422],
  ['Unable to download a file: server returned HTTP 404', 404],
  ['Unable to download a file: failed to connect to port 443', null],
])('reads the status from "%s" and shares nothing', async (message, status) => {
  downloadAsync.mockRejectedValueOnce(new Error(message));
  await expect(shareSheet.downloadAndShareFile(DOWNLOAD)).rejects.toMatchObject({ status });
  expect(shareAsync).not.toHaveBeenCalled();
});

it('keeps the file of an export that is still running when another starts', async () => {
  const firstFile = new File(Paths.cache, 'exports', DOWNLOAD.fileName);
  downloadAsync.mockImplementationOnce(async () => firstFile.create());
  await Promise.all([
    shareSheet.downloadAndShareFile(DOWNLOAD),
    shareSheet.downloadAndShareFile({ ...DOWNLOAD, fileName: 'other.pdf' }),
  ]);
  expect(firstFile.exists).toBe(true);
});

it('deletes the file of a finished export when the next starts', async () => {
  const firstFile = new File(Paths.cache, 'exports', DOWNLOAD.fileName);
  downloadAsync.mockImplementationOnce(async () => firstFile.create());
  await shareSheet.downloadAndShareFile(DOWNLOAD);
  await shareSheet.downloadAndShareFile({ ...DOWNLOAD, fileName: 'other.pdf' });
  expect(firstFile.exists).toBe(false);
});
