import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { IconCircle } from '../display/IconCircle';

/** A check mark that springs in. With reduced motion, Reanimated shows the final frame at once. */
export function SuccessMark(): ReactNode {
  const scale = useSharedValue(0.4);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 450, dampingRatio: 0.5 }));
  }, [scale]);

  return (
    <Animated.View style={scaleStyle}>
      <IconCircle icon="check-bold" tone="success" size="large" />
    </Animated.View>
  );
}
