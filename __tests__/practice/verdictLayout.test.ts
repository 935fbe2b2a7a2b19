import * as fc from 'fast-check';

import { traceKanji } from '../../dev/handwriting/traceKanji';
import { IDENTITY_TRANSFORM } from '../../lib/geometry/transform';
import { ALL_KANJI, getKanji } from '../../lib/kanji/kanjiData';
import { createPointCounter } from '../../lib/layout/pointCounter';
import { doRectsOverlap, getDistanceToRect } from '../../lib/layout/rect';
import { getVerdictLayout } from '../../lib/layout/verdictLayout';
import { ERROR_KINDS, type ErrorKind } from '../../types/grading';
import type { Kanji } from '../../types/kanji';

/** The nth kind is the error of the nth stroke. `offset` displaces the ink, in units. */
function layOutErrors(kanji: Kanji, kinds: ErrorKind[], size: number, offset = 0) {
  const strokes = traceKanji(kanji).map((stroke) =>
    stroke.map(({ t, x, y }) => ({ t, x: x + offset, y: y - offset })),
  );
  const errors = kinds
    .slice(0, kanji.strokeCount)
    .map((kind, index) => ({ kind, strokeIndex: index + 1 }));
  const verdict = { result: 'fail' as const, errors, modelToInk: IDENTITY_TRANSFORM };
  return { ...getVerdictLayout({ kanji, strokes, verdict, size }), errors, size };
}

function assertProperty(predicate: (layout: ReturnType<typeof layOutErrors>) => void) {
  const property = fc.property(
    fc.constantFrom(...ALL_KANJI.map(({ id }) => id)),
    fc.array(fc.constantFrom(...ERROR_KINDS), { minLength: 1, maxLength: 19, size: 'max' }),
    fc.integer({ min: 280, max: 800 }),
    fc.integer({ min: -40, max: 40 }),
    (kanjiId, kinds, size, offset) =>
      predicate(layOutErrors(getKanji(kanjiId), kinds, size, offset)),
  );
  fc.assert(property, { seed: 1 });
}

test('bubbles overlap neither each other nor the ×', () => {
  assertProperty(({ mark, bubbles }) => {
    const rects = [mark, ...bubbles.map(({ rect }) => rect)];
    for (const rect of rects) {
      expect(rects.filter((other) => doRectsOverlap(rect, other))).toHaveLength(1);
    }
  });
});

test('bubbles stay inside the square', () => {
  assertProperty(({ bubbles, size }) => {
    for (const { left, top, width, height } of bubbles.map(({ rect }) => rect)) {
      expect(Math.min(left, top, size - left - width, size - top - height)).toBeGreaterThan(0);
    }
  });
});

test('each of the first twelve errors has a bubble', () => {
  assertProperty(({ bubbles, errors }) => {
    expect(bubbles.slice(0, 12).map(({ error }) => error)).toEqual(errors.slice(0, 12));
  });
});

test.each(ERROR_KINDS)('a single %s error shows its reason in the smallest square', (kind) => {
  expect(layOutErrors(getKanji('臓'), [kind], 280).bubbles).toMatchObject([{ hasReason: true }]);
});

test('many errors shrink to numbers', () => {
  const { bubbles } = layOutErrors(getKanji('臓'), Array(5).fill('shape'), 644);

  expect(bubbles).toMatchObject(Array(5).fill({ hasReason: false }));
});

test('the × leaves a corner that has ink', () => {
  const { mark } = layOutErrors(getKanji('臓'), ['shape'], 400, 20);

  expect(getDistanceToRect({ x: 360, y: 40 }, mark)).toBeGreaterThan(0);
});

test('the point counter agrees with a direct count', () => {
  const cellCentre = fc.integer({ min: 0, max: 63 }).map((index) => index + 0.5);
  const edge = fc.integer({ min: -10, max: 70 });
  const property = fc.property(
    fc.array(fc.record({ x: cellCentre, y: cellCentre }), { minLength: 30 }),
    fc.record({ left: edge, top: edge, width: fc.nat(70), height: fc.nat(70) }),
    (points, rect) => {
      const expected = points.filter((point) => getDistanceToRect(point, rect) === 0).length;
      expect(createPointCounter(points, 64)(rect, 0)).toBe(expected);
    },
  );

  fc.assert(property, { seed: 1 });
});
