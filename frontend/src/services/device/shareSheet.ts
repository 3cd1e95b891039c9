import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import { DownloadError, type FileDownload, type ShareSheet } from './adapters';

/** expo-file-system reports a non-2xx status only in the error message, as "HTTP 404". */
function parseHttpStatus(error: unknown): number | null {
  const match = error instanceof Error ? /HTTP (\d{3})/.exec(error.message) : null;
  return match ? Number(match[1]) : null;
}

/** Keeps one export at a time: the receiving app may still read it after the sheet closes. */
function createEmptyExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

async function downloadFile(download: FileDownload): Promise<File> {
  const file = new File(createEmptyExportDirectory(), download.fileName);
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
    return file;
  } catch (error) {
    throw new DownloadError(parseHttpStatus(error), { cause: error });
  }
}

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async downloadAndShareFile(download) {
    const file = await downloadFile(download);
    await Sharing.shareAsync(file.uri, {
      mimeType: download.mimeType,
      dialogTitle: download.fileName,
    });
  },
};
