import { Appearance, Linking } from 'react-native';

import type { Adapters } from './adapters';
import { DateTimePicker } from './DateTimePicker';
import { haptics } from './haptics';
import { photoStore } from './photoStore';
import { reminderScheduler } from './reminderScheduler';
import { shareSheet } from './shareSheet';
import { tokenStore } from './tokenStore';

export const deviceAdapters: Adapters = {
  tokenStore,
  photoStore,
  reminderScheduler,
  shareSheet,
  haptics,
  DateTimePicker,
  openSystemSettings: () => Linking.openSettings(),
  setNativeAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
