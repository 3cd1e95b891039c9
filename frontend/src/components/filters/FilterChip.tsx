import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../forms/Chip';
import type { Option } from '../forms/OptionList';
import { OptionSheet } from '../modals/OptionSheet';

interface FilterChipProps<TValue> {
  label: string;
  /** The first option, which clears the filter. */
  allLabel: string;
  /** The chip's text while no option is picked. Defaults to `label`. */
  placeholder?: string;
  options: readonly Option<TValue>[];
  value: TValue | null;
  onChange(value: TValue | null): void;
}

export function FilterChip<TValue extends string>({
  label,
  allLabel,
  placeholder = label,
  options,
  value,
  onChange,
}: FilterChipProps<TValue>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isActive = value !== null;
  const selectedLabel = options.find((option) => option.value === value)?.label ?? label;
  const removeAction = { label: t('common.clearFilter', { label }), onPress: () => onChange(null) };
  return (
    <>
      <Chip
        label={isActive ? selectedLabel : placeholder}
        accessibilityLabel={`${label}: ${isActive ? selectedLabel : allLabel}`}
        selected={isActive}
        trailingIcon={isActive ? undefined : 'menu-down'}
        removeAction={isActive ? removeAction : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<TValue | null>
          title={label}
          options={[{ value: null, label: allLabel }, ...options]}
          value={value}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
