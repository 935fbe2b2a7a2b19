import { memo, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { practiceStrings } from '../../../constants/strings';
import { colors, radii, shadows } from '../../../constants/theme';
import {
  type StrokeCallbacks,
  type StrokeCapture,
  useStrokeCapture,
} from '../../../hooks/useStrokeCapture';
import type { StrokeError } from '../../../types/grading';
import type { InkStroke } from '../../../types/ink';
import { GlyphCanvas } from '../glyph/GlyphCanvas';
import { GridGuides } from '../glyph/GridGuides';
import { InkGlyph } from '../glyph/InkGlyph';
import { InkHandoff, LiveInk } from './LiveInk';
import { TouchTarget } from './TouchTarget';

interface WritingCanvasProps extends StrokeCallbacks {
  /** Side of the square, in points. */
  size: number;
  /** The finished strokes. */
  strokes: readonly InkStroke[];
  /** The written strokes that these name are red. */
  errors?: readonly StrokeError[];
  /** Skia elements under the ink, in 109-box units. */
  children?: ReactNode;
  /** Skia elements over the finished ink, in 109-box units. */
  foreground?: ReactNode;
  /** Animated Skia elements over `foreground`, in 109-box units. */
  animations?: ReactNode;
  /** With false, touches draw nothing. */
  isEnabled?: boolean;
  accessibilityLabel?: string;
  /** Identifies both the view and its gesture. */
  testID?: string;
}

type AnimatedCanvasProps = Omit<StrokeCapture, 'gesture'> &
  Pick<WritingCanvasProps, 'size' | 'children'>;

/** Skia redraws a whole canvas for each frame, so what moves has a canvas of its own. */
const AnimatedCanvas = memo(function AnimatedCanvas({
  size,
  children,
  ...capture
}: AnimatedCanvasProps): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <GlyphCanvas size={size}>
        {children}
        <LiveInk {...capture} />
      </GlyphCanvas>
    </View>
  );
});

/** A white square with cross-guides that captures and draws strokes. */
export function WritingCanvas({
  size,
  strokes,
  errors,
  children,
  foreground,
  animations,
  isEnabled = true,
  accessibilityLabel = practiceStrings.formatSquareLabel(strokes.length),
  testID = 'writing-square',
  onStrokeEnd,
  ...callbacks
}: WritingCanvasProps): ReactElement {
  const [receivedStrokeTime, setReceivedStrokeTime] = useState(-Infinity);
  const { gesture, contacts, pendingStrokes } = useStrokeCapture({
    ...callbacks,
    size,
    isEnabled,
    testID,
    onStrokeEnd: (stroke) => {
      setReceivedStrokeTime(stroke[0].t);
      onStrokeEnd(stroke);
    },
  });

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      testID={testID}
      style={[styles.square, { width: size, height: size }]}
    >
      <View style={styles.clip}>
        <GlyphCanvas size={size}>
          <GridGuides />
          {children}
          <InkGlyph strokes={strokes} errors={errors} />
          {foreground}
          <InkHandoff pendingStrokes={pendingStrokes} receivedStrokeTime={receivedStrokeTime} />
        </GlyphCanvas>
        <AnimatedCanvas size={size} contacts={contacts} pendingStrokes={pendingStrokes}>
          {animations}
        </AnimatedCanvas>
      </View>
      <View style={styles.border} />
      <TouchTarget gesture={gesture} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { borderRadius: radii.xl, backgroundColor: colors.surface, ...shadows.raised },
  clip: { borderRadius: radii.xl, overflow: 'hidden', pointerEvents: 'none' },
  // A border on the square itself would offset the canvas from the touch coordinates.
  border: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
});
