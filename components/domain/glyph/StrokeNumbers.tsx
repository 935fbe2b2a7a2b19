import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRID_SIZE } from '../../../constants/grid';
import { colors, practicePalettes, radii } from '../../../constants/theme';
import { NUMBER_FONT_SCALE, NUMBER_RADIUS } from '../../../lib/ink/annotations';
import type { Stroke } from '../../../types/stroke';
import { AppText } from '../../ui/AppText';

interface StrokeNumbersProps {
  strokes: readonly Stroke[];
  /** 1-based. Its number is emphasized, and earlier strokes have none. */
  nextStrokeIndex: number;
  /** Side of the square, in points. */
  size: number;
}

interface StrokeNumberProps extends Pick<StrokeNumbersProps, 'size'> {
  stroke: Stroke;
  isNext: boolean;
}

/** In a large square the numbers stop growing at these radii, in points. */
const MAX_RADIUS = 15;
const MAX_NEXT_RADIUS = 20;

const StrokeNumber = memo(function StrokeNumber({
  stroke: { index, numberPosition },
  isNext,
  size,
}: StrokeNumberProps): ReactElement {
  const scale = size / GRID_SIZE;
  const radius = Math.min(NUMBER_RADIUS * scale, isNext ? MAX_NEXT_RADIUS : MAX_RADIUS);
  const fontSize = NUMBER_FONT_SCALE * radius;
  const frame = {
    left: numberPosition.x * scale - radius,
    top: numberPosition.y * scale - radius,
    width: 2 * radius,
    height: 2 * radius,
  };
  return (
    <View testID="stroke-number" style={[styles.number, frame]}>
      <View style={[styles.circle, isNext && styles.nextCircle]} />
      <AppText
        font="bold"
        color={isNext ? colors.textOnAccent : colors.modelAnnotation}
        allowFontScaling={false}
        // Digits sit below the middle of this font's line box.
        style={{ fontSize, lineHeight: 1.25 * fontSize, marginBottom: 0.1 * fontSize }}
      >
        {index}
      </AppText>
    </View>
  );
});

/** An overlay for the writing square: a numbered circle at the start of each unwritten stroke. */
export function StrokeNumbers({
  strokes,
  nextStrokeIndex,
  size,
}: StrokeNumbersProps): ReactElement {
  const unwrittenStrokes = strokes.filter(({ index }) => index >= nextStrokeIndex);
  return (
    <View style={styles.overlay} aria-hidden>
      {unwrittenStrokes.map((stroke) => (
        <StrokeNumber
          key={stroke.index}
          stroke={stroke}
          isNext={stroke.index === nextStrokeIndex}
          size={size}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  number: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  circle: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.modelAnnotation,
    backgroundColor: colors.surface,
  },
  nextCircle: { borderWidth: 0, backgroundColor: practicePalettes[1].accent },
});
