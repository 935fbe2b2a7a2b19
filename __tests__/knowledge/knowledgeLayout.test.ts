import * as fc from 'fast-check';

import { MIN_TARGET_SIZE } from '../../constants/theme';
import { getKnowledgeLayout } from '../../lib/layout/knowledgeLayout';
import { getStripLayout } from '../../lib/layout/stripLayout';
import { getWritingLayout } from '../../lib/layout/writingLayout';

const stripConstraints = fc.record({
  strokeCount: fc.integer({ min: 1, max: 19 }),
  width: fc.integer({ min: 200, max: 900 }),
  maxRowCount: fc.integer({ min: 1, max: 4 }),
});

// Heights exclude the top bar.
describe.each([
  [1180, 756, 'fixedPlayer'],
  [820, 1116, 'wideColumn'],
  [960, 550, 'fixedPlayer'],
  [507, 756, 'column'],
  [390, 780, 'column'],
  [360, 590, 'column'],
  [844, 340, 'fixedSquare'],
])('in %i × %i', (width, height, expectedArrangement) => {
  const layout = getKnowledgeLayout(
    getWritingLayout({ width, height, hand: 'right', hasSwitcher: true }),
  );

  test(`selects the ${expectedArrangement} arrangement`, () => {
    expect(layout.arrangement).toBe(expectedArrangement);
  });

  test('gives the character at least 240 points', () => {
    expect(layout.squareSize).toBeGreaterThanOrEqual(240);
  });

  test('keeps 19 strip cells large enough to press', () => {
    const strip = getStripLayout({
      strokeCount: 19,
      width: layout.cardWidth - 2 * layout.cardPadding,
    });

    expect(strip.cellSize).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
  });
});

test('keeps every strip cell inside the strip', () => {
  fc.assert(
    fc.property(stripConstraints, (constraints) => {
      const { cellOrigins, cellSize, height } = getStripLayout(constraints);
      return cellOrigins.every(
        ({ x, y }) => Math.round(x + cellSize) <= constraints.width && y + cellSize <= height,
      );
    }),
    { seed: 1 },
  );
});

test('uses at most maxRowCount strip rows', () => {
  fc.assert(
    fc.property(stripConstraints, (constraints) => {
      const rowOffsets = new Set(getStripLayout(constraints).cellOrigins.map(({ y }) => y));
      return rowOffsets.size <= constraints.maxRowCount;
    }),
    { seed: 1 },
  );
});
