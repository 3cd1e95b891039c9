import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useAppTheme } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../display/Text';
import { Overlay } from './Overlay';
import { useRevealFocusedField } from './useRevealFocusedField';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  /** Stays visible below the scrolling content and above the keyboard, and replaces the close button. */
  footer?: ReactNode;
  onDismiss(): void;
}

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 180;

/** Open while mounted. */
export function BottomSheet({ title, footer, onDismiss, children }: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { scrollViewProps, contentProps } = useRevealFocusedField(keyboardHeight > 0);
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }, [offset]);

  return (
    <Overlay onDismiss={onDismiss} style={styles.overlay}>
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[
          styles.sheet,
          {
            backgroundColor: colors.surface,
            maxHeight: windowHeight - insets.top - spacing.lg,
            paddingBottom: Math.max(insets.bottom, keyboardHeight) + spacing.gap,
          },
          slideStyle,
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          {...scrollViewProps}
        >
          <View style={styles.content} {...contentProps}>
            <View style={styles.header}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              {!footer && (
                <IconButton
                  icon="close"
                  label={t('common.actions.close')}
                  onPress={onDismiss}
                  style={styles.closeButton}
                />
              )}
            </View>
            {children}
          </View>
        </ScrollView>
        {footer && (
          <View style={[styles.footer, { borderTopColor: colors.outlineVariant }]}>{footer}</View>
        )}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  content: { gap: spacing.gap, padding: 20, paddingTop: spacing.lg, paddingBottom: spacing.gap },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  closeButton: { marginVertical: -spacing.gap, marginRight: -spacing.gap },
  footer: { gap: spacing.gap, paddingTop: spacing.gap, paddingHorizontal: 20, borderTopWidth: 1 },
});
