import { GRID_SIZE } from '../../constants/grid';
import { errorKindLabels } from '../../constants/strings';
import { MIN_TARGET_SIZE, spacing, textSizes } from '../../constants/theme';
import type { Point } from '../../types/geometry';
import type { ErrorKind, GradingError, Verdict } from '../../types/grading';
import type { InkStroke } from '../../types/ink';
import type { Kanji } from '../../types/kanji';
import { getPointAtLength, getPolylineLength, resamplePolyline } from '../geometry/polyline';
import { transformPoints } from '../geometry/transform';
import { INK_WIDTH } from '../ink/inkOutline';
import { type BubblePosition, layOutBubbles } from './bubbleLayout';
import { estimateTextWidth } from './estimateTextWidth';
import { createPointCounter, type PointCounter } from './pointCounter';
import type { Rect } from './rect';

export interface VerdictLayoutInput {
  kanji: Pick<Kanji, 'strokes'>;
  strokes: readonly InkStroke[];
  verdict: Verdict;
  /** Side of the square, in points. */
  size: number;
}

/** Lengths are in points. */
interface BubbleMetrics {
  /** Of the touch target, which includes a margin around the bubble. */
  height: number;
  numberSize: number;
  reasonSize: keyof typeof textSizes;
}

export interface Bubble extends BubblePosition {
  error: GradingError;
  /** False when the bubble shows only its number. */
  hasReason: boolean;
  metrics: BubbleMetrics;
}

/** Positions inside the square, in points. */
export interface VerdictLayout {
  /** Bounds of the ○ or ×. */
  mark: Rect;
  bubbles: Bubble[];
}

const REGULAR_BUBBLE: BubbleMetrics = {
  height: MIN_TARGET_SIZE,
  numberSize: 28,
  reasonSize: 'small',
};
const LARGE_BUBBLE: BubbleMetrics = { height: 52, numberSize: 34, reasonSize: 'label' };
const MIN_SQUARE_SIZE_FOR_LARGE_BUBBLES = 520;
/** Enough for every stroke of the densest kanji. Further errors appear in the list only. */
const MAX_BUBBLE_COUNT = 20;
const MAX_REASON_COUNT = 4;
/** The largest fraction of the square's area that bubbles with reasons may cover. */
const MAX_REASON_COVERAGE = 0.1;
/** As fractions of the square's side. */
const PASS_MARK_SIZE = 0.92;
const FAIL_MARK_SIZE = 0.18;
const FAIL_MARK_MARGIN = 0.025;
/** In units. */
const INK_POINT_SPACING = 3;
/** Strokes often share an end point, so an anchor lies this many units along its own stroke. */
const ANCHOR_INSET = 4;

function getErrorPolyline(error: GradingError, input: VerdictLayoutInput): readonly Point[] {
  if (error.kind === 'tooSmall') return input.strokes[0];
  if (error.kind !== 'missing') return input.strokes[error.strokeIndex - 1];
  const { points } = input.kanji.strokes[error.strokeIndex - 1];
  return transformPoints(points, input.verdict.modelToInk);
}

/** Returns the points of `polyline` to which a bubble may point, in order of preference. */
function listAnchors(kind: ErrorKind, polyline: readonly Point[]): Point[] {
  const length = getPolylineLength(polyline);
  const [start, middle, end] = [ANCHOR_INSET, length / 2, length - ANCHOR_INSET].map((arcLength) =>
    getPointAtLength(polyline, arcLength),
  );
  if (kind === 'ending' || kind === 'overshoot') return [end];
  return kind === 'direction' ? [start] : [start, middle, end];
}

function samplePolyline(polyline: readonly Point[]): Point[] {
  const length = Math.min(GRID_SIZE, getPolylineLength(polyline));
  return resamplePolyline(polyline, 2 + Math.floor(length / INK_POINT_SPACING));
}

/** Returns the corner with the least ink; top right on a tie. */
function findFailMarkRect(countInkPoints: PointCounter, size: number): Rect {
  const side = FAIL_MARK_SIZE * size;
  const near = FAIL_MARK_MARGIN * size;
  const far = size - near - side;
  return [near, far]
    .flatMap((top) => [far, near].map((left) => ({ left, top, width: side, height: side })))
    .reduce((best, rect) =>
      countInkPoints(rect, near) < countInkPoints(best, near) ? rect : best,
    );
}

function getReasonBubbleWidth({ kind }: GradingError, metrics: BubbleMetrics): number {
  const { text, caption } = errorKindLabels[kind];
  const textWidth = Math.max(
    estimateTextWidth(text, textSizes[metrics.reasonSize].fontSize),
    estimateTextWidth(caption, textSizes.caption.fontSize),
  );
  return metrics.height + Math.ceil(textWidth) + spacing.md;
}

function hasRoomForReasons(
  errors: readonly GradingError[],
  metrics: BubbleMetrics,
  size: number,
): boolean {
  const totalWidth = errors.reduce((sum, error) => sum + getReasonBubbleWidth(error, metrics), 0);
  return (
    errors.length <= MAX_REASON_COUNT &&
    totalWidth * metrics.height <= MAX_REASON_COVERAGE * size * size
  );
}

function getFailLayout(input: VerdictLayoutInput): VerdictLayout {
  const { strokes, verdict, size } = input;
  const scale = size / GRID_SIZE;
  const scalePoint = ({ x, y }: Point): Point => ({ x: x * scale, y: y * scale });
  const errors = verdict.errors.slice(0, MAX_BUBBLE_COUNT);
  const metrics = size >= MIN_SQUARE_SIZE_FOR_LARGE_BUBBLES ? LARGE_BUBBLE : REGULAR_BUBBLE;
  const hasReason = hasRoomForReasons(errors, metrics, size);
  const requests = errors.map((error) => {
    const polyline = getErrorPolyline(error, input);
    const anchors = listAnchors(error.kind, polyline).map(scalePoint);
    return {
      // A bare number keeps to the preferred anchor, as the numbers of Step 1 do.
      anchors: hasReason ? anchors : anchors.slice(0, 1),
      strokePoints: samplePolyline(polyline).map(scalePoint),
      width: hasReason ? getReasonBubbleWidth(error, metrics) : metrics.height,
      height: metrics.height,
    };
  });

  // This adds the missing strokes, and gives the wrong ones twice the weight.
  const inkPoints = [
    ...strokes.flatMap(samplePolyline).map(scalePoint),
    ...requests.flatMap(({ strokePoints }) => strokePoints),
  ];
  const countInkPoints = createPointCounter(inkPoints, size);
  const mark = findFailMarkRect(countInkPoints, size);
  // A number's disc is smaller than its touch target.
  const clearance = (scale * INK_WIDTH) / 2 + (hasReason ? spacing.xs : -spacing.sm);
  const area = { squareSize: size, countInkPoints, clearance, obstacles: [mark] };
  const bubbles = layOutBubbles(requests, area).flatMap((position, index) =>
    position ? [{ ...position, error: errors[index], hasReason, metrics }] : [],
  );
  return { mark, bubbles };
}

export function getVerdictLayout(input: VerdictLayoutInput): VerdictLayout {
  if (input.verdict.result === 'fail') return getFailLayout(input);
  const side = PASS_MARK_SIZE * input.size;
  const margin = (input.size - side) / 2;
  return { mark: { left: margin, top: margin, width: side, height: side }, bubbles: [] };
}
