import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '../../constants/theme';
import { FlowerMark } from './FlowerMark';

/** Lets the tab transition finish first. */
const DELAY_MS = durationsMs.standard;
const ANIMATION_DURATION_MS = 2 * durationsMs.slow;
export const NEW_FLOWER_DURATION_MS = DELAY_MS + ANIMATION_DURATION_MS;

const KEYFRAMES = [0, 0.45, 0.65, 1];
const PEAK_SCALE = 2.6;

/** Once its screen has focus, the flower opens over the tile and then shrinks to the corner. */
export function NewFlowerMark({ size }: { size: number }): ReactElement {
  const isFocused = useIsFocused();
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!isFocused) return;
    const timing = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.quad) };
    progress.set(withDelay(DELAY_MS, withTiming(1, timing)));
  }, [isFocused, progress]);

  const animatedStyle = useAnimatedStyle(() => {
    const offset = interpolate(progress.get(), KEYFRAMES, [size, size, size, 0]);
    return {
      transform: [
        { translateX: -offset },
        { translateY: offset },
        { scale: interpolate(progress.get(), KEYFRAMES, [0, PEAK_SCALE, PEAK_SCALE, 1]) },
        { rotate: `${(progress.get() - 1) * 180}deg` },
      ],
    };
  });

  return (
    <Animated.View style={animatedStyle}>
      <FlowerMark size={size} />
    </Animated.View>
  );
}
