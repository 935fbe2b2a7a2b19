import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useMemo, useRef, useState } from 'react';

import type { GridItem, HeaderItem } from './gridItems';

/** A section is active once its header is this near the top of the list, in points. */
const ACTIVATION_DISTANCE = 24;

interface SectionNavigation {
  headers: HeaderItem[];
  /** The index in `items` of each of `headers`. */
  headerIndices: number[];
  /** An index into `headers`. */
  activeSectionIndex: number;
  jumpToSection: (sectionIndex: number) => Promise<void>;
  /** The list's `onScroll` handler. */
  trackScroll: () => void;
}

export function useSectionNavigation(
  listRef: RefObject<FlashListRef<GridItem> | null>,
  items: GridItem[],
): SectionNavigation {
  const headers = useMemo(() => items.filter((item) => item.type === 'header'), [items]);
  const headerIndices = useMemo(
    () => headers.map((header) => items.indexOf(header)),
    [headers, items],
  );
  const [activeSectionIndex, setActiveSectionIndex] = useState(0);
  const pendingJumpCount = useRef(0);

  async function jumpToSection(sectionIndex: number): Promise<void> {
    setActiveSectionIndex(sectionIndex);
    pendingJumpCount.current += 1;
    await listRef.current?.scrollToIndex({ index: headerIndices[sectionIndex], animated: false });
    pendingJumpCount.current -= 1;
  }

  function trackScroll(): void {
    const list = listRef.current;
    // The last sections cannot reach the top, so a jump's own scroll event would deselect them.
    if (!list || pendingJumpCount.current > 0) return;
    const top = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
    const reachedHeaders = headerIndices.filter(
      (itemIndex) => (list.getLayout(itemIndex)?.y ?? Infinity) <= top + ACTIVATION_DISTANCE,
    );
    setActiveSectionIndex(Math.max(0, reachedHeaders.length - 1));
  }

  return { headers, headerIndices, activeSectionIndex, jumpToSection, trackScroll };
}
