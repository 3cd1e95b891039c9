import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Icon, type IconName } from '../display/Icon';
import type { FieldProps } from './FieldFrame';
import { TextInputBox, type TextInputBoxProps } from './TextInputBox';

interface TextFieldProps<TValues extends FieldValues, TOutput>
  extends FieldProps<TValues, TOutput>, TextInputBoxProps {
  icon?: IconName;
}

export function TextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  icon,
  ...inputProps
}: TextFieldProps<TValues, TOutput>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextInputBox
      prefix={icon && <Icon name={icon} color="primary" />}
      {...inputProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}

export function EmailField<TValues extends FieldValues, TOutput>(
  props: TextFieldProps<TValues, TOutput>,
): ReactNode {
  return (
    <TextField
      icon="email-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
