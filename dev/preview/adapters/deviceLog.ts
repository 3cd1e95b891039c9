import type { Reminder } from '../../../frontend/src/services/device/adapters';

/** What a phone would have shown outside the app. Playwright reads it from `window.deviceLog`. */
export type DeviceLog = {
  sharedTexts: string[];
  reminder: Reminder | null;
  systemSettingsOpenCount: number;
};

declare global {
  interface Window {
    deviceLog: DeviceLog;
  }
}

export const deviceLog: DeviceLog = { sharedTexts: [], reminder: null, systemSettingsOpenCount: 0 };

window.deviceLog = deviceLog;
