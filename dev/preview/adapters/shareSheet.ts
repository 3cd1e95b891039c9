import axios, { isAxiosError } from 'axios';

import {
  DownloadError,
  type FileDownload,
  type ShareSheet,
} from '../../../frontend/src/services/device/adapters';
import { deviceLog } from './deviceLog';

async function downloadBlob({ url, token, signal, onProgress }: FileDownload): Promise<Blob> {
  try {
    const response = await axios.get<Blob>(url, {
      headers: { Authorization: `Bearer ${token}` },
      responseType: 'blob',
      signal,
      onDownloadProgress: ({ loaded, total }) =>
        onProgress?.({ receivedBytes: loaded, totalBytes: total ?? null }),
    });
    return response.data;
  } catch (error) {
    const status = isAxiosError(error) ? error.response?.status : undefined;
    throw new DownloadError(status ?? null, { cause: error });
  }
}

function saveAsDownload(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Shared texts and files become browser downloads. */
export const shareSheet: ShareSheet = {
  async shareText(text) {
    deviceLog.sharedTexts.push(text);
    saveAsDownload(new Blob([text], { type: 'text/plain' }), 'shared-text.txt');
  },

  async downloadAndShareFile(download) {
    saveAsDownload(await downloadBlob(download), download.fileName);
  },
};
