import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { spacing, useAppTheme } from '../../theme';
import { Card } from '../display/Card';
import { Column, Row } from '../layouts/Row';
import { RowGroup } from '../lists/RowGroup';

const PULSE_DURATION_MS = 900;

/** Reanimated skips the animation when the phone asks for reduced motion. */
function PulsingView({ style, children }: PropsWithChildren<{ style: ViewStyle }>): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return <Animated.View style={[style, pulseStyle]}>{children}</Animated.View>;
}

function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }): ReactNode {
  const backgroundColor = useAppTheme().colors.surfaceVariant;
  return <View style={{ width, height, borderRadius: height / 2, backgroundColor }} />;
}

function SkeletonRow(): ReactNode {
  return (
    <PulsingView style={styles.row}>
      <SkeletonBlock width={40} height={40} />
      <Column fill gap={spacing.sm}>
        <SkeletonBlock width="55%" height={13} />
        <SkeletonBlock width="80%" height={10} />
      </Column>
      <SkeletonBlock width={64} height={22} />
    </PulsingView>
  );
}

function SkeletonCard(): ReactNode {
  return (
    <Card>
      <PulsingView style={styles.stack}>
        <SkeletonBlock width="35%" height={12} />
        <SkeletonBlock width="60%" height={26} />
        {[0, 1].map((index) => (
          <Row key={index}>
            <SkeletonBlock width="45%" height={12} />
            <SkeletonBlock width="20%" height={12} />
          </Row>
        ))}
      </PulsingView>
    </Card>
  );
}

interface SkeletonProps {
  variant?: 'rows' | 'cards';
  count?: number;
}

export function Skeleton({
  variant = 'rows',
  count = variant === 'rows' ? 6 : 3,
}: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const Placeholder = variant === 'rows' ? SkeletonRow : SkeletonCard;
  const placeholders = Array.from({ length: count }, (_, index) => <Placeholder key={index} />);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.states.loading')}
      style={styles.stack}
    >
      {variant === 'rows' ? <RowGroup>{placeholders}</RowGroup> : placeholders}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.gap },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
});
