import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { useAuth } from '../contexts/AuthContext';
import { classifyError, invalidateEntities } from '../services/api';
import { describeExportFile, type ExportRequest } from '../services/api/exportFiles';
import type { FileDownload } from '../services/device/adapters';
import { useFormat } from './useFormat';

export type DownloadProgress = Parameters<NonNullable<FileDownload['onProgress']>>[0];

export type FileExportState =
  | { status: 'idle' }
  /** `progress` is null while the server is still making the file. */
  | { status: 'running'; progress: DownloadProgress | null }
  | { status: 'failed'; error: unknown };

export interface FileExport {
  state: FileExportState;
  startExport(): Promise<void>;
  cancelExport(): void;
}

/** Downloads a file and opens the share sheet. Unmounting cancels the download. */
export function useFileExport(request: ExportRequest): FileExport {
  const { shareSheet } = useAdapters();
  const { session } = useAuth();
  const queryClient = useQueryClient();
  const { language } = useFormat();
  const [state, setState] = useState<FileExportState>({ status: 'idle' });
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  async function startExport(): Promise<void> {
    if (!session) return;
    abortController.current?.abort();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const setStateUnlessAborted = (next: FileExportState) => !signal.aborted && setState(next);
    setState({ status: 'running', progress: null });
    try {
      await shareSheet.downloadAndShareFile({
        ...describeExportFile(request, language),
        token: session.token,
        signal,
        onProgress: (progress) => setStateUnlessAborted({ status: 'running', progress }),
      });
      setStateUnlessAborted({ status: 'idle' });
    } catch (error) {
      setStateUnlessAborted({ status: 'failed', error });
      // A download bypasses the HTTP client, so GET /me has to discover the lost access.
      const { status } = classifyError(error);
      if (status === 401 || status === 403) void invalidateEntities(queryClient, ['member']);
    }
  }

  function cancelExport(): void {
    abortController.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, startExport, cancelExport };
}
