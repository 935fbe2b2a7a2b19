import * as fc from 'fast-check';

import { buildSectionItems } from '../../components/panels/list/gridItems';
import { ALL_KANJI } from '../../lib/kanji/kanjiData';
import { sortKanji } from '../../lib/kanji/sortKanji';
import { getListLayout } from '../../lib/layout/listLayout';
import type { Kanji } from '../../types/kanji';
import { SORT_MODES, type SortMode } from '../../types/settings';

const subsetArbitrary = fc.subarray([...ALL_KANJI]);
const sortModeArbitrary = fc.constantFrom(...SORT_MODES);
const columnCountArbitrary = fc.integer({ min: 1, max: 12 });

const listIds = (kanjiList: Kanji[]) => kanjiList.map((kanji) => kanji.id);

function buildRows(kanjiList: readonly Kanji[], sortMode: SortMode, columnCount: number) {
  const items = buildSectionItems(sortKanji(kanjiList, sortMode), sortMode, columnCount);
  return items.filter((item) => item.type !== 'header');
}

fc.configureGlobal({ seed: 1 });

test('the rows hold each kanji once, in sort order', () => {
  fc.assert(
    fc.property(
      subsetArbitrary,
      sortModeArbitrary,
      columnCountArbitrary,
      (subset, sortMode, columnCount) => {
        const rows = buildRows(subset, sortMode, columnCount);

        expect(rows.flatMap((row) => listIds(row.kanjiList))).toEqual(
          listIds(sortKanji(subset, sortMode)),
        );
      },
    ),
  );
});

test('no row exceeds the column count', () => {
  fc.assert(
    fc.property(
      subsetArbitrary,
      sortModeArbitrary,
      columnCountArbitrary,
      (subset, sortMode, columnCount) => {
        const rowLengths = buildRows(subset, sortMode, columnCount).map(
          (row) => row.kanjiList.length,
        );

        expect(Math.max(...rowLengths)).toBeLessThanOrEqual(columnCount);
      },
    ),
  );
});

test("each radical header spans its own radical's tiles", () => {
  fc.assert(
    fc.property(subsetArbitrary, columnCountArbitrary, (subset, columnCount) => {
      const rows = buildRows(subset, 'radical', columnCount).filter(
        (row) => row.type === 'radicalRow',
      );
      const spannedIds = rows.map((row) =>
        row.radicalGroups.flatMap((group) => listIds(group.kanjiList).slice(0, columnCount)),
      );

      expect(spannedIds).toEqual(rows.map((row) => listIds(row.kanjiList)));
    }),
  );
});

test('radicals with few kanji share a row', () => {
  const [firstRow] = buildRows(ALL_KANJI, 'radical', 4);

  expect(firstRow.radicalGroups.map((group) => listIds(group.kanjiList))).toEqual([
    ['並'],
    ['乱', '乳'],
  ]);
});

test('a tile is between 60 and 124 pt on any phone or tablet', () => {
  const metricsArbitrary = fc.record({
    width: fc.integer({ min: 320, max: 1400 }),
    height: fc.integer({ min: 300, max: 1400 }),
    screenPadding: fc.constant(16),
    fontScale: fc.constantFrom(0.85, 1, 1.3, 2),
  });
  fc.assert(
    fc.property(metricsArbitrary, (metrics) => {
      const { tileSize } = getListLayout(metrics).grid;

      expect(tileSize).toBeGreaterThanOrEqual(60);
      expect(tileSize).toBeLessThanOrEqual(124);
    }),
    { numRuns: 1000 },
  );
});
