import type { SkPath } from '@shopify/react-native-skia';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { GRID_SIZE } from '../../../constants/grid';
import { colors, radii } from '../../../constants/theme';
import type { Stroke } from '../../../types/stroke';
import { getInkPath, getModelPath } from './glyphPaths';
import { CROSS_PATH } from './GridGuides';
import { getInkColor, type InkGlyphProps } from './InkGlyph';

interface GlyphThumbnailProps {
  /** Side of the square, in points. */
  size: number;
  /** SVG elements in 109-box units. */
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

/** The child's writing. */
export function ThumbnailInk({ strokes, errors = [] }: InkGlyphProps): ReactElement {
  return (
    <>
      {strokes.map((stroke, index) => (
        <ThumbnailStroke
          key={index}
          outline={getInkPath(stroke)}
          color={getInkColor(index + 1, errors)}
        />
      ))}
    </>
  );
}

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
