import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import { createSerialExecutor } from '../serialExecutor';
import { DownloadError, type FileDownload, type ShareSheet } from './adapters';

/** expo-file-system reports a non-2xx status only in the error message, as "HTTP 404". */
function parseHttpStatus(error: unknown): number | null {
  const match = error instanceof Error ? /HTTP (\d{3})/.exec(error.message) : null;
  return match ? Number(match[1]) : null;
}

/** Android rejects a share while the sheet of another is open. */
const shareSerially = createSerialExecutor();

let activeExportCount = 0;

/** Earlier files are deleted only now, because a receiving app reads after the sheet has closed. */
function prepareExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists && activeExportCount === 0) directory.delete();
  directory.create({ idempotent: true });
  return directory;
}

async function downloadFile(download: FileDownload, file: File): Promise<void> {
  const task = File.createDownloadTask(download.url, file, {
    headers: { Authorization: `Bearer ${download.token}` },
    sessionType: 'foreground',
    signal: download.signal,
    onProgress: ({ bytesWritten, totalBytes }) =>
      download.onProgress?.({
        receivedBytes: bytesWritten,
        totalBytes: totalBytes > 0 ? totalBytes : null,
      }),
  });
  try {
    await task.downloadAsync();
  } catch (error) {
    throw new DownloadError(parseHttpStatus(error), { cause: error });
  }
}

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async downloadAndShareFile(download) {
    const { fileName, mimeType } = download;
    const file = new File(prepareExportDirectory(), fileName);
    activeExportCount += 1;
    try {
      await downloadFile(download, file);
      await shareSerially(() => Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName }));
    } finally {
      activeExportCount -= 1;
    }
  },
};
