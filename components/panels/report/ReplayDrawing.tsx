import { Group } from '@shopify/react-native-skia';
import { type ReactElement, useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { GRID_SIZE } from '../../../constants/grid';
import { colors, palettes } from '../../../constants/theme';
import { getKanji } from '../../../lib/kanji/kanjiData';
import { findDueStrokeIndex, listStrokeIndices } from '../../../lib/progress/mistakeStatistics';
import { getReplayTimeline } from '../../../lib/progress/replayTimeline';
import type { Attempt } from '../../../types/progress';
import { AnimatedStroke } from '../../domain/glyph/AnimatedStroke';
import { GridGuides } from '../../domain/glyph/GridGuides';
import { getInkColor } from '../../domain/glyph/InkGlyph';
import { ModelGlyph } from '../../domain/glyph/ModelGlyph';
import { getRealTimeConfig } from '../../ui/getRealTimeConfig';
import { ReplayedStroke } from './ReplayedStroke';

interface ReplayDrawingProps {
  attempt: Attempt;
  /** Left edge of the model's square, in 109-box units. */
  modelOffsetX: number;
}

const SQUARE = { x: 0, y: 0, width: GRID_SIZE, height: GRID_SIZE };

/**
 * Replays an attempt once, starting at mount. The model writes the stroke that was due during each
 * written stroke, which makes a wrong order or direction visible.
 */
export function ReplayDrawing({ attempt, modelOffsetX }: ReplayDrawingProps): ReactElement {
  const { strokes, errors } = attempt;
  const modelStrokes = getKanji(attempt.kanjiId).strokes;
  const missingIndices = listStrokeIndices(errors, 'missing');
  const { ranges, durationMs } = getReplayTimeline(strokes);
  const elapsedMs = useSharedValue(0);

  useEffect(() => {
    elapsedMs.set(withTiming(durationMs, getRealTimeConfig(durationMs)));
  }, [durationMs, elapsedMs]);

  return (
    <>
      <Group clip={SQUARE}>
        <GridGuides />
        {strokes.map((stroke, index) => (
          <ReplayedStroke
            key={index}
            stroke={stroke}
            range={ranges[index]}
            elapsedMs={elapsedMs}
            color={getInkColor(index + 1, errors)}
          />
        ))}
      </Group>
      <Group transform={[{ translateX: modelOffsetX }]}>
        <GridGuides />
        <ModelGlyph
          strokes={modelStrokes}
          getColor={({ index }) =>
            missingIndices.includes(index) ? palettes.fail.accent : colors.modelPending
          }
        />
        {ranges.map((range, index) => {
          const strokeIndex = findDueStrokeIndex(index + 1, errors);
          const stroke = modelStrokes.find((modelStroke) => modelStroke.index === strokeIndex);
          if (!stroke) return null;
          return (
            <AnimatedStroke
              key={index}
              stroke={stroke}
              timing={{
                ...range,
                pauseEndMs: range.endMs,
                strokeIndex: stroke.index,
                ending: stroke.displayEnding,
              }}
              elapsedMs={elapsedMs}
              color={colors.text}
              finishedColor={colors.text}
            />
          );
        })}
      </Group>
    </>
  );
}
