import { listStrings } from '../../../constants/strings';
import { groupByRadical, groupBySection, type KanjiGroup } from '../../../lib/kanji/groupKanji';
import type { Kanji } from '../../../types/kanji';
import type { SortMode } from '../../../types/settings';

export interface HeaderItem {
  type: 'header';
  /** Also the section's text in the index. */
  key: string;
  title: string;
  kanjiCount: number;
}

export interface RowItem {
  /** Items of one type have one height, from which FlashList estimates the unmeasured ones. */
  type: 'row' | 'radicalRow';
  key: string;
  kanjiList: Kanji[];
  /** The radicals whose first tile is in this row. Empty for the type `row`. */
  radicalGroups: KanjiGroup[];
}

export type GridItem = HeaderItem | RowItem;

function splitIntoRows(kanjiList: readonly Kanji[], columnCount: number): RowItem[] {
  return Array.from({ length: Math.ceil(kanjiList.length / columnCount) }, (_, rowIndex) => {
    const rowKanji = kanjiList.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
    return { type: 'row', key: rowKanji[0].id, kanjiList: rowKanji, radicalGroups: [] };
  });
}

/** Half of the radicals have a single kanji, so a radical shares a row where all its tiles fit. */
function packRadicalRows(kanjiList: readonly Kanji[], columnCount: number): RowItem[] {
  const rows: RowItem[] = [];
  for (const group of groupByRadical(kanjiList)) {
    const lastRow = rows.at(-1);
    if (
      lastRow?.type === 'radicalRow' &&
      lastRow.kanjiList.length + group.kanjiList.length <= columnCount
    ) {
      lastRow.kanjiList.push(...group.kanjiList);
      lastRow.radicalGroups.push(group);
    } else {
      const [firstRow, ...otherRows] = splitIntoRows(group.kanjiList, columnCount);
      rows.push({ ...firstRow, type: 'radicalRow', radicalGroups: [group] }, ...otherRows);
    }
  }
  return rows;
}

export function buildSectionItems(
  sortedKanji: readonly Kanji[],
  sortMode: SortMode,
  columnCount: number,
): GridItem[] {
  const buildRows = sortMode === 'radical' ? packRadicalRows : splitIntoRows;
  return groupBySection(sortedKanji, sortMode).flatMap(({ key, kanjiList }): GridItem[] => {
    const title = listStrings.formatSectionTitle[sortMode](key);
    return [
      { type: 'header', key, title, kanjiCount: kanjiList.length },
      ...buildRows(kanjiList, columnCount),
    ];
  });
}

/** Search results form one section, so that they fit above the keyboard. */
export function buildSearchResultItems(matches: readonly Kanji[], columnCount: number): GridItem[] {
  const title = listStrings.searchResultsTitle;
  return [
    { type: 'header', key: title, title, kanjiCount: matches.length },
    ...splitIntoRows(matches, columnCount),
  ];
}

/** Returns -1 when no row holds `kanjiId`. */
export function findRowIndex(items: readonly GridItem[], kanjiId: string): number {
  return items.findIndex(
    (item) => item.type !== 'header' && item.kanjiList.some((kanji) => kanji.id === kanjiId),
  );
}
