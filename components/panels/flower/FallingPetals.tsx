import { Canvas, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { colors } from '../../../constants/theme';
import type { Point } from '../../../types/geometry';
import { BURST_PHASE, getPhaseFraction } from './flowerTimeline';

interface FallingPetalsProps {
  petalCount: number;
  /** Where the petals start, as fractions of the window's width and height. */
  origin: Point;
  elapsedMs: SharedValue<number>;
}

interface PetalProps extends FallingPetalsProps {
  index: number;
  width: number;
  height: number;
}

const PETAL_PATH = 'M-14 0Q0 -15 14 0Q0 15 -14 0Z';
const PETAL_COLORS = [colors.model, colors.highlightTint, colors.modelNext];
/** In window heights. */
const FALL_PER_SECOND = 0.06;
/** A petal this far below the window re-enters as far above it. In window heights. */
const MARGIN = 0.06;
/** In points. */
const SWAY_AMPLITUDE = 14;

function Petal({ index, petalCount, origin, width, height, elapsedMs }: PetalProps): ReactElement {
  // Multiples of irrational numbers cover 0–1 evenly, without the clusters of random numbers.
  const targetX = (0.5 + index * 0.618034) % 1;
  const targetY = (index / petalCount) * (1 + 2 * MARGIN) - MARGIN;
  const variation = (index * Math.SQRT2) % 1;

  const burstFraction = useDerivedValue(
    () => 1 - (1 - getPhaseFraction(BURST_PHASE, elapsedMs.get())) ** 3,
  );
  const transform = useDerivedValue(() => {
    const fraction = burstFraction.get();
    const seconds = (Math.max(0, elapsedMs.get() - BURST_PHASE[0]) / 1000) * (0.85 + variation / 4);
    const sway = Math.sin(index + seconds * 2.4);
    const x = origin.x + (targetX - origin.x) * fraction;
    const y = origin.y + (targetY - origin.y) * fraction + FALL_PER_SECOND * seconds;
    return [
      { translateX: x * width + SWAY_AMPLITUDE * sway },
      { translateY: (((y + MARGIN) % (1 + 2 * MARGIN)) - MARGIN) * height },
      { rotate: index + seconds * (index % 2 === 0 ? 1 : -1) },
      { scale: fraction * (0.55 + variation * 0.65) },
      { scaleY: 0.85 + 0.15 * sway },
    ];
  });

  const color = PETAL_COLORS[index % PETAL_COLORS.length];
  return <Path path={PETAL_PATH} color={color} transform={transform} />;
}

/** A full-window layer of petals that fly out from `origin` and then fall. */
export function FallingPetals(props: FallingPetalsProps): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <Canvas style={styles.canvas}>
      {Array.from({ length: props.petalCount }, (_, index) => (
        <Petal key={index} index={index} width={width} height={height} {...props} />
      ))}
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
