import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useAppTheme } from '../../theme';
import { IconButton, type IconButtonProps } from '../buttons/IconButton';
import { Text } from '../display/Text';

export type AppBarAction = Pick<IconButtonProps, 'icon' | 'label' | 'onPress' | 'disabled'>;

interface AppBarProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leadingAction?: AppBarAction;
  actions: AppBarAction[];
}

const TEXT_PROPS = {
  color: 'onAppBar',
  numberOfLines: 1,
  // The longest Dutch title still fits between two buttons.
  maxFontSizeMultiplier: 1.3,
} as const;

export function AppBar({
  title,
  subtitle,
  leadingAction,
  actions,
  children,
}: AppBarProps): ReactNode {
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: top, backgroundColor: colors.appBar }}>
      <View style={styles.bar}>
        {leadingAction && <IconButton {...leadingAction} color="onAppBar" />}
        <View style={[styles.titles, !leadingAction && styles.indented]}>
          <Text {...TEXT_PROPS} role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          {subtitle ? (
            <Text {...TEXT_PROPS} variant="caption" style={styles.subtitle}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} color="onAppBar" />
        ))}
      </View>
      {children && <View style={styles.extension}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  titles: { flex: 1, marginLeft: spacing.xs, paddingVertical: spacing.xs },
  title: { fontSize: 21 },
  subtitle: { marginRight: spacing.gap },
  indented: { marginLeft: spacing.gap },
  extension: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
});
