import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../contexts/AdaptersContext';
import { combineDateAndTime, getIsoDate, getTimeOfDay, getToday } from '../../domain/periods';
import type { IsoDate, TimeOfDay } from '../../domain/periods';
import { useFormat } from '../../hooks/useFormat';
import type { DateTimePickerProps } from '../../services/device/adapters';

const PICKER_LOCALES = { nl: 'nl-NL', en: 'en-GB' };

function LocalizedPicker({
  onConfirm,
  ...pickerProps
}: Omit<DateTimePickerProps, 'confirmLabel' | 'cancelLabel' | 'locale'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { DateTimePicker } = useAdapters();
  return (
    <DateTimePicker
      {...pickerProps}
      locale={PICKER_LOCALES[language]}
      confirmLabel={t('common.actions.ok')}
      cancelLabel={t('common.actions.cancel')}
      onConfirm={(value) => {
        pickerProps.onDismiss();
        onConfirm(value);
      }}
    />
  );
}

interface PickerProps<TValue> {
  title: string;
  value: TValue;
  onChange(value: TValue): void;
  onDismiss(): void;
}

export interface DateLimits {
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
}

/** The platform's date picker. Open while mounted; it dismisses itself after a pick. */
export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...pickerProps
}: PickerProps<IsoDate> & DateLimits): ReactNode {
  return (
    <LocalizedPicker
      {...pickerProps}
      mode="date"
      value={combineDateAndTime(value, '12:00')}
      minimumDate={minimumDate ? combineDateAndTime(minimumDate, '00:00') : undefined}
      maximumDate={maximumDate ? combineDateAndTime(maximumDate, '23:59') : undefined}
      onConfirm={(date) => onChange(getIsoDate(date))}
    />
  );
}

/** The platform's time picker. Open while mounted; it dismisses itself after a pick. */
export function TimePicker({ value, onChange, ...pickerProps }: PickerProps<TimeOfDay>): ReactNode {
  return (
    <LocalizedPicker
      {...pickerProps}
      mode="time"
      value={combineDateAndTime(getToday(), value)}
      onConfirm={(date) => onChange(getTimeOfDay(date))}
    />
  );
}
