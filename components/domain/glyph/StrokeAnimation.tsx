import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getPlaybackTimeline } from '../../../lib/ink/playbackTimeline';
import type { AffineTransform } from '../../../types/geometry';
import type { Stroke } from '../../../types/stroke';
import { getRealTimeConfig } from '../../ui/getRealTimeConfig';
import { AnimatedStroke } from './AnimatedStroke';
import { TransformGroup } from './TransformGroup';

interface PlaybackCallbacks {
  /** Receives the `index` of the stroke that the pen starts. */
  onStrokeStart?: (strokeIndex: number) => void;
  /** Not called when the animation is unmounted first. */
  onFinish?: () => void;
}

interface StrokeAnimationProps extends PlaybackCallbacks {
  strokes: readonly Stroke[];
  /** Colour of the stroke being written. */
  color: string;
  /** Colour of a stroke once the next one starts or playback ends. Defaults to `color`. */
  finishedColor?: string;
  isSlow?: boolean;
  /** Positions the model on the child's character. */
  transform?: AffineTransform;
}

/** Writes `strokes` once, starting at mount, and leaves them drawn. A new `key` replays them. */
export function StrokeAnimation({
  strokes,
  color,
  finishedColor = color,
  isSlow = false,
  transform,
  onStrokeStart,
  onFinish,
}: StrokeAnimationProps): ReactElement {
  const { timings, durationMs } = useMemo(
    () => getPlaybackTimeline(strokes, isSlow),
    [strokes, isSlow],
  );
  const elapsedMs = useSharedValue(0);

  // The UI thread's notifications arrive asynchronously, possibly after a re-render or unmount.
  const callbacks = useRef<PlaybackCallbacks>({});
  useEffect(() => {
    callbacks.current = { onStrokeStart, onFinish };
    return () => {
      callbacks.current = {};
    };
  }, [onStrokeStart, onFinish]);
  const notifyStrokeStart = useCallback(
    (strokeIndex: number) => callbacks.current.onStrokeStart?.(strokeIndex),
    [],
  );

  useEffect(() => {
    const notifyFinish = (): void => callbacks.current.onFinish?.();
    elapsedMs.set(
      withTiming(durationMs, getRealTimeConfig(durationMs), (isFinished) => {
        if (isFinished) scheduleOnRN(notifyFinish);
      }),
    );
  }, [durationMs, elapsedMs]);

  useAnimatedReaction(
    () => timings.find(({ pauseEndMs }) => elapsedMs.get() <= pauseEndMs)?.strokeIndex,
    (strokeIndex, previousIndex) => {
      if (strokeIndex && strokeIndex !== previousIndex)
        scheduleOnRN(notifyStrokeStart, strokeIndex);
    },
  );

  return (
    <TransformGroup transform={transform}>
      {strokes.map((stroke, index) => (
        <AnimatedStroke
          key={stroke.index}
          stroke={stroke}
          timing={timings[index]}
          elapsedMs={elapsedMs}
          color={color}
          finishedColor={finishedColor}
        />
      ))}
    </TransformGroup>
  );
}
