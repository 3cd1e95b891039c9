import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useAppTheme } from '../../theme';

const CARD_OVERLAP = 34;
const OVERSCROLL_HEIGHT = 1000;

/** The curved header at the top of a scroll view. The element after it overlaps the curve. */
export function HeroHeader({ children }: PropsWithChildren): ReactNode {
  const backgroundColor = useAppTheme().colors.appBar;
  return (
    <View style={[styles.hero, { backgroundColor }]}>
      <View style={[styles.overscroll, { backgroundColor }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: CARD_OVERLAP + spacing.gutter,
    marginBottom: -(CARD_OVERLAP + spacing.gutter),
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  // Fills the gap that opens above the header when iOS bounces the scroll view.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
  },
});
