import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  /** A `LinkButton` at the end of the line. */
  action?: ReactNode;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="overline" style={styles.title}>
        {title}
      </Text>
      {detail ? <Text variant="overline">{detail}</Text> : null}
      {action}
    </View>
  );
}

interface CollapsibleHeaderProps {
  title: string;
  expanded: boolean;
  onToggle(): void;
}

export function CollapsibleHeader({
  title,
  expanded,
  onToggle,
}: CollapsibleHeaderProps): ReactNode {
  return (
    <Touchable
      onPress={onToggle}
      aria-label={title}
      aria-expanded={expanded}
      style={styles.collapsible}
    >
      <Text variant="overline">{title}</Text>
      <Icon name={expanded ? 'chevron-up' : 'chevron-down'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: spacing.gap,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  collapsible: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
});
