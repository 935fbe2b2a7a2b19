import { FLOWER_BOX_SIZE } from '../../../lib/geometry/flowerPaths';
import { getBoundingBox, getDistance } from '../../../lib/geometry/polyline';
import { createAnchoredTransform } from '../../../lib/geometry/transform';
import type { AffineTransform } from '../../../types/geometry';
import type { InkStroke } from '../../../types/ink';

/** Keeps the ink clear of the cusps between petals. In flower-box units. */
export const INK_RADIUS = 29.5;
/** A larger scale would make the strokes of a small character look bloated. */
const MAX_SCALE = 0.75;
export const FLOWER_CENTRE = { x: FLOWER_BOX_SIZE / 2, y: FLOWER_BOX_SIZE / 2 };

/** Returns the transform from the 109 box that centres `strokes` inside the petals. */
export function fitInkToFlower(strokes: readonly InkStroke[]): AffineTransform {
  const samples = strokes.flat();
  const { x0, y0, x1, y1 } = getBoundingBox(samples);
  const centre = { x: (x0 + x1) / 2, y: (y0 + y1) / 2 };
  const radius = samples.reduce((max, sample) => Math.max(max, getDistance(centre, sample)), 0);
  const scale = Math.min(MAX_SCALE, INK_RADIUS / radius);
  return createAnchoredTransform({ a: scale, b: 0, c: 0, d: scale }, centre, FLOWER_CENTRE);
}
