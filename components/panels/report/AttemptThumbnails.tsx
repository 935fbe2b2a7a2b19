import { Canvas, Group, Path, Skia } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRID_SIZE } from '../../../constants/grid';
import { reportStrings } from '../../../constants/strings';
import { colors, practicePalettes, radii, spacing } from '../../../constants/theme';
import { useHasElapsed } from '../../../hooks/useHasElapsed';
import type { Rect } from '../../../lib/layout/rect';
import type { Attempt } from '../../../types/progress';
import { getInkColor, INK_LINE_PAINT } from '../../domain/glyph/InkGlyph';
import { ResultIcon } from '../../domain/ResultIcon';
import { formatLabel } from '../../ui/CaptionedLabel';
import { PressableSurface } from '../../ui/PressableSurface';

export interface AttemptThumbnailsProps {
  /** The attempts of one step, newest first. */
  attempts: Attempt[];
  /** In points. */
  width: number;
  /** Time from mount until the characters are drawn. The buttons appear at once. */
  drawDelayMs: number;
  selectedAttempt: Attempt;
  onSelect: (attempt: Attempt) => void;
}

const MAX_CELL_WIDTH = 88;
const CELL_GAP = spacing.sm;
/** Room under the character for its ○ or ×. */
const RESULT_HEIGHT = 18;

function getCellRect(index: number, gridWidth: number): Rect {
  const columnCount = Math.ceil((gridWidth + CELL_GAP) / (MAX_CELL_WIDTH + CELL_GAP));
  const width = (gridWidth + CELL_GAP) / columnCount - CELL_GAP;
  const height = width + RESULT_HEIGHT;
  return {
    left: (index % columnCount) * (width + CELL_GAP),
    top: Math.floor(index / columnCount) * (height + CELL_GAP),
    width,
    height,
  };
}

/** Draws centre lines: outlines for 60 attempts would block the JS thread and look the same. */
const ThumbnailCanvas = memo(function ThumbnailCanvas({
  attempts,
  width,
}: Pick<AttemptThumbnailsProps, 'attempts' | 'width'>): ReactElement {
  return (
    <Canvas style={styles.canvas}>
      {attempts.map(({ id, strokes, errors }, attemptIndex) => {
        const { left, top, width: cellWidth } = getCellRect(attemptIndex, width);
        return (
          <Group
            key={id}
            transform={[
              { translateX: left },
              { translateY: top },
              { scale: cellWidth / GRID_SIZE },
            ]}
            {...INK_LINE_PAINT}
          >
            {strokes.map((stroke, index) => (
              <Path
                key={index}
                path={Skia.PathBuilder.Make().addPoly(stroke, false).build()}
                color={getInkColor(index + 1, errors)}
              />
            ))}
          </Group>
        );
      })}
    </Canvas>
  );
});

/** A grid of buttons under one canvas that draws all their characters. */
export function AttemptThumbnails({
  attempts,
  width,
  drawDelayMs,
  selectedAttempt,
  onSelect,
}: AttemptThumbnailsProps): ReactElement {
  const isCanvasMounted = useHasElapsed(attempts, drawDelayMs);
  const lastRect = getCellRect(attempts.length - 1, width);
  return (
    <View style={{ width, height: lastRect.top + lastRect.height }}>
      {attempts.map((attempt, index) => {
        const { id, step, result } = attempt;
        const name = reportStrings.formatAttemptName(step, index + 1);
        const isSelected = attempt === selectedAttempt;
        const { accent, tint } = practicePalettes[step];
        return (
          <PressableSurface
            key={id}
            accessibilityLabel={`${name} ${formatLabel(reportStrings.results[result])}`}
            aria-selected={isSelected}
            onPress={() => onSelect(attempt)}
            style={[
              styles.cell,
              getCellRect(index, width),
              isSelected && { borderWidth: 2, borderColor: accent, backgroundColor: tint },
            ]}
          >
            <ResultIcon result={result} size={16} />
          </PressableSurface>
        );
      })}
      {isCanvasMounted && <ThumbnailCanvas attempts={attempts} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'none' },
  cell: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
});
