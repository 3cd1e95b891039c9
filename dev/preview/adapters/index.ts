import type { Adapters } from '../../../frontend/src/services/device/adapters';
import { DateTimePicker } from './DateTimePicker';
import { deviceLog } from './deviceLog';
import { photoStore } from './photoStore';
import { shareSheet } from './shareSheet';

const TOKEN_KEY = 'kasklaar-preview.token';

/** Dispatching this event on `window` simulates a tap on the reminder notification. */
const REMINDER_TAP_EVENT = 'remindertap';

export const browserAdapters: Adapters = {
  tokenStore: {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  photoStore,
  reminderScheduler: {
    async scheduleReminder(reminder) {
      deviceLog.reminder = reminder;
    },
    async cancelReminder() {
      deviceLog.reminder = null;
    },
    addTapListener(listener) {
      window.addEventListener(REMINDER_TAP_EVENT, listener);
      return () => window.removeEventListener(REMINDER_TAP_EVENT, listener);
    },
  },
  shareSheet,
  haptics: { playSuccess() {}, playSelection() {} },
  DateTimePicker,
  setNativeAppearance() {},
  async openSystemSettings() {
    deviceLog.systemSettingsOpenCount += 1;
  },
};
