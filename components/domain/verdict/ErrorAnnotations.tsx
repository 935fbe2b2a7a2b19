import { Group, Line } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { GRID_SIZE } from '../../../constants/grid';
import { palettes } from '../../../constants/theme';
import { getRectCentre } from '../../../lib/layout/rect';
import type { Bubble } from '../../../lib/layout/verdictLayout';
import type { Verdict } from '../../../types/grading';
import type { Kanji } from '../../../types/kanji';
import { MissingStrokeOutline } from '../glyph/MissingStrokeOutline';
import { TracingModel } from '../writing/TracingModel';

interface ErrorAnnotationsProps {
  kanji: Kanji;
  verdict: Verdict;
  bubbles: readonly Bubble[];
  /** Side of the square, in points. */
  size: number;
}

/** In points. */
const LEADER_WIDTH = 1.5;

/** Skia elements under the ink of a ×: missing strokes, the expected size and leader lines. */
export function ErrorAnnotations({
  kanji,
  verdict: { errors, modelToInk },
  bubbles,
  size,
}: ErrorAnnotationsProps): ReactElement {
  const color = palettes.fail.accent;
  return (
    <>
      {errors
        .filter(({ kind }) => kind === 'missing')
        .map(({ strokeIndex }) => (
          <MissingStrokeOutline
            key={strokeIndex}
            stroke={kanji.strokes[strokeIndex - 1]}
            transform={modelToInk}
          />
        ))}
      {errors.some(({ kind }) => kind === 'tooSmall') && <TracingModel strokes={kanji.strokes} />}
      <Group transform={[{ scale: GRID_SIZE / size }]}>
        {bubbles.map(({ anchor, rect }, index) => (
          <Line
            key={index}
            p1={anchor}
            p2={getRectCentre(rect)}
            strokeWidth={LEADER_WIDTH}
            color={color}
          />
        ))}
      </Group>
    </>
  );
}
