import type { ComponentType } from 'react';

import type { Appearance } from '../preferences';

export type TokenStore = {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
};

/** Photos are addressed by file name, because the iOS container path changes between installs. */
export type PhotoStore = {
  /**
   * Replaces the camera capture with an upright, reduced JPEG, and returns its file name. Rejects
   * with `StorageError`.
   */
  savePhoto(captureUri: string): Promise<string>;
  /** Returns a URI that an image component can display, or null when the file does not exist. */
  getPhotoUri(fileName: string): Promise<string | null>;
  /** Appends the file to `formData` as a multipart file part. */
  appendPhotoPart(formData: FormData, fieldName: string, fileName: string): Promise<void>;
  /** Resolves also when the file does not exist. */
  deletePhoto(fileName: string): Promise<void>;
};

export type Reminder = { date: Date; title: string; body: string; channelName: string };

/** Manages the single local notification for a shift that stays open too long. */
export type ReminderScheduler = {
  /** Replaces the scheduled reminder. Does nothing when notification permission is denied. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(): Promise<void>;
  /** Also reports a tap that launched the app. Returns the unsubscribe function. */
  addTapListener(listener: () => void): () => void;
};

/** The picker is open while it is mounted, and shows `value` in Suriname time. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  /** BCP 47 language tag for month and weekday names. */
  locale: string;
  /** Receives `value` with the picked date or time of day; the other part is unchanged. */
  onConfirm(value: Date): void;
  onDismiss(): void;
};

export type FileDownload = {
  url: string;
  token: string;
  fileName: string;
  mimeType: string;
  /** `totalBytes` is null when the response has no Content-Length. */
  onProgress?(progress: { receivedBytes: number; totalBytes: number | null }): void;
  signal?: AbortSignal;
};

export class DownloadError extends Error {
  /** `status` is the HTTP status, or null when no response arrived. */
  constructor(
    readonly status: number | null,
    options?: ErrorOptions,
  ) {
    super(`File download failed with status=${status}`, options);
  }
}

export type ShareSheet = {
  shareText(text: string): Promise<void>;
  /** Rejects with `DownloadError` when the download fails or is aborted. */
  downloadAndShareFile(download: FileDownload): Promise<void>;
};

export type Haptics = {
  playSuccess(): void;
  playSelection(): void;
};

/** The platform capabilities that an entry point injects into the app. */
export type Adapters = {
  tokenStore: TokenStore;
  photoStore: PhotoStore;
  reminderScheduler: ReminderScheduler;
  shareSheet: ShareSheet;
  haptics: Haptics;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  openSystemSettings(): Promise<void>;
  /** Applies the setting to native dialogs, the keyboard and Android's navigation bar. */
  setNativeAppearance(appearance: Appearance): void;
};
