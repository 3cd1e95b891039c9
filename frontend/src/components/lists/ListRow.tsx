import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { spacing, useIsLargeFont, type ColorRole } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const MAX_TITLE_LINES = 2;

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorRole;
  /** An `IconCircle`, `Avatar`, `DateColumn` or thumbnail. */
  leading?: ReactNode;
  value?: string;
  /** Tells a screen reader what `value` is. */
  valueLabel?: string;
  valueColor?: ColorRole;
  /** A status badge below the value. */
  badge?: ReactNode;
  /** Decoration at the end of the row, inside its touch target. */
  trailing?: ReactNode;
  /** A separate control at the end of the row, outside its touch target. */
  action?: ReactNode;
  chevron?: boolean;
  /** Strikes through the title and the value. */
  voided?: boolean;
  onPress?(): void;
  disabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  value,
  valueLabel,
  valueColor,
  badge,
  trailing,
  action,
  chevron,
  voided,
  onPress,
  accessibilityLabel,
  testID,
  ...touchableProps
}: ListRowProps): ReactNode {
  const isStacked = useIsLargeFont();
  const hasFigures = Boolean(value || badge);
  const rowStyle = [styles.row, !isStacked && styles.fill];
  const voidedColor = voided ? 'onSurfaceVariant' : undefined;

  const content = (
    <>
      {leading}
      <View style={isStacked ? styles.stackedBody : styles.body}>
        <View style={!isStacked && styles.fill}>
          <Text
            variant="title"
            color={voidedColor ?? titleColor}
            numberOfLines={hasFigures && !isStacked ? MAX_TITLE_LINES : undefined}
            strikethrough={voided}
          >
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        {hasFigures ? (
          <View style={isStacked ? styles.stackedFigures : styles.figures}>
            {value ? (
              <Text
                aria-label={valueLabel && `${valueLabel} ${value}`}
                variant="title"
                color={voidedColor ?? valueColor}
                strikethrough={voided}
              >
                {value}
              </Text>
            ) : null}
            {badge}
          </View>
        ) : null}
      </View>
      {trailing}
      {chevron && (
        <View style={isStacked && styles.stackedChevron}>
          <Icon name="chevron-right" />
        </View>
      )}
    </>
  );

  return (
    <View style={!isStacked && styles.container} testID={testID}>
      {onPress ? (
        <Touchable
          {...touchableProps}
          onPress={() => onPress()}
          aria-label={accessibilityLabel}
          style={rowStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={rowStyle}>
          {content}
        </View>
      )}
      {action && <View style={isStacked ? styles.stackedAction : styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedBody: { flex: 1, gap: spacing.xs },
  fill: { flex: 1 },
  figures: { alignItems: 'flex-end', maxWidth: '64%' },
  stackedFigures: { alignItems: 'flex-start' },
  stackedChevron: { marginHorizontal: -10 },
  stackedAction: { alignItems: 'flex-end', padding: spacing.gutter, paddingTop: spacing.xs },
  action: { justifyContent: 'center', maxWidth: '45%', paddingRight: spacing.gutter },
});
