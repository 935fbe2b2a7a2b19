import { GRID_SIZE } from '../../constants/grid';
import { errorKindLabels } from '../../constants/strings/errors';
import { MIN_TARGET_SIZE, spacing, textSizes } from '../../constants/theme';
import type { Point } from '../../types/geometry';
import type { GradingError, Verdict } from '../../types/grading';
import type { InkStroke } from '../../types/ink';
import type { Kanji } from '../../types/kanji';
import { getPointAtLength, getPolylineLength, resamplePolyline } from '../geometry/polyline';
import { transformPoints } from '../geometry/transform';
import { layOutBubbles } from './bubbleLayout';
import { countPointsInRect, type Rect } from './rect';

export interface VerdictLayoutInput {
  kanji: Pick<Kanji, 'strokes'>;
  strokes: readonly InkStroke[];
  verdict: Verdict;
  /** Side of the square, in points. */
  size: number;
}

export interface Bubble {
  error: GradingError;
  rect: Rect;
  /** The point of the stroke at which the bubble's leader line ends. */
  anchor: Point;
  /** False when the bubble shows only its number. */
  hasReason: boolean;
}

/** Positions inside the square, in points. */
export interface VerdictLayout {
  /** Bounds of the ○ or ×. */
  mark: Rect;
  bubbles: Bubble[];
}

/** Enough for every stroke of the densest kanji. Further errors appear in the list only. */
const MAX_BUBBLE_COUNT = 20;
const MAX_REASON_COUNT = 4;
/** The largest fraction of the square's area that bubbles with reasons may cover. */
const MAX_REASON_COVERAGE = 0.13;
/** As fractions of the square's side. */
const PASS_MARK_SIZE = 0.92;
const FAIL_MARK_SIZE = 0.2;
const FAIL_MARK_MARGIN = 0.025;
/** In units. */
const INK_POINT_SPACING = 4;
/** Strokes often share an end point, so an anchor lies this many units along its own stroke. */
const ANCHOR_INSET = 4;

function getErrorPolyline(error: GradingError, input: VerdictLayoutInput): readonly Point[] {
  if (error.kind === 'tooSmall') return input.strokes[0];
  if (error.kind !== 'missing') return input.strokes[error.strokeIndex - 1];
  const { points } = input.kanji.strokes[error.strokeIndex - 1];
  return transformPoints(points, input.verdict.modelToInk);
}

function getAnchor(error: GradingError, input: VerdictLayoutInput): Point {
  const polyline = getErrorPolyline(error, input);
  const length = getPolylineLength(polyline);
  if (error.kind === 'ending' || error.kind === 'overshoot') {
    return getPointAtLength(polyline, length - ANCHOR_INSET);
  }
  const isAboutStart = error.kind === 'order' || error.kind === 'direction';
  return getPointAtLength(polyline, isAboutStart ? ANCHOR_INSET : length / 2);
}

/** Returns evenly spaced points of the ink and of the missing strokes, in units. */
function sampleInk(input: VerdictLayoutInput): Point[] {
  const missingPolylines = input.verdict.errors
    .filter(({ kind }) => kind === 'missing')
    .map((error) => getErrorPolyline(error, input));
  return [...input.strokes, ...missingPolylines].flatMap((polyline) => {
    const length = Math.min(GRID_SIZE, getPolylineLength(polyline));
    return resamplePolyline(polyline, 2 + Math.floor(length / INK_POINT_SPACING));
  });
}

/** Returns the corner with the least ink; top right on a tie. */
function findFailMarkRect(inkPoints: readonly Point[], size: number): Rect {
  const side = FAIL_MARK_SIZE * size;
  const near = FAIL_MARK_MARGIN * size;
  const far = size - near - side;
  return [near, far]
    .flatMap((top) => [far, near].map((left) => ({ left, top, width: side, height: side })))
    .reduce((best, rect) =>
      countPointsInRect(inkPoints, rect) < countPointsInRect(inkPoints, best) ? rect : best,
    );
}

/** A Japanese character is one em wide, and a Latin one about half of that. */
function getReasonBubbleWidth({ kind }: GradingError): number {
  const { text, caption } = errorKindLabels[kind];
  const textWidth = Math.max(
    text.length * textSizes.small.fontSize,
    caption.length * textSizes.caption.fontSize * 0.55,
  );
  return MIN_TARGET_SIZE + Math.ceil(textWidth) + spacing.md;
}

export function getVerdictLayout(input: VerdictLayoutInput): VerdictLayout {
  const { verdict, size } = input;
  if (verdict.result === 'pass') {
    const side = PASS_MARK_SIZE * size;
    const margin = (size - side) / 2;
    return { mark: { left: margin, top: margin, width: side, height: side }, bubbles: [] };
  }

  const scale = size / GRID_SIZE;
  const scalePoint = ({ x, y }: Point): Point => ({ x: x * scale, y: y * scale });
  const inkPoints = sampleInk(input).map(scalePoint);
  const mark = findFailMarkRect(inkPoints, size);

  const errors = verdict.errors.slice(0, MAX_BUBBLE_COUNT);
  const totalWidth = errors.reduce((sum, error) => sum + getReasonBubbleWidth(error), 0);
  const hasReason =
    errors.length <= MAX_REASON_COUNT &&
    totalWidth * MIN_TARGET_SIZE <= MAX_REASON_COVERAGE * size * size;
  const requests = errors.map((error) => ({
    anchor: scalePoint(getAnchor(error, input)),
    width: hasReason ? getReasonBubbleWidth(error) : MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
  }));
  const rects = layOutBubbles(requests, { squareSize: size, inkPoints, obstacles: [mark] });
  const bubbles = rects.flatMap((rect, index) =>
    rect ? [{ error: errors[index], rect, anchor: requests[index].anchor, hasReason }] : [],
  );
  return { mark, bubbles };
}
