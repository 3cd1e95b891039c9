import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE, spacing, useAppTheme } from '../../theme';
import { IconButton, type IconButtonProps } from '../buttons/IconButton';
import { Text } from '../display/Text';

export type AppBarAction = Pick<IconButtonProps, 'icon' | 'label' | 'onPress' | 'disabled'>;

interface AppBarProps extends PropsWithChildren {
  title: string;
  leadingAction?: AppBarAction;
  actions: AppBarAction[];
}

export function AppBar({ title, leadingAction, actions, children }: AppBarProps): ReactNode {
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: top, backgroundColor: colors.appBar }}>
      <View style={styles.bar}>
        {leadingAction && <IconButton {...leadingAction} color="onAppBar" />}
        <Text
          role="heading"
          variant="heading"
          color="onAppBar"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[styles.title, !leadingAction && styles.indented]}
        >
          {title}
        </Text>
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
  title: { flex: 1, fontSize: 21, marginLeft: spacing.xs },
  indented: { marginLeft: spacing.gap },
  extension: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
});
