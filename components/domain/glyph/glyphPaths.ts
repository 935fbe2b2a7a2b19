import { Skia, type SkPath } from '@shopify/react-native-skia';

import { getArrows } from '../../../lib/ink/annotations';
import { getCentreLine, type PathMeasure } from '../../../lib/ink/centreLine';
import { getInkOutline } from '../../../lib/ink/inkOutline';
import { getNibOutline, type NibSample } from '../../../lib/ink/nibOutline';
import { getNibSamples } from '../../../lib/ink/widthProfile';
import type { InkStroke } from '../../../types/ink';
import type { Stroke } from '../../../types/stroke';

/** A result is kept for as long as its argument is reachable. */
function memoizeByIdentity<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? compute(key);
    cache.set(key, value);
    return value;
  };
}

/** Skia measures to 0.5 units at a scale of 1, which is too coarse for a hook. */
const MEASURE_SCALE = 20;

function measurePath(svgPath: string): PathMeasure {
  const path = Skia.Path.MakeFromSVGString(svgPath);
  const contour = path && Skia.ContourMeasureIter(path, false, MEASURE_SCALE).next();
  if (!contour) throw new Error(`svgPath "${svgPath}" has no contour`);
  return {
    getTotalLength: () => contour.length(),
    getPointAtLength: (distance) => {
      const [{ x, y }] = contour.getPosTan(distance);
      return { x, y };
    },
  };
}

export const getModelSamples = memoizeByIdentity((stroke: Stroke): NibSample[] =>
  getNibSamples(getCentreLine(measurePath(stroke.path), stroke), stroke),
);

export const getModelPath = memoizeByIdentity((stroke: Stroke): SkPath =>
  Skia.PathBuilder.Make()
    .addPoly(getNibOutline(getModelSamples(stroke)), true)
    .build(),
);

export const getInkPath = memoizeByIdentity((stroke: InkStroke): SkPath =>
  Skia.PathBuilder.Make().addPoly(getInkOutline(stroke), true).build(),
);

export const getArrowPaths = memoizeByIdentity((strokes: readonly Stroke[]): SkPath[] => {
  const annotatedStrokes = strokes.map((stroke) => ({
    centreLine: getModelSamples(stroke),
    numberPosition: stroke.numberPosition,
  }));
  return getArrows(annotatedStrokes).map(({ shaft, head }) =>
    Skia.PathBuilder.Make().addPoly(shaft, false).addPoly(head, false).build(),
  );
});
