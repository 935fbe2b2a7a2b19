import { Canvas, Group } from '@shopify/react-native-skia';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRID_SIZE } from '../../../constants/grid';
import { knowledgeStrings } from '../../../constants/strings';
import { colors, radii, spacing } from '../../../constants/theme';
import {
  getStripLayout,
  STRIP_LABEL_HEIGHT,
  type StripConstraints,
  type StripLayout,
} from '../../../lib/layout/stripLayout';
import type { Stroke } from '../../../types/stroke';
import { AppText } from '../../ui/AppText';
import { PressableSurface } from '../../ui/PressableSurface';
import { ModelGlyph } from './ModelGlyph';

interface StrokeStripProps extends Omit<StripConstraints, 'strokeCount'> {
  strokes: readonly Stroke[];
  /** Colour of the stroke that each cell adds. */
  accentColor: string;
  /** 1-based index of the cell to outline. */
  currentStrokeIndex?: number;
  /** Makes each cell a button. Receives its 1-based index. */
  onSelectStroke?: (strokeIndex: number) => void;
}

interface StripCanvasProps extends Pick<StrokeStripProps, 'strokes' | 'accentColor' | 'width'> {
  layout: StripLayout;
}

const CELL_PADDING = spacing.xxs;

/** Memoized, so that a change of the current stroke does not redraw up to 190 outlines. */
const StripCanvas = memo(function StripCanvas({
  strokes,
  accentColor,
  width,
  layout,
}: StripCanvasProps): ReactElement {
  const scale = (layout.cellSize - 2 * CELL_PADDING) / GRID_SIZE;
  return (
    <Canvas style={{ width, height: layout.height }}>
      {layout.cellOrigins.map(({ x, y }, cellIndex) => (
        <Group
          key={cellIndex}
          transform={[
            { translateX: x + CELL_PADDING },
            { translateY: y + CELL_PADDING },
            { scale },
          ]}
        >
          <ModelGlyph
            strokes={strokes.slice(0, cellIndex + 1)}
            getColor={({ index }) => (index === cellIndex + 1 ? accentColor : colors.text)}
          />
        </Group>
      ))}
    </Canvas>
  );
});

/** The character growing by one stroke per cell. All cells share one canvas. */
export function StrokeStrip({
  strokes,
  accentColor,
  currentStrokeIndex,
  onSelectStroke,
  width,
  maxCellSize,
  maxRowCount,
}: StrokeStripProps): ReactElement {
  const layout = useMemo(
    () => getStripLayout({ strokeCount: strokes.length, width, maxCellSize, maxRowCount }),
    [strokes.length, width, maxCellSize, maxRowCount],
  );
  return (
    <View aria-hidden={!onSelectStroke}>
      <StripCanvas strokes={strokes} accentColor={accentColor} width={width} layout={layout} />
      {layout.cellOrigins.map(({ x, y }, cellIndex) => {
        const strokeIndex = cellIndex + 1;
        const isCurrent = strokeIndex === currentStrokeIndex;
        const rect = {
          left: x,
          top: y,
          width: layout.cellSize,
          height: layout.cellSize + STRIP_LABEL_HEIGHT,
        };
        const content = (
          <>
            <View
              style={[styles.frame, isCurrent && { borderWidth: 2, borderColor: accentColor }]}
            />
            <AppText
              size="small"
              font={isCurrent ? 'bold' : 'medium'}
              color={isCurrent ? accentColor : colors.textMuted}
              isCentred
              allowFontScaling={false}
              style={styles.label}
            >
              {strokeIndex}
            </AppText>
          </>
        );
        return onSelectStroke ? (
          <PressableSurface
            key={strokeIndex}
            accessibilityLabel={knowledgeStrings.formatStrokeOrdinal(strokeIndex)}
            onPress={() => onSelectStroke(strokeIndex)}
            style={[styles.cell, rect]}
          >
            {content}
          </PressableSurface>
        ) : (
          <View key={strokeIndex} style={[styles.cell, rect]}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute' },
  frame: { flex: 1, borderWidth: 1, borderColor: colors.border, borderRadius: radii.sm },
  label: { lineHeight: STRIP_LABEL_HEIGHT },
});
