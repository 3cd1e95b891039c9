import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { OptionSheet } from '../modals/OptionSheet';
import type { FieldProps } from './FieldFrame';
import type { Option } from './OptionList';
import { PickerBox } from './PickerBox';

interface SelectFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  TOutput
> {
  options: readonly Option[];
}

export function SelectField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  helperText,
  options,
}: SelectFieldProps<TValues, TOutput>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerBox
        label={label}
        text={options.find((option) => option.value === field.value)?.label ?? ''}
        helperText={helperText}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<string>
          title={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
