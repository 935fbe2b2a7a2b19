import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { knowledgeStrings } from '../../../constants/strings';
import { colors, radii, spacing } from '../../../constants/theme';
import { fitFuriganaFontSize } from '../../../lib/layout/fitFuriganaFontSize';
import type { Usage } from '../../../types/kanji';
import { FuriganaText } from '../../domain/FuriganaText';

interface UsageListProps {
  usages: Usage[];
  /** In points. */
  width: number;
}

const MAX_FONT_SIZE = 28;
/** Words that would be smaller than this in one row take two columns instead. */
const MIN_SINGLE_ROW_FONT_SIZE = 24;
const TILE_GAP = spacing.sm;
const TILE_PADDING = spacing.xs;

function fitTiles(
  usages: Usage[],
  width: number,
  columnCount: number,
): { tileWidth: number; fontSize: number } {
  const tileWidth = Math.floor((width + TILE_GAP) / columnCount - TILE_GAP);
  const textArea = { width: tileWidth - 2 * TILE_PADDING, height: Infinity };
  const fontSizes = usages.map(({ furigana }) => fitFuriganaFontSize(furigana, textArea));
  return { tileWidth, fontSize: Math.min(MAX_FONT_SIZE, ...fontSizes) };
}

export const UsageList = memo(function UsageList({ usages, width }: UsageListProps): ReactElement {
  const singleRow = fitTiles(usages, width, usages.length);
  const { tileWidth, fontSize } =
    singleRow.fontSize >= MIN_SINGLE_ROW_FONT_SIZE ? singleRow : fitTiles(usages, width, 2);
  return (
    <View style={styles.list}>
      {usages.map(({ word, reading, furigana }) => (
        <View
          key={word + reading}
          accessible
          aria-label={knowledgeStrings.formatUsageName(word, reading)}
          style={[styles.tile, { width: tileWidth }]}
        >
          <FuriganaText segments={furigana} fontSize={fontSize} />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
});
