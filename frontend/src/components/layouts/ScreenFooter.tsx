import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing, useAppTheme } from '../../theme';

interface ScreenFooterProps extends PropsWithChildren {
  bottomInset: number;
  onHeightChange(height: number): void;
}

/** Holds a screen's main action above the home indicator, and above the keyboard when it is open. */
export function ScreenFooter({
  bottomInset,
  onHeightChange,
  children,
}: ScreenFooterProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height - bottomInset)}
        style={[
          styles.footer,
          {
            paddingBottom: bottomInset + spacing.gap,
            backgroundColor: colors.surface,
            borderTopColor: colors.outlineVariant,
          },
        ]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.gap,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
  },
});
