import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import { GRID_SIZE } from '../../constants/grid';
import { interpolatePoint } from '../../lib/geometry/polyline';
import { gradeAttempt } from '../../lib/grading/gradeAttempt';
import { getKanji } from '../../lib/kanji/kanjiData';
import type { Point } from '../../types/geometry';
import type { InkStroke } from '../../types/ink';
import type { Attempt } from '../../types/progress';
import {
  addExtraDot,
  appendDwell,
  extendStroke,
  omitStroke,
  replaceStroke,
  reverseStroke,
  swapStrokes,
} from '../handwriting/injectMistakes';
import { traceKanji } from '../handwriting/traceKanji';
import type { Outcome } from './demoPlans';

export interface PlannedAttempt extends Pick<Attempt, 'kanjiId' | 'step' | 'createdAt'> {
  outcome: Outcome;
  /** Unique within a demo. */
  seed: number;
}

/** In units of the grid. */
const DRIFT = 2;
const OVERSHOOT_LENGTH = 14;
const GRID_CENTRE = { x: GRID_SIZE / 2, y: GRID_SIZE / 2 };

const SHRINK_SCALE = 0.38;

const INJECTORS: Record<Outcome, (strokes: InkStroke[], strokeIndex: number) => InkStroke[]> = {
  pass: (strokes) => strokes,
  order: (strokes, strokeIndex) => swapStrokes(strokes, Math.min(strokeIndex, strokes.length - 1)),
  direction: reverseStroke,
  shape: (strokes, strokeIndex) =>
    replaceStroke(strokes, strokeIndex, (stroke) => shrinkStroke(stroke, stroke[0])),
  ending: appendDwell,
  overshoot: (strokes, strokeIndex) => extendStroke(strokes, strokeIndex, OVERSHOOT_LENGTH),
  missing: omitStroke,
  extra: addExtraDot,
  tooSmall: (strokes) => strokes.map((stroke) => shrinkStroke(stroke, GRID_CENTRE)),
};

/**
 * Returns synthetic handwriting with the real grader's verdict. Not every stroke can carry every
 * mistake, so it tries each until the verdict is the planned one, and otherwise omits a stroke.
 */
export function generateAttempt(planned: PlannedAttempt): Attempt {
  const { strokeCount } = getKanji(planned.kanjiId);
  // A fixed start repeats a kanji's mistakes on one stroke, as a child does.
  const startIndex = Math.floor(strokeCount / 2);
  for (let offset = 0; offset < strokeCount; offset += 1) {
    const attempt = createGradedAttempt(planned, ((startIndex + offset) % strokeCount) + 1);
    const outcomes = attempt.result === 'pass' ? ['pass'] : attempt.errors.map(({ kind }) => kind);
    if (outcomes.every((outcome) => outcome === planned.outcome)) return attempt;
  }
  return createGradedAttempt(
    { ...planned, outcome: planned.outcome === 'pass' ? 'pass' : 'missing' },
    strokeCount,
  );
}

function createGradedAttempt(planned: PlannedAttempt, strokeIndex: number): Attempt {
  const { kanjiId, step, createdAt, outcome, seed } = planned;
  const kanji = getKanji(kanjiId);
  const tracing = traceKanji(kanji, { seed: seed + strokeIndex, drift: DRIFT });
  const strokes = INJECTORS[outcome](tracing, strokeIndex);
  const { result, errors } = gradeAttempt({ kanji, strokes, step, settings: DEFAULT_SETTINGS });
  const { strictness } = DEFAULT_SETTINGS;
  return { id: `demo-${seed}`, kanjiId, step, strokes, result, errors, strictness, createdAt };
}

function shrinkStroke(stroke: InkStroke, origin: Point): InkStroke {
  return stroke.map((sample) => ({
    ...interpolatePoint(origin, sample, SHRINK_SCALE),
    t: sample.t,
  }));
}
