import type { SkPath } from '@shopify/react-native-skia';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { GRID_SIZE } from '../../../constants/grid';
import { colors, radii } from '../../../constants/theme';
import type { Stroke } from '../../../types/stroke';
import { getModelPath } from '../glyph/glyphPaths';

interface GlyphThumbnailProps {
  /** Side of the square, in points. */
  size: number;
  /** `ThumbnailStroke` elements. */
  children: ReactNode;
}

interface ThumbnailModelProps {
  strokes: readonly Stroke[];
  color: string;
}

interface ThumbnailStrokeProps {
  /** A stroke's outline in 109-box units. */
  outline: SkPath;
  color: string;
}

const CROSS_PATH = `M${GRID_SIZE / 2} 0V${GRID_SIZE}M0 ${GRID_SIZE / 2}H${GRID_SIZE}`;

export const ThumbnailStroke = memo(function ThumbnailStroke({
  outline,
  color,
}: ThumbnailStrokeProps): ReactElement {
  return <Path d={outline.toSVGString()} fill={color} />;
});

export const ThumbnailModel = memo(function ThumbnailModel({
  strokes,
  color,
}: ThumbnailModelProps): ReactElement {
  return (
    <>
      {strokes.map((stroke) => (
        <ThumbnailStroke key={stroke.index} outline={getModelPath(stroke)} color={color} />
      ))}
    </>
  );
});

/** A small static character. It is SVG, because a new Skia canvas waits for a GPU surface. */
export function GlyphThumbnail({ size, children }: GlyphThumbnailProps): ReactElement {
  const frame = { width: size, height: size, borderRadius: Math.min(radii.md, size / 6) };
  return (
    <View aria-hidden style={[styles.frame, frame]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`}>
        <Path d={CROSS_PATH} stroke={colors.guide} strokeWidth={0.5} strokeDasharray="2 2" />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
