import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

/** Returns a linear timing that reduced motion does not skip, for a movement that is the content. */
export function getRealTimeConfig(durationMs: number): WithTimingConfig {
  return { duration: durationMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
}
