import * as fc from 'fast-check';

import { fitInkToFlower, INK_RADIUS } from '../../components/panels/flower/fitInkToFlower';
import { getBoundingBox, getDistance } from '../../lib/geometry/polyline';
import { transformPoints } from '../../lib/geometry/transform';

const FLOWER_CENTRE = { x: 50, y: 50 };

/** A stroke can leave the 109 box. */
const coordinate = fc.integer({ min: -40, max: 150 });
const stroke = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 });
const fittedPoints = fc
  .array(stroke, { minLength: 1 })
  .map((strokes) => transformPoints(strokes.flat(), fitInkToFlower(strokes)));

test('centres any writing in the flower', () => {
  fc.assert(
    fc.property(fittedPoints, (points) => {
      const { x0, y0, x1, y1 } = getBoundingBox(points);

      expect(getDistance({ x: (x0 + x1) / 2, y: (y0 + y1) / 2 }, FLOWER_CENTRE)).toBeCloseTo(0);
    }),
    { seed: 1 },
  );
});

test('keeps any writing inside the petals', () => {
  fc.assert(
    fc.property(fittedPoints, (points) => {
      const radius = Math.max(...points.map((point) => getDistance(point, FLOWER_CENTRE)));

      expect(radius).toBeLessThan(INK_RADIUS + 1e-9);
    }),
    { seed: 1 },
  );
});
