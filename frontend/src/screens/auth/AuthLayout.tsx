import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenScrollView, Text } from '../../components';
import { MAX_BAR_FONT_SCALE, spacing, useAppTheme } from '../../theme';

const COMPACT_WINDOW_HEIGHT = 700;
/** Keeps the button below the focused field above the keyboard. */
const SUBMIT_BUTTON_CLEARANCE = 48;

export function AuthLayout({
  tagline,
  children,
}: PropsWithChildren<{ tagline: string }>): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const hero = (
    <View style={[styles.hero, isCompact && styles.compactHero]}>
      <Text variant="display" color="onAppBar" align="center">
        Kasklaar
      </Text>
      <Text color="onAppBar" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {tagline}
      </Text>
    </View>
  );
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={{ height: insets.top, backgroundColor: colors.appBar }} />
      <ScreenScrollView
        hero={hero}
        bottomPadding={insets.bottom + spacing.gutter}
        keyboardOffset={SUBMIT_BUTTON_CLEARANCE}
      >
        {children}
      </ScreenScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hero: { gap: 6, paddingTop: 48, paddingBottom: 44 },
  compactHero: { paddingTop: spacing.gutter, paddingBottom: spacing.xs },
});
