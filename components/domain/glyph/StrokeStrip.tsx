import { Canvas, Group, RoundedRect } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRID_SIZE } from '../../../constants/grid';
import { knowledgeStrings } from '../../../constants/strings/knowledge';
import { colors } from '../../../constants/theme';
import {
  getStripLayout,
  STRIP_LABEL_HEIGHT,
  type StripConstraints,
} from '../../../lib/ink/stripLayout';
import type { Stroke } from '../../../types/stroke';
import { AppText } from '../../ui/AppText';
import { PressableSurface } from '../../ui/PressableSurface';
import { ModelGlyph } from './ModelGlyph';

interface StripCellProps {
  strokes: readonly Stroke[];
  strokeIndex: number;
  accentColor: string;
  isCurrent: boolean;
}

interface StrokeStripProps extends Omit<StripConstraints, 'strokeCount'> {
  strokes: readonly Stroke[];
  /** Colour of the stroke that each cell adds. */
  accentColor: string;
  /** 1-based index of the cell to outline. */
  currentStrokeIndex?: number;
  /** Makes each cell a button. Receives its 1-based index. */
  onSelectStroke?: (strokeIndex: number) => void;
}

const BORDER_WIDTH = 2;
const CURRENT_BORDER_WIDTH = 4;
const FRAME = { x: 2, y: 2, width: GRID_SIZE - 4, height: GRID_SIZE - 4, r: 18 };
const CENTRE = { x: GRID_SIZE / 2, y: GRID_SIZE / 2 };
const GLYPH_TRANSFORM = [{ scale: 0.9 }];

const StripCell = memo(function StripCell({
  strokes,
  strokeIndex,
  accentColor,
  isCurrent,
}: StripCellProps): ReactElement {
  return (
    <>
      <RoundedRect
        {...FRAME}
        style="stroke"
        strokeWidth={isCurrent ? CURRENT_BORDER_WIDTH : BORDER_WIDTH}
        color={isCurrent ? accentColor : colors.border}
      />
      <Group origin={CENTRE} transform={GLYPH_TRANSFORM}>
        <ModelGlyph
          strokes={strokes.slice(0, strokeIndex)}
          getColor={({ index }) => (index === strokeIndex ? accentColor : colors.text)}
        />
      </Group>
    </>
  );
});

/** The character growing by one stroke per cell. All cells share one canvas. */
export function StrokeStrip({
  strokes,
  accentColor,
  currentStrokeIndex,
  onSelectStroke,
  ...constraints
}: StrokeStripProps): ReactElement {
  const { cellSize, cellOrigins, height } = getStripLayout({
    ...constraints,
    strokeCount: strokes.length,
  });
  const size = { width: constraints.width, height };
  return (
    <View style={size} aria-hidden={!onSelectStroke}>
      <Canvas style={size}>
        {cellOrigins.map(({ x, y }, index) => (
          <Group
            key={index}
            transform={[{ translateX: x }, { translateY: y }, { scale: cellSize / GRID_SIZE }]}
          >
            <StripCell
              strokes={strokes}
              strokeIndex={index + 1}
              accentColor={accentColor}
              isCurrent={index + 1 === currentStrokeIndex}
            />
          </Group>
        ))}
      </Canvas>
      {cellOrigins.map(({ x, y }, index) => {
        const strokeIndex = index + 1;
        const isCurrent = strokeIndex === currentStrokeIndex;
        const style = [
          styles.cell,
          { left: x, top: y, width: cellSize, height: cellSize + STRIP_LABEL_HEIGHT },
        ];
        const label = (
          <AppText
            size="small"
            font={isCurrent ? 'bold' : 'medium'}
            color={isCurrent ? accentColor : colors.textMuted}
            allowFontScaling={false}
          >
            {strokeIndex}
          </AppText>
        );
        return onSelectStroke ? (
          <PressableSurface
            key={strokeIndex}
            accessibilityLabel={knowledgeStrings.formatStrokeOrdinal(strokeIndex)}
            onPress={() => onSelectStroke(strokeIndex)}
            style={style}
          >
            {label}
          </PressableSurface>
        ) : (
          <View key={strokeIndex} style={style}>
            {label}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', alignItems: 'center', justifyContent: 'flex-end' },
});
