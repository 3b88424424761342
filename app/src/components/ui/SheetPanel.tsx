import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { RISE_FROM, RISE_MS, type SheetPanelProps } from './sheetMotion';

const PULL_STARTS_AT = 8;
const PULL_CLOSES_AT = 80;

export function SheetPanel({ grip, onPulledDown, style, children }: SheetPanelProps): ReactElement {
  const offset = useSharedValue(RISE_FROM);
  const shift = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: RISE_MS })), [offset]);

  const pull = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(PULL_STARTS_AT)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      // It settles back either way, because a form may ask first and stay open.
      offset.set(withTiming(0, { duration: RISE_MS }));
      if (translationY > PULL_CLOSES_AT) onPulledDown();
    });

  return (
    <Animated.View style={[style, shift]}>
      {/* On Android a modal is a window of its own, so it needs its own gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <GestureDetector gesture={pull}>
          <View collapsable={false}>{grip}</View>
        </GestureDetector>
      </GestureHandlerRootView>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ root: { flexGrow: 0 } });
