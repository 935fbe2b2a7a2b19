import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, practicePalettes, spacing } from '../../constants/theme';
import type { FuriganaSegment } from '../../types/kanji';
import { GlyphText } from '../ui/GlyphText';

interface FuriganaTextProps {
  segments: FuriganaSegment[];
  /** Font size of the base text, in points. */
  fontSize: number;
  /** A kanji to replace with an empty box. Its furigana stays. */
  blankedKanjiId?: string;
}

const FURIGANA_SCALE = 0.42;
const MIN_FURIGANA_SIZE = 10;
/** With this margin a blank is as high as a line of base text, so all furigana align. */
const BLANK_TOP_MARGIN = 3;
const BLANK_PALETTE = practicePalettes[3];

/** A word or phrase on one line, with the reading above each kanji. */
export function FuriganaText({
  segments,
  fontSize,
  blankedKanjiId,
}: FuriganaTextProps): ReactElement {
  const furiganaSize = Math.max(MIN_FURIGANA_SIZE, Math.round(fontSize * FURIGANA_SCALE));
  const blankSize = Math.round(fontSize * 1.2) - BLANK_TOP_MARGIN;
  const blankStyle = { width: blankSize, height: blankSize, borderRadius: blankSize / 5 };

  return (
    <View style={styles.row}>
      {segments.map(({ text, reading }, index) => {
        const isBlanked = text === blankedKanjiId;
        return (
          <View key={index} style={styles.segment}>
            {reading !== undefined && (
              <GlyphText
                fontSize={furiganaSize}
                color={isBlanked ? BLANK_PALETTE.accent : colors.textMuted}
              >
                {reading}
              </GlyphText>
            )}
            {isBlanked ? (
              <View style={[styles.blank, blankStyle]} />
            ) : (
              <GlyphText fontSize={fontSize}>{text}</GlyphText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 1 },
  segment: { alignItems: 'center' },
  blank: {
    marginHorizontal: spacing.xxs,
    marginTop: BLANK_TOP_MARGIN,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: BLANK_PALETTE.accent,
    backgroundColor: BLANK_PALETTE.tint,
  },
});
