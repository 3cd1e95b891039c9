import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DATE_RANGE_PRESETS, getPresetRange, isSameRange } from '../../domain/periods';
import type { DateRange, DateRangePreset } from '../../domain/periods';
import { useFormat } from '../../hooks/useFormat';
import { Chip } from '../forms/Chip';
import { OptionSheet } from '../modals/OptionSheet';
import { CustomRangeSheet } from './CustomRangeSheet';

type RangeChoice = DateRangePreset | 'custom' | 'all';

interface DateRangeFilterProps {
  /** Null means all dates. */
  value: DateRange | null;
  onChange(range: DateRange): void;
  /** Adds the option "All dates". */
  onClear?(): void;
}

export function DateRangeFilter({ value, onChange, onClear }: DateRangeFilterProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const [openSheet, setOpenSheet] = useState<'choices' | 'custom' | null>(null);

  const choices: RangeChoice[] = [
    ...DATE_RANGE_PRESETS,
    ...(onClear ? ['all' as const] : []),
    'custom',
  ];
  const selectedChoice = value
    ? (DATE_RANGE_PRESETS.find((preset) => isSameRange(getPresetRange(preset), value)) ?? 'custom')
    : 'all';
  const chipLabel =
    value && selectedChoice === 'custom'
      ? formatDateRange(value)
      : t(`common.dates.${selectedChoice}`);

  function handleChoice(choice: RangeChoice): void {
    if (choice === 'custom') setOpenSheet('custom');
    else if (choice === 'all') onClear?.();
    else onChange(getPresetRange(choice));
  }

  return (
    <>
      <Chip
        label={chipLabel}
        accessibilityLabel={`${t('common.dates.period')}: ${chipLabel}`}
        selected={value !== null}
        trailingIcon="menu-down"
        onPress={() => setOpenSheet('choices')}
      />
      {openSheet === 'choices' && (
        <OptionSheet
          title={t('common.dates.period')}
          options={choices.map((choice) => ({ value: choice, label: t(`common.dates.${choice}`) }))}
          value={selectedChoice}
          onChange={handleChoice}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'custom' && (
        <CustomRangeSheet
          initialRange={value ?? getPresetRange('thisMonth')}
          onChange={onChange}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
