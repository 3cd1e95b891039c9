import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import type { IconName } from '../display/Icon';
import { IconCircle } from '../display/IconCircle';
import { ListRow } from '../lists/ListRow';
import type { FieldProps } from './FieldFrame';

/** A boolean field as a list row. The whole row is the switch's touch target. */
export function SwitchRow<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  helperText,
  icon,
}: FieldProps<TValues, TOutput> & { icon?: IconName }): ReactNode {
  const { field } = useController({ control, name });
  return (
    <ListRow
      role="switch"
      aria-checked={field.value}
      title={label}
      subtitle={helperText}
      leading={icon && <IconCircle icon={icon} />}
      onPress={() => field.onChange(!field.value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={field.value} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
