import { GRID_SIZE, MIN_STROKE_LENGTH, STROKE_POINT_COUNT } from '../../constants/grid';
import type { AffineTransform, Point } from '../../types/geometry';
import type { GradingError, GradingInput, Verdict } from '../../types/grading';
import {
  getBoundingBox,
  getLongerSide,
  getMeanDistance,
  getPolylineLength,
  resamplePolyline,
  thinPolyline,
} from '../geometry/polyline';
import {
  createAnchoredTransform,
  IDENTITY_TRANSFORM,
  invertTransform,
  transformPoints,
} from '../geometry/transform';
import { assignStrokes } from './assignStrokes';
import { classifyEnding } from './classifyEnding';
import { createSignature, SIGNATURE_POINT_COUNT, type Signature } from './signature';
import { MIN_SIZE_RATIO, TOLERANCES } from './thresholds';

function getSize(strokes: Point[][]): number {
  return getLongerSide(getBoundingBox(strokes.flat()));
}

function createSignatures(strokes: Point[][]): Signature[] {
  return strokes.map((points) => createSignature(resamplePolyline(points, SIGNATURE_POINT_COUNT)));
}

function matchMoments(source: Point[][], target: Point[][]): AffineTransform {
  const from = createSignature(source.flat());
  const to = createSignature(target.flat());
  const scale = Math.sqrt((to.variance + 1) / (from.variance + 1));
  return createAnchoredTransform({ a: scale, b: 0, c: 0, d: scale }, from.centroid, to.centroid);
}

/** Marks a written character against its model. Pure and deterministic. */
export function gradeAttempt({ kanji, strokes, step, settings }: GradingInput): Verdict {
  const written = strokes.filter((stroke) => getPolylineLength(stroke) >= MIN_STROKE_LENGTH);
  const model = kanji.strokes.map(({ points }) => points);
  const ink = written.map((stroke) =>
    resamplePolyline(thinPolyline(stroke, 2), STROKE_POINT_COUNT),
  );
  const modelToInk =
    step === 3 && ink.length > 0
      ? matchMoments(model.slice(0, ink.length), ink)
      : IDENTITY_TRANSFORM;
  const aligned = ink.map((points) => transformPoints(points, invertTransform(modelToInk)));
  const pairs = assignStrokes(createSignatures(aligned), createSignatures(model));
  const writtenFraction =
    getSize(pairs.map(({ modelIndex }) => model[modelIndex])) / getSize(model);
  if (getSize(ink) < MIN_SIZE_RATIO * GRID_SIZE * writtenFraction) {
    return { result: 'fail', errors: [{ strokeIndex: 0, kind: 'tooSmall' }], modelToInk };
  }
  const tolerances = TOLERANCES[settings.strictness];
  const sequence = pairs
    .map(({ modelIndex }) => modelIndex)
    .sort((first, second) => first - second);
  const errors = pairs.flatMap(({ inkIndex, modelIndex, isReversed }, rank): GradingError[] => {
    const indices = { strokeIndex: inkIndex + 1, modelStrokeIndex: modelIndex + 1 };
    const { points, ending } = kanji.strokes[modelIndex];
    const skipsAhead =
      inkIndex === ink.length - 1 && ink.length < model.length - 1 && modelIndex > inkIndex;
    if (sequence[rank] !== modelIndex || skipsAhead) return [{ ...indices, kind: 'order' }];
    if (isReversed) return [{ ...indices, kind: 'direction' }];
    if (getSize([aligned[inkIndex]]) - getSize([points]) > 10 + tolerances.overshoot) {
      return settings.overshootCheck ? [{ ...indices, kind: 'overshoot' }] : [];
    }
    if (getMeanDistance(aligned[inkIndex], points) > tolerances.meanDistance)
      return [{ ...indices, kind: 'shape' }];
    if (settings.endingCheck && ending !== 'none' && classifyEnding(written[inkIndex]) !== ending) {
      return [{ ...indices, kind: 'ending', detail: `${ending}Expected` }];
    }
    return [];
  });
  ink.forEach((_, index) => {
    if (!pairs.some(({ inkIndex }) => inkIndex === index))
      errors.push({ strokeIndex: index + 1, kind: 'extra' });
  });
  for (const { index } of kanji.strokes) {
    if (!sequence.includes(index - 1))
      errors.push({ strokeIndex: index, modelStrokeIndex: index, kind: 'missing' });
  }
  return { result: errors.length === 0 ? 'pass' : 'fail', errors, modelToInk };
}
