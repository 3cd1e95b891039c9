import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../display/Text';
import { Column } from '../layouts/Row';
import { Chip, CHIP_TOUCH_MARGIN } from './Chip';
import { FieldMessage, type FieldProps } from './FieldFrame';
import type { Option, SingleChoiceProps } from './OptionList';

export function ChoiceChips<TValue extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<TValue>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface ChipsFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  TOutput
> {
  options: readonly Option[];
  /** The field's value is an array of option values. */
  multiple?: boolean;
}

export function ChipsField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  helperText,
  options,
  multiple,
}: ChipsFieldProps<TValues, TOutput>): ReactNode {
  const { field, fieldState } = useController({ control, name });

  function renderCheckbox({ value, label: optionLabel }: Option): ReactNode {
    const values: string[] = field.value;
    const isSelected = values.includes(value);
    return (
      <Chip
        key={value}
        role="checkbox"
        label={optionLabel}
        selected={isSelected}
        trailingIcon={isSelected ? 'check' : undefined}
        onPress={() =>
          field.onChange(isSelected ? values.filter((item) => item !== value) : [...values, value])
        }
      />
    );
  }

  return (
    <Column gap={spacing.sm}>
      <Text variant="overline">{label}</Text>
      {multiple ? (
        <View role="group" aria-label={label} style={styles.chips}>
          {options.map(renderCheckbox)}
        </View>
      ) : (
        <ChoiceChips<string>
          label={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
      )}
      <FieldMessage errorMessage={fieldState.error?.message} helperText={helperText} />
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: spacing.sm,
    marginVertical: -CHIP_TOUCH_MARGIN,
  },
});
