import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';

import { findRowIndex, type GridItem } from './gridItems';
import { SECTION_HEADER_HEIGHT } from './SectionHeader';

interface ScrollAnchor {
  /** Records the first kanji under the sticky header. Call it on scroll. */
  saveAnchor: () => void;
  /** Scrolls back to the recorded kanji. Call it when a remounted list has loaded. */
  restoreAnchor: () => void;
}

/** Keeps the same kanji at the top when a rotation changes the rows. */
export function useScrollAnchor(
  listRef: RefObject<FlashListRef<GridItem> | null>,
  items: GridItem[],
): ScrollAnchor {
  const anchorKanjiId = useRef<string>(undefined);

  function saveAnchor(): void {
    const firstIndex = listRef.current?.getFirstVisibleIndex() ?? 0;
    const nextRow = items.slice(firstIndex + 1).find((item) => item.type !== 'header');
    anchorKanjiId.current = firstIndex > 0 ? nextRow?.kanjiList[0].id : undefined;
  }

  function restoreAnchor(): void {
    if (anchorKanjiId.current === undefined) return;
    void listRef.current?.scrollToIndex({
      index: findRowIndex(items, anchorKanjiId.current),
      viewOffset: -SECTION_HEADER_HEIGHT,
      animated: false,
    });
  }

  return { saveAnchor, restoreAnchor };
}
