import * as fc from 'fast-check';

import { MIN_TARGET_SIZE } from '../../constants/theme';
import { ALL_KANJI } from '../../lib/kanji/kanjiData';
import { fitStrokeStrip } from '../../lib/layout/coachingLayout';
import { fitFuriganaFontSize } from '../../lib/layout/fitFuriganaFontSize';
import { doRectsOverlap } from '../../lib/layout/rect';
import { getStripLayout } from '../../lib/layout/stripLayout';
import { getWritingLayout, type WritingLayoutInput } from '../../lib/layout/writingLayout';
import { WRITING_HANDS } from '../../types/settings';

/** From a 360 × 640 phone with system bars and the storage banner, or a phone in landscape. */
const inputArbitrary = fc
  .record({
    width: fc.integer({ min: 320, max: 1400 }),
    height: fc.integer({ min: 286, max: 1400 }),
    hand: fc.constantFrom(...WRITING_HANDS),
    hasSwitcher: fc.boolean(),
  })
  .filter(({ width, height }) => height >= 486 || width >= 660);

function assertProperty(predicate: (input: WritingLayoutInput) => void) {
  fc.assert(fc.property(inputArbitrary, predicate), { seed: 1, numRuns: 500 });
}

function listRegions(input: WritingLayoutInput) {
  const { switcher, header, square, coaching, buttons } = getWritingLayout(input);
  return [header, square, coaching, buttons, ...(input.hasSwitcher ? [switcher] : [])];
}

test('the square is at least 280 pt', () => {
  assertProperty((input) => {
    expect(getWritingLayout(input).square.width).toBeGreaterThanOrEqual(280);
  });
});

test('every region lies inside the area', () => {
  assertProperty((input) => {
    for (const { left, top, width, height } of listRegions(input)) {
      const margin = Math.min(left, top, input.width - left - width, input.height - top - height);
      expect(margin).toBeGreaterThan(0);
    }
  });
});

test('no two regions overlap', () => {
  assertProperty((input) => {
    const regions = listRegions(input);
    for (const region of regions) {
      expect(regions.filter((other) => doRectsOverlap(region, other))).toHaveLength(1);
    }
  });
});

test('every region is at least as high as a touch target', () => {
  assertProperty((input) => {
    const heights = listRegions(input).map(({ height }) => height);
    expect(Math.min(...heights)).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
  });
});

test.each(WRITING_HANDS)('in landscape the buttons are opposite the %s hand', (hand) => {
  const { buttons, square } = getWritingLayout({
    width: 1180,
    height: 756,
    hand,
    hasSwitcher: true,
  });

  expect(square.left < buttons.left ? 'left' : 'right').toBe(hand);
});

test('a stroke strip never exceeds its height', () => {
  const sizeArbitrary = fc.record({
    width: fc.integer({ min: 280, max: 800 }),
    height: fc.integer({ min: -20, max: 400 }),
  });
  const property = fc.property(
    fc.integer({ min: 3, max: 19 }),
    sizeArbitrary,
    (strokeCount, size) => {
      const strip = fitStrokeStrip(strokeCount, size);
      fc.pre(strip !== undefined);
      expect(getStripLayout(strip).height).toBeLessThanOrEqual(size.height);
    },
  );

  fc.assert(property, { seed: 1 });
});

test('every prompt fits the header of a 360 pt phone at 18 pt or more', () => {
  const fontSizes = ALL_KANJI.map(({ usages: [usage] }) =>
    fitFuriganaFontSize(usage.promptPhrase ?? usage.furigana, { width: 208, height: 44 }),
  );

  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(18);
});
