import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../constants/theme';
import { fitFuriganaFontSize } from '../../../lib/layout/fitFuriganaFontSize';
import type { Size } from '../../../lib/layout/rect';
import type { Kanji } from '../../../types/kanji';
import { FuriganaText } from '../FuriganaText';

/** `width` and `height` are the space to fill, in points. */
interface WordCluesProps extends Size {
  kanji: Kanji;
  isAnswerHidden: boolean;
}

export const MIN_WORD_CLUES_HEIGHT = 52;
const MIN_TILE_WIDTH = 140;
const GAP = spacing.sm;
const MAX_FONT_SIZE = 28;

/** The kanji's words: read in Step 2, and blanked as further clues in Step 3. */
export const WordClues = memo(function WordClues({
  kanji,
  isAnswerHidden,
  width,
  height,
}: WordCluesProps): ReactElement {
  const rowCount = height >= 2 * MIN_WORD_CLUES_HEIGHT + GAP ? 2 : 1;
  // A word of one character would be a blank alone, which is no clue.
  const clues = kanji.usages.filter(({ word }) => !isAnswerHidden || word !== kanji.id);
  const usages = clues.slice(0, rowCount * Math.floor(width / MIN_TILE_WIDTH));
  const columnCount = Math.ceil(usages.length / rowCount);
  const tileSize = {
    width: Math.floor((width + GAP) / columnCount - GAP),
    height: (height + GAP) / rowCount - GAP,
  };
  const textSize = { width: tileSize.width - 2 * GAP, height: tileSize.height - 2 * GAP };
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    ...usages.map(({ furigana }) => fitFuriganaFontSize(furigana, textSize)),
  );

  return (
    <View style={styles.grid}>
      {usages.map(({ furigana }, index) => (
        <View key={index} accessible style={[styles.tile, tileSize]}>
          <FuriganaText
            segments={furigana}
            fontSize={fontSize}
            blankedKanjiId={isAnswerHidden ? kanji.id : undefined}
          />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
});
