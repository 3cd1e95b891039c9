import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeferredItems } from '../../hooks/useDeferredItems';
import { radii, spacing, useAppTheme, useIsLargeFont } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Column } from '../layouts/Row';

export interface Option<TValue = string> {
  value: TValue;
  label: string;
  description?: string;
  icon?: IconName;
}

export interface SingleChoiceProps<TValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<TValue>[];
  value: TValue | undefined;
  onChange(value: TValue): void;
}

/** Fills a sheet on a tall phone. */
const INITIAL_OPTION_COUNT = 15;

/** Radio buttons as full-width cards. */
export function OptionList<TValue extends string | null>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<TValue>): ReactNode {
  const { colors } = useAppTheme();
  const isLargeFont = useIsLargeFont();
  const mountedOptions = useDeferredItems(options, INITIAL_OPTION_COUNT);
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {mountedOptions.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimaryContainer' : 'onSurface';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              isSelected
                ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
                : { borderColor: colors.outlineVariant },
            ]}
          >
            {option.icon && !isLargeFont && <Icon name={option.icon} color={color} />}
            <Column fill>
              <Text variant="title" color={color}>
                {option.label}
              </Text>
              {option.description ? <Text variant="caption">{option.description}</Text> : null}
            </Column>
            <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={color} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
