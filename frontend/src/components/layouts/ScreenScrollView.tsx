import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../../theme';
import { HeroHeader } from './HeroHeader';
import { usePullToRefresh } from './usePullToRefresh';

interface ScreenScrollViewProps extends PropsWithChildren {
  hero?: ReactNode;
  onRefresh?(): Promise<unknown>;
  bottomPadding: number;
  /** The height of whatever sits on top of the keyboard. */
  keyboardOffset?: number;
}

/** Keeps the focused field's lower edge and its error text above the keyboard. */
const FOCUSED_FIELD_MARGIN = 64;

export function ScreenScrollView({
  hero,
  onRefresh,
  bottomPadding,
  keyboardOffset = 0,
  children,
}: ScreenScrollViewProps): ReactNode {
  const refreshControl = usePullToRefresh(onRefresh, hero ? 'onAppBar' : 'primary');
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardOffset + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.container}
    >
      {hero && <HeroHeader>{hero}</HeroHeader>}
      <View style={[styles.content, { paddingBottom: bottomPadding }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.gap, padding: spacing.gutter },
});
