import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DateField,
  FormSheet,
  Notice,
  showToast,
  Text,
  TimeField,
  useSubmit,
} from '../../components';
import { getSuggestedClockOut, resolveClockOut } from '../../domain/forceClose';
import { getIsoDate, getTimeOfDay, getToday } from '../../domain/periods';
import { calculateHours } from '../../domain/shiftTotals';
import { useFormat } from '../../hooks/useFormat';
import { useForceCloseShift } from '../../hooks/useShifts';
import type { ShiftDetailResponse } from '../../services/api';

interface ForceCloseSheetProps {
  shift: ShiftDetailResponse;
  onDismiss(): void;
}

export function ForceCloseSheet({ shift, onDismiss }: ForceCloseSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatHours } = useFormat();
  const forceCloseShift = useForceCloseShift();
  const suggestedClockOut = getSuggestedClockOut(shift.clock_in_at);
  const form = useForm({
    defaultValues: { date: getIsoDate(suggestedClockOut), time: getTimeOfDay(suggestedClockOut) },
  });
  const { control } = form;
  const [date, time] = useWatch({ control, name: ['date', 'time'] });
  const preview = resolveClockOut(shift.clock_in_at, date, time);

  const submission = useSubmit(form, async (values) => {
    const result = resolveClockOut(shift.clock_in_at, values.date, values.time);
    if (!result.ok) return;
    await forceCloseShift.mutateAsync({
      path: { shift_id: shift.id },
      body: { clock_out_at: result.clockOutAt },
    });
    showToast(t('shifts.forceClose.saved'));
    onDismiss();
  });

  return (
    <FormSheet
      title={t('shifts.forceClose.title')}
      submitLabel={t('shifts.forceClose.submit')}
      {...submission}
      onDismiss={onDismiss}
    >
      <Text color="onSurfaceVariant">
        {t('shifts.forceClose.message', {
          name: shift.member_name,
          time: formatDateTime(shift.clock_in_at),
        })}
      </Text>
      <DateField
        control={control}
        name="date"
        label={t('common.fields.date')}
        minimumDate={shift.work_date}
        maximumDate={getToday()}
      />
      <TimeField control={control} name="time" label={t('common.fields.time')} />
      {preview.ok ? (
        <Notice
          tone="info"
          icon="clock-outline"
          message={t('common.figures.hours')}
          value={formatHours(calculateHours(preview.durationMs))}
        />
      ) : (
        <Notice tone="error" message={t(`shifts.forceClose.${preview.error}`)} />
      )}
    </FormSheet>
  );
}
