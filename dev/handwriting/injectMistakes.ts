// Each injector returns a changed copy of `strokes`. `strokeIndex` is 1-based, as in a verdict.

import {
  findEarlierIndex,
  getBoundingBox,
  getDistance,
  getPointAtLength,
  getPolylineLength,
  interpolatePoint,
  resamplePolyline,
} from '../../lib/geometry/polyline';
import { IDENTITY_TRANSFORM, transformPoint } from '../../lib/geometry/transform';
import type { AffineTransform, Point } from '../../types/geometry';
import type { InkStroke } from '../../types/ink';
import { traceStroke } from './traceKanji';

/** Distance over which the direction of a stroke's end is measured, in units. */
const END_DIRECTION_SPAN = 8;
/** Distance along the stroke between two corners of a zigzag, in units. */
const ZIGZAG_SPACING = 8;

export function replaceStroke(
  strokes: InkStroke[],
  strokeIndex: number,
  createReplacement: (stroke: InkStroke) => InkStroke,
): InkStroke[] {
  return strokes.map((stroke, index) =>
    index === strokeIndex - 1 ? createReplacement(stroke) : stroke,
  );
}

/** Moves each sample to the same fraction of the length of `path`, which keeps the timing. */
function moveOntoPath(stroke: InkStroke, path: Point[]): InkStroke {
  const scale = getPolylineLength(path) / getPolylineLength(stroke);
  let arcLength = 0;
  return stroke.map((sample, index) => {
    arcLength += getDistance(stroke[Math.max(index - 1, 0)], sample);
    return { ...getPointAtLength(path, arcLength * scale), t: sample.t };
  });
}

/** Exchanges the stroke at `strokeIndex` with the next one. */
export function swapStrokes(strokes: InkStroke[], strokeIndex: number): InkStroke[] {
  const swapped = [...strokes];
  swapped.splice(strokeIndex - 1, 2, strokes[strokeIndex], strokes[strokeIndex - 1]);
  return swapped;
}

export function reverseStroke(strokes: InkStroke[], strokeIndex: number): InkStroke[] {
  return replaceStroke(strokes, strokeIndex, (stroke) =>
    stroke.map(({ t }, index) => ({ ...stroke[stroke.length - 1 - index], t })),
  );
}

export function omitStroke(strokes: InkStroke[], strokeIndex: number): InkStroke[] {
  return strokes.filter((_, index) => index !== strokeIndex - 1);
}

/** Writes the stroke at `strokeIndex` and the next one without lifting the pen. */
export function joinStrokes(strokes: InkStroke[], strokeIndex: number): InkStroke[] {
  const joined = replaceStroke(strokes, strokeIndex, (stroke) => [
    ...stroke,
    ...strokes[strokeIndex],
  ]);
  return omitStroke(joined, strokeIndex + 1);
}

/** Appends a dot in the corner of the character's bounding box that is farthest from any ink. */
export function addExtraDot(strokes: InkStroke[]): InkStroke[] {
  const samples = strokes.flat();
  const { x0, y0, x1, y1 } = getBoundingBox(samples);
  const getClearance = (corner: Point): number =>
    Math.min(...samples.map((sample) => getDistance(sample, corner)));
  const [{ x, y }] = [x0, x1]
    .flatMap((cornerX) => [y0, y1].map((cornerY) => ({ x: cornerX, y: cornerY })))
    .sort((first, second) => getClearance(second) - getClearance(first));
  const points = [
    { x: x - 3, y: y - 3 },
    { x: x + 3, y: y + 3 },
  ];
  const startTimeMs = samples[samples.length - 1].t;
  return [...strokes, traceStroke({ points, displayEnding: 'stop' }, { startTimeMs })];
}

/** Continues a stroke for `length` units in its final direction. The ending keeps its timing. */
export function extendStroke(
  strokes: InkStroke[],
  strokeIndex: number,
  length: number,
): InkStroke[] {
  return replaceStroke(strokes, strokeIndex, (stroke) => {
    const end = stroke[stroke.length - 1];
    const tailIndex = findEarlierIndex(stroke, stroke.length - 1, END_DIRECTION_SPAN);
    const newEnd = interpolatePoint(
      end,
      stroke[tailIndex],
      -length / getDistance(stroke[tailIndex], end),
    );
    const addedMs = ((end.t - stroke[0].t) * length) / getPolylineLength(stroke);
    const tail = stroke
      .slice(tailIndex + 1)
      .map(({ t, x, y }) => ({ t: t + addedMs, x: x + newEnd.x - end.x, y: y + newEnd.y - end.y }));
    return [...stroke.slice(0, tailIndex + 1), ...tail];
  });
}

/** Replaces a stroke by a zigzag that deviates `amplitude` units to each side of it. */
export function zigzagStroke(
  strokes: InkStroke[],
  strokeIndex: number,
  amplitude: number,
): InkStroke[] {
  return replaceStroke(strokes, strokeIndex, (stroke) => {
    const axis = resamplePolyline(
      stroke,
      Math.ceil(getPolylineLength(stroke) / ZIGZAG_SPACING) + 1,
    );
    const points = axis.map(({ x, y }, index) => {
      if (index === 0 || index === axis.length - 1) return { x, y };
      const direction = Math.atan2(y - axis[index - 1].y, x - axis[index - 1].x);
      const offset = index % 2 === 0 ? amplitude : -amplitude;
      return { x: x - offset * Math.sin(direction), y: y + offset * Math.cos(direction) };
    });
    return traceStroke({ points, displayEnding: 'stop' }, { startTimeMs: stroke[0].t });
  });
}

/** Replaces a stroke by its chord. */
export function straightenStroke(strokes: InkStroke[], strokeIndex: number): InkStroke[] {
  return replaceStroke(strokes, strokeIndex, (stroke) =>
    moveOntoPath(stroke, [stroke[0], stroke[stroke.length - 1]]),
  );
}

/** Rests the pen before lift-off, which turns a sweep into a stop. */
export function appendDwell(strokes: InkStroke[], strokeIndex: number, dwellMs = 200): InkStroke[] {
  return replaceStroke(strokes, strokeIndex, (stroke) => {
    const end = stroke[stroke.length - 1];
    return [...stroke, { ...end, t: end.t + dwellMs }];
  });
}

/** Lifts the pen halfway along a stroke. */
export function splitStroke(strokes: InkStroke[], strokeIndex: number): InkStroke[] {
  return strokes.flatMap((stroke, index) => {
    if (index !== strokeIndex - 1) return [stroke];
    const halfLength = getPolylineLength(stroke) / 2;
    const splitIndex = stroke.findIndex(
      (_, count) => getPolylineLength(stroke.slice(0, count + 1)) >= halfLength,
    );
    return [stroke.slice(0, splitIndex), stroke.slice(splitIndex)];
  });
}

export function moveStroke(strokes: InkStroke[], strokeIndex: number, offset: Point): InkStroke[] {
  return replaceStroke(strokes, strokeIndex, (stroke) =>
    stroke.map(({ t, x, y }) => ({ t, x: x + offset.x, y: y + offset.y })),
  );
}

/** Scales, slants or moves the whole character. The timing does not change. */
export function transformInk(
  strokes: InkStroke[],
  transform: Partial<AffineTransform>,
): InkStroke[] {
  const fullTransform = { ...IDENTITY_TRANSFORM, ...transform };
  return strokes.map((stroke) =>
    stroke.map((sample) => ({ t: sample.t, ...transformPoint(sample, fullTransform) })),
  );
}
