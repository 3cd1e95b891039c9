import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { CHIP_TOUCH_MARGIN } from '../forms/Chip';

/** A line of filter chips that scrolls sideways, through the screen's gutters. */
export function FilterBar({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginVertical: -CHIP_TOUCH_MARGIN },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
