import { Path, Skia } from '@shopify/react-native-skia';
import { type ReactElement, useEffect } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { colors } from '../../../constants/theme';
import type { StrokeCapture } from '../../../hooks/useStrokeCapture';
import { getLiveSamples } from '../../../lib/ink/strokeCapture';
import { INK_LINE_PAINT } from '../glyph/InkGlyph';

interface InkHandoffProps extends Pick<StrokeCapture, 'pendingStrokes'> {
  /** Touch-down time of the newest stroke that React has received. */
  receivedStrokeTime: number;
}

/** The stroke in progress, drawn on the UI thread without a React render. */
export function LiveInk({
  contacts,
  pendingStrokes,
}: Omit<StrokeCapture, 'gesture'>): ReactElement {
  const path = useDerivedValue(() => {
    const builder = Skia.PathBuilder.Make();
    [...pendingStrokes.get(), getLiveSamples(contacts.get())].forEach((samples) => {
      // The repeated first sample makes a lone touch-down a segment, which is drawn as a dot.
      if (samples) builder.addPoly([samples[0], ...samples], false);
    });
    return builder.build();
  });

  return <Path path={path} {...INK_LINE_PAINT} color={colors.ink} />;
}

/**
 * Removes finished strokes from the live ink. Render it in the canvas of their outlines: its
 * effect then follows the Skia commit that draws them, so no frame lacks a stroke.
 */
export function InkHandoff({ pendingStrokes, receivedStrokeTime }: InkHandoffProps): null {
  useEffect(() => {
    scheduleOnUI(() => {
      pendingStrokes.set(pendingStrokes.get().filter(([{ t }]) => t > receivedStrokeTime));
    });
  }, [pendingStrokes, receivedStrokeTime]);
  return null;
}
