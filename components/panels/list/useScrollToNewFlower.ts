import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { type RefObject, useCallback } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';
import { NEW_FLOWER_DURATION_MS } from '../../domain/NewFlowerMark';
import { findRowIndex, type GridItem } from './gridItems';
import { SECTION_HEADER_HEIGHT } from './SectionHeader';

function scrollRowIntoView(list: FlashListRef<GridItem>, rowIndex: number): void {
  const row = list.getLayout(rowIndex);
  if (!row) return;
  const rowTop = row.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  const isFullyVisible =
    rowTop >= SECTION_HEADER_HEIGHT && rowTop + row.height <= list.getWindowSize().height;
  if (isFullyVisible) return;
  void list.scrollToIndex({ index: rowIndex, viewPosition: 0.5, animated: false });
}

/**
 * When List has focus and a flower is new, shows its tile, or the completion card after the last
 * flower. Clears `newFlowerKanjiId` once the tile's animation has ended.
 */
export function useScrollToNewFlower(
  listRef: RefObject<FlashListRef<GridItem> | null>,
  items: GridItem[],
  hasCompletionCard: boolean,
): void {
  const newFlowerKanjiId = useAppStore((state) => state.newFlowerKanjiId);
  const clearNewFlower = useAppStore((state) => state.clearNewFlower);

  useFocusEffect(
    useCallback(() => {
      const list = listRef.current;
      if (!list || newFlowerKanjiId === null) return;
      if (hasCompletionCard) list.scrollToTop({ animated: false });
      else scrollRowIntoView(list, findRowIndex(items, newFlowerKanjiId));

      const timeout = setTimeout(clearNewFlower, NEW_FLOWER_DURATION_MS);
      return () => clearTimeout(timeout);
    }, [listRef, items, hasCompletionCard, newFlowerKanjiId, clearNewFlower]),
  );
}
