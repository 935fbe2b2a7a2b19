import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_COLUMN_WIDTH, radii, spacing } from '../../../constants/theme';
import { useLayoutMode } from '../../../hooks/useLayoutMode';
import { AppText } from '../../ui/AppText';

interface CardListProps<Item> {
  heading?: string;
  items: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
}

/** A centred card whose rows are virtualized, for more rows than should mount at once. */
export function CardList<Item>({ heading, items, renderItem }: CardListProps<Item>): ReactElement {
  const { width, screenPadding } = useLayoutMode();
  const paddingHorizontal = Math.max(screenPadding, (width - MAX_COLUMN_WIDTH) / 2);
  return (
    <FlashList
      data={items}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={
        heading === undefined ? null : (
          <AppText role="heading" size="subtitle" font="bold" style={styles.heading}>
            {heading}
          </AppText>
        )
      }
      contentContainerStyle={{ paddingHorizontal, paddingVertical: spacing.xl }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.sm },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstRow: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  lastRow: {
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
  },
});
