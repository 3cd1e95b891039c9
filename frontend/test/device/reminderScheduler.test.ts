import * as Notifications from 'expo-notifications';

import { reminderScheduler } from '../../src/services/device/reminderScheduler';

// The real module is loaded as in Expo Go, where its push token code must not throw on Android.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => true }));
jest.mock('expo-notifications', () => {
  // jest-expo has no mock for the Android-only channel modules.
  const modulesCore = jest.requireMock('expo-modules-core');
  modulesCore.requireNativeModule = (name: string) =>
    modulesCore.requireOptionalNativeModule(name) ?? {};
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const notifications = jest.requireActual('expo-notifications');
  warn.mockRestore();
  return {
    ...notifications,
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
  };
});

const notifications = jest.mocked(Notifications);
const REMINDER = { date: new Date(2e12), title: 'Title', body: 'Body', channelName: 'Reminders' };

function setPermission(granted: boolean, canAskAgain: boolean): void {
  notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain } as never);
}

async function scheduleAndGetRequest() {
  setPermission(true, true);
  await reminderScheduler.scheduleReminder(REMINDER);
  return notifications.scheduleNotificationAsync.mock.calls[0][0];
}

beforeEach(() => jest.clearAllMocks());

it('schedules a date trigger on the channel that it created', async () => {
  const { trigger } = await scheduleAndGetRequest();
  const [channelId] = notifications.setNotificationChannelAsync.mock.calls[0];
  expect(trigger).toEqual({ type: 'date', date: REMINDER.date, channelId });
});

it('schedules nothing when the user refuses the prompt', async () => {
  setPermission(false, true);
  notifications.requestPermissionsAsync.mockResolvedValue({ granted: false } as never);
  await reminderScheduler.scheduleReminder(REMINDER);
  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('does not prompt after a permanent refusal', async () => {
  setPermission(false, false);
  await reminderScheduler.scheduleReminder(REMINDER);
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('cancels the notification that it scheduled', async () => {
  const { identifier } = await scheduleAndGetRequest();
  await reminderScheduler.cancelReminder();
  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
});

it('reports and clears the tap that launched the app', async () => {
  const request = await scheduleAndGetRequest();
  notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } } as never);
  const listener = jest.fn();
  reminderScheduler.addTapListener(listener)();
  expect(listener).toHaveBeenCalledTimes(1);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
