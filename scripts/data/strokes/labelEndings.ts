import { STROKE_POINT_COUNT } from '../../../constants/grid';
import { getDistance, getPolylineLength } from '../../../lib/geometry/polyline';
import type { Point } from '../../../types/geometry';
import type { Ending, Stroke } from '../../../types/stroke';
import { getEndingOverrides } from './endingOverrides';
import type { KanjiVgStroke } from './kanjiVg';
import { samplePath } from './samplePath';
import { trimHook } from './trimHook';

export type LabelledStroke = Pick<Stroke, 'path' | 'ending' | 'displayEnding'>;

const SWEEP_TYPES = /^[㇒㇏㇇㇀]/u;
const HOOK_TYPES = /^([㇚㇆㇈㇂㇙㇉]|(㇟b?|㇖[ab]|㇕va?)(\/|$))/u;
/** Types that national guidance lets end with either a stop or a sweep. */
const OPTIONAL_ENDING_TYPES = /^(㇜|㇖|㇋|㇑a?\/㇒|㇒\/㇑)$/u;
/** The inner dot of 心. KanjiVG draws a flick toward the next dot, which is not taught. */
const FLICKED_DOT_TYPE = '㇔a';

/** A stop shorter than this many units has too few touch samples to measure its speed. */
const MIN_CHECKED_STOP_LENGTH = 20;
/** An end within this many units of another stroke touches it. */
const CONTACT_DISTANCE = 4;

function isRisingAtEnd(points: Point[]): boolean {
  return points[points.length - 1].y < points[points.length - 2].y;
}

function getDisplayEnding(type: string, points: Point[]): Ending {
  if (SWEEP_TYPES.test(type) || type === '㇖') return 'sweep';
  if (HOOK_TYPES.test(type)) return 'hook';
  // KanjiVG types the hooked vertical of 示 as a plain one.
  if (type.startsWith('㇑') && isRisingAtEnd(points)) return 'hook';
  return type === '㇜' && isRisingAtEnd(points) ? 'sweep' : 'stop';
}

function isEndingChecked(
  ending: Ending,
  type: string,
  index: number,
  centreLines: Point[][],
): boolean {
  if (ending === 'hook') return true;
  if (OPTIONAL_ENDING_TYPES.test(type)) return false;
  const points = centreLines[index];
  const touchesEnd = (point: Point): boolean =>
    getDistance(point, points[points.length - 1]) <= CONTACT_DISTANCE;
  const isLastStroke = index === centreLines.length - 1;
  // In 阝 and 了 the next stroke starts where this one ends, so the pen may rest there.
  if (ending === 'sweep')
    return type !== '㇇' || isLastStroke || !touchesEnd(centreLines[index + 1][0]);
  if (isLastStroke && type.startsWith('㇑')) return false;
  if (getPolylineLength(points) < MIN_CHECKED_STOP_LENGTH) return false;
  return !centreLines.some((other) => other !== points && other.some(touchesEnd));
}

export function labelEndings(kanjiId: string, strokes: KanjiVgStroke[]): LabelledStroke[] {
  const overrides = getEndingOverrides(kanjiId, strokes.length);
  const paths = strokes.map(({ path, type }, index) =>
    type === FLICKED_DOT_TYPE || overrides[index]?.trimHook ? trimHook(path) : path,
  );
  const centreLines = paths.map((path) => samplePath(path, STROKE_POINT_COUNT));
  return strokes.map(({ type }, index) => {
    const override = overrides[index];
    const displayEnding = override?.ending ?? getDisplayEnding(type, centreLines[index]);
    const isChecked =
      override?.isChecked ?? isEndingChecked(displayEnding, type, index, centreLines);
    return { path: paths[index], ending: isChecked ? displayEnding : 'none', displayEnding };
  });
}
