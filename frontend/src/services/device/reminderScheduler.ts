import * as Notifications from 'expo-notifications';

import type { ReminderScheduler } from './adapters';

const NOTIFICATION_ID = 'open-shift-reminder';
const CHANNEL_ID = 'shift-reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function ensurePermission(): Promise<boolean> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

export const reminderScheduler: ReminderScheduler = {
  async scheduleReminder({ date, title, body, channelName }) {
    // Android 13 shows the permission prompt only once a channel exists. iOS ignores this call.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    if (!(await ensurePermission())) return;
    await Notifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  },

  async cancelReminder() {
    await Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID);
    await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
  },

  addTapListener(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (response?.notification.request.identifier !== NOTIFICATION_ID) return;
      Notifications.clearLastNotificationResponse();
      listener();
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
