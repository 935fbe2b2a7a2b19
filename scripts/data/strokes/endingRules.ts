import { getDistance, getPolylineLength } from '../../../lib/geometry/polyline';
import type { Point } from '../../../types/geometry';
import type { Ending } from '../../../types/stroke';

export interface TypedStroke {
  /** KanjiVG's `kvg:type`. A slash separates alternatives, of which the first is drawn. */
  type: string;
  points: Point[];
}

const SWEEP_TYPES = /^([㇒㇏㇇㇀]|㇖$)/u;
const HOOK_TYPES = /^([㇚㇆㇈㇂㇙㇉]|(㇟b?|㇖[ab]|㇕va?)(\/|$))/u;
/** Types that handwriting may end with either a stop or a sweep. */
const OPTIONAL_ENDING_TYPES = /^(㇜|㇖|㇋|㇑a?\/㇒|㇒\/[㇑㇚])$/u;
/** The types of 糸 as a left radical, up to its left dot, which may also end either way. */
const THREAD_RADICAL_TYPES = '㇜㇜㇔㇑㇒';

/** A stop shorter than this has too few touch samples to measure its speed. Lengths are in units. */
const MIN_CHECKED_STOP_LENGTH = 20;
/** An end this near another stroke touches it. */
const CONTACT_DISTANCE = 4;
/** The sides of 口 and 日 end within this distance of the ends of the bar that closes them. */
const MAX_BOX_SIDE_PROTRUSION = 8;
/** A shorter vertical that leans left, as on the right of 艹, is often written as a sweep. */
const MAX_LEANING_LENGTH = 30;
const MIN_LEAN = 2;

function getEnd({ points }: TypedStroke): Point {
  return points[points.length - 1];
}

function isRisingAtEnd({ points }: TypedStroke): boolean {
  return points[points.length - 1].y < points[points.length - 2].y;
}

function isEndNear(stroke: TypedStroke, points: Point[], distance = CONTACT_DISTANCE): boolean {
  return points.some((point) => getDistance(point, getEnd(stroke)) <= distance);
}

/** KanjiVG ends the inner dot of 心 with a flick toward the next dot, which is not taught. */
export function isFlickedDot(stroke: TypedStroke): boolean {
  return (
    stroke.type.startsWith('㇔') && isRisingAtEnd(stroke) && getEnd(stroke).y > stroke.points[0].y
  );
}

export function getDisplayEnding(stroke: TypedStroke): Ending {
  if (SWEEP_TYPES.test(stroke.type)) return 'sweep';
  if (HOOK_TYPES.test(stroke.type)) return 'hook';
  // KanjiVG types the hooked vertical of 示 as a plain one.
  if (stroke.type.startsWith('㇑') && isRisingAtEnd(stroke)) return 'hook';
  return stroke.type === '㇜' && isRisingAtEnd(stroke) ? 'sweep' : 'stop';
}

function isSweepChecked(strokes: TypedStroke[], index: number): boolean {
  const stroke = strokes[index];
  const leadingTypes = strokes.slice(0, index + 1).map(({ type }) => type[0]);
  if (leadingTypes.join('') === THREAD_RADICAL_TYPES) return false;
  // The turn of 阝 or マ and the rise of 耳 end on the next stroke, where the pen may rest.
  return !(/^[㇇㇀]/u.test(stroke.type) && isEndNear(stroke, strokes[index + 1]?.points ?? []));
}

function isStopChecked(strokes: TypedStroke[], index: number): boolean {
  const stroke = strokes[index];
  const length = getPolylineLength(stroke.points);
  const isLeaning = length < MAX_LEANING_LENGTH && stroke.points[0].x - getEnd(stroke).x > MIN_LEAN;
  const isFinalVertical = index === strokes.length - 1 && stroke.type.startsWith('㇑');
  const otherPoints = strokes.flatMap((other) => (other === stroke ? [] : other.points));
  const laterBarEnds = strokes
    .slice(index + 1)
    .filter(({ type }) => type.startsWith('㇐'))
    .flatMap((bar) => [bar.points[0], getEnd(bar)]);
  const isBoxSide =
    /^[㇑㇕]/u.test(stroke.type) && isEndNear(stroke, laterBarEnds, MAX_BOX_SIDE_PROTRUSION);
  return !(
    length < MIN_CHECKED_STOP_LENGTH ||
    isLeaning ||
    isFinalVertical ||
    isBoxSide ||
    isEndNear(stroke, otherPoints)
  );
}

/** Returns whether the grader may require `ending` of `strokes[index]`. */
export function isEndingChecked(ending: Ending, strokes: TypedStroke[], index: number): boolean {
  if (ending === 'hook') return true;
  if (OPTIONAL_ENDING_TYPES.test(strokes[index].type)) return false;
  return ending === 'sweep' ? isSweepChecked(strokes, index) : isStopChecked(strokes, index);
}
