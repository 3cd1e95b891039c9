import type { ReactNode } from 'react';

import { OptionList, type Option } from '../forms/OptionList';
import { BottomSheet } from './BottomSheet';

interface OptionSheetProps<TValue> {
  title: string;
  options: readonly Option<TValue>[];
  value: TValue | undefined;
  onChange(value: TValue): void;
  onDismiss(): void;
}

/** A single choice that dismisses itself after a pick. Open while mounted. */
export function OptionSheet<TValue extends string | null>({
  title,
  options,
  value,
  onChange,
  onDismiss,
}: OptionSheetProps<TValue>): ReactNode {
  function handleChange(nextValue: TValue): void {
    onDismiss();
    onChange(nextValue);
  }

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <OptionList label={title} options={options} value={value} onChange={handleChange} />
    </BottomSheet>
  );
}
