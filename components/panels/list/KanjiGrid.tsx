import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import type { GridLayout } from '../../../lib/layout/listLayout';
import { FLOWER_OVERHANG } from '../../domain/KanjiTile';
import { HintLine } from '../../ui/HintLine';
import { CompletionCard } from './CompletionCard';
import type { GridItem } from './gridItems';
import { SectionHeader } from './SectionHeader';
import { SectionIndex } from './SectionIndex';
import { TileRow } from './TileRow';
import { useScrollAnchor } from './useScrollAnchor';
import { useScrollToNewFlower } from './useScrollToNewFlower';
import { useSectionNavigation } from './useSectionNavigation';

/** Points drawn beyond each edge of the list. A sort change renders these rows too. */
const DRAW_DISTANCE = 150;

const getItemKey = (item: GridItem): string => item.key;
const getItemType = (item: GridItem): string => item.type;

interface KanjiGridProps {
  items: GridItem[];
  layout: GridLayout;
  hasCompletionCard: boolean;
  /** A sentence under the last row. */
  notice?: string;
}

/** The rows of tiles under sticky section headers, with the section index beside them. */
export function KanjiGrid({
  items,
  layout,
  hasCompletionCard,
  notice,
}: KanjiGridProps): ReactElement {
  const listRef = useRef<FlashListRef<GridItem>>(null);
  const navigation = useSectionNavigation(listRef, items);
  const { saveAnchor, restoreAnchor } = useScrollAnchor(listRef, items);
  useScrollToNewFlower(listRef, items, hasCompletionCard);

  const renderItem = useCallback<ListRenderItem<GridItem>>(
    ({ item, target }) =>
      item.type === 'header' ? (
        <SectionHeader
          header={item}
          paddingLeft={layout.paddingLeft}
          isStickyCopy={target === 'StickyHeader'}
        />
      ) : (
        <TileRow row={item} layout={layout} />
      ),
    [layout],
  );
  const margins = { paddingLeft: layout.paddingLeft, paddingRight: FLOWER_OVERHANG };

  return (
    <View style={styles.container}>
      <FlashList
        // A new tile size invalidates every row height that the list has cached.
        key={layout.tileSize}
        ref={listRef}
        testID="kanji-grid"
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        drawDistance={DRAW_DISTANCE}
        stickyHeaderIndices={navigation.headerIndices}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={() => {
          navigation.trackScroll();
          saveAnchor();
        }}
        onLoad={restoreAnchor}
        ListHeaderComponent={hasCompletionCard ? CompletionCard : null}
        ListHeaderComponentStyle={margins}
        ListFooterComponent={notice ? <HintLine text={notice} /> : null}
        ListFooterComponentStyle={[margins, styles.notice]}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
      <View style={{ width: layout.indexWidth - FLOWER_OVERHANG }}>
        {navigation.headers.length > 1 && (
          <SectionIndex
            headers={navigation.headers}
            activeIndex={navigation.activeSectionIndex}
            onSelect={navigation.jumpToSection}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  content: { paddingBottom: spacing.xl },
  notice: { paddingTop: spacing.md },
});
