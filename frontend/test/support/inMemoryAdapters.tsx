import { randomUUID } from 'node:crypto';
import { View } from 'react-native';

import type { Adapters, PhotoStore, Reminder } from '../../src/services/device/adapters';

export class InMemoryPhotoStore implements PhotoStore {
  readonly fileNames = new Set<string>();

  async savePhoto(): Promise<string> {
    const fileName = `${randomUUID()}.jpg`;
    this.fileNames.add(fileName);
    return fileName;
  }

  async getPhotoUri(fileName: string): Promise<string | null> {
    return this.fileNames.has(fileName) ? `file:///photos/${fileName}` : null;
  }

  async appendPhotoPart(formData: FormData, fieldName: string, fileName: string): Promise<void> {
    formData.append(fieldName, fileName);
  }

  async deletePhoto(fileName: string): Promise<void> {
    this.fileNames.delete(fileName);
  }
}

export type InMemoryAdapters = ReturnType<typeof createInMemoryAdapters>;

export function createInMemoryAdapters() {
  let token: string | null = null;
  const tapListeners = new Set<() => void>();
  const reminderScheduler = {
    reminder: null as Reminder | null,
    tapReminder: () => tapListeners.forEach((listener) => listener()),
    async scheduleReminder(reminder: Reminder) {
      reminderScheduler.reminder = reminder;
    },
    async cancelReminder() {
      reminderScheduler.reminder = null;
    },
    addTapListener(listener: () => void) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };

  const adapters = {
    tokenStore: {
      getToken: async () => token,
      setToken: async (value: string) => void (token = value),
      deleteToken: async () => void (token = null),
    },
    photoStore: new InMemoryPhotoStore(),
    reminderScheduler,
    shareSheet: {
      shareText: jest.fn().mockResolvedValue(undefined),
      downloadAndShareFile: jest.fn().mockResolvedValue(undefined),
    },
    haptics: { playSuccess: jest.fn(), playSelection: jest.fn() },
    // Drive it with fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date).
    DateTimePicker: (props: object) => <View testID="date-time-picker" {...props} />,
    setNativeAppearance: jest.fn(),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
  };
  return adapters satisfies Adapters;
}
