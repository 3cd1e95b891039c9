import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useFormat } from '../../hooks/useFormat';
import { DatePicker, TimePicker, type DateLimits } from '../modals/DatePicker';
import type { FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';

/** The field's value is an `IsoDate`. */
export function DateField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  helperText,
  ...limits
}: FieldProps<TValues, TOutput> & DateLimits): ReactNode {
  const { formatRelativeDate } = useFormat();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerBox
        label={label}
        icon="calendar"
        text={formatRelativeDate(field.value, 'short')}
        helperText={helperText}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          {...limits}
          title={label}
          value={field.value}
          onChange={field.onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The field's value is a `TimeOfDay`. */
export function TimeField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  helperText,
}: FieldProps<TValues, TOutput>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerBox
        label={label}
        icon="clock-outline"
        text={field.value}
        helperText={helperText}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePicker
          title={label}
          value={field.value}
          onChange={field.onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
