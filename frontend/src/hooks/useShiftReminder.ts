import { addHours } from 'date-fns/addHours';
import { isFuture } from 'date-fns/isFuture';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../contexts/AdaptersContext';
import { convertToDeviceTime } from '../domain/serverClock';
import { createSerialExecutor } from '../services/serialExecutor';
import { useMe } from './useMe';
import { useOpenShift } from './useOpenShift';

const REMINDER_AFTER_HOURS = 12;

/** Synchronizes the local notification with the open shift, however it was opened or closed. */
export function useShiftReminder(): void {
  const { t } = useTranslation();
  const { reminderScheduler } = useAdapters();
  const isShiftStateKnown = useMe().data !== undefined;
  const { clockInAt, shopName } = useOpenShift() ?? {};
  // Scheduling can wait on the permission prompt, and must not finish after a later cancel.
  const [runSerially] = useState(createSerialExecutor);

  useEffect(() => {
    if (!isShiftStateKnown) return;
    async function updateReminder(): Promise<void> {
      if (!clockInAt) return reminderScheduler.cancelReminder();
      const date = convertToDeviceTime(addHours(clockInAt, REMINDER_AFTER_HOURS));
      if (!isFuture(date)) return;
      await reminderScheduler.scheduleReminder({
        date,
        title: t('sync.reminder.title'),
        body: t('sync.reminder.body', { shopName }),
        channelName: t('sync.reminder.channelName'),
      });
    }
    // The reminder is optional, so its failure must not disturb a clock-in or a close.
    runSerially(updateReminder).catch(() => undefined);
  }, [clockInAt, isShiftStateKnown, reminderScheduler, runSerially, shopName, t]);
}

/** Calls `onTap` when the user taps the reminder, also when that tap launched the app. */
export function useReminderTap(onTap: () => void): void {
  const { reminderScheduler } = useAdapters();
  const handleTap = useEffectEvent(onTap);
  useEffect(() => reminderScheduler.addTapListener(() => handleTap()), [reminderScheduler]);
}
