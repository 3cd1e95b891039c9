import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { applyPan, applyZoom, DOUBLE_TAP_ZOOM_SCALE, IDENTITY_TRANSFORM } from '../../domain/zoom';

/** Fills its parent and zooms its children on a pinch or a double tap. */
export function ZoomView({ children }: PropsWithChildren): ReactNode {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ ...IDENTITY_TRANSFORM });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focalPoint = { x: focalX, y: focalY };
    transform.set(applyZoom(transform.get(), scaleChange, focalPoint, viewport.get()));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(applyPan(transform.get(), { x: changeX, y: changeY }, viewport.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const target =
        transform.get().scale > 1
          ? IDENTITY_TRANSFORM
          : applyZoom(IDENTITY_TRANSFORM, DOUBLE_TAP_ZOOM_SCALE, { x, y }, viewport.get());
      transform.set(withTiming(target));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => viewport.set(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View testID="zoom-content" style={[styles.content, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
