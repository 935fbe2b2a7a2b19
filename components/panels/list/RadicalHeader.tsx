import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listStrings } from '../../../constants/strings';
import { palettes, radii, spacing } from '../../../constants/theme';
import type { Kanji } from '../../../types/kanji';
import { AppText } from '../../ui/AppText';
import { GlyphText } from '../../ui/GlyphText';

/** Lengths are in points. */
const RADICAL_SIZES = { beside: 32, above: 24 };
const NAME_SIZES = { min: 12, max: 15 };
/** A narrower header has the radical above its names, not beside them. */
const MIN_ROW_WIDTH = 104;
const PADDING = 6;
const GAP = spacing.xs;

interface RadicalHeaderProps {
  /** The listed kanji of one radical. */
  kanjiList: Kanji[];
  /** Width of the tiles under the header, in points. */
  width: number;
}

/** "木 (4画)" and the radical's names, as a band that spans the radical's tiles. */
export function RadicalHeader({ kanjiList, width }: RadicalHeaderProps): ReactElement {
  const { radical, radicalStrokes } = kanjiList[0];
  const strokesText = listStrings.formatRadicalStrokes(radicalStrokes);
  const distinctNames = new Set(kanjiList.map((kanji) => kanji.radicalName));
  const names = [...distinctNames].sort().join(listStrings.radicalNameSeparator);
  const widthBesideRadical = width - 2 * PADDING - RADICAL_SIZES.beside - GAP;
  const isStacked = width < MIN_ROW_WIDTH || widthBesideRadical < NAME_SIZES.min * names.length;
  const nameWidth = isStacked ? width - GAP : widthBesideRadical;
  const fontSize = Math.min(NAME_SIZES[isStacked ? 'min' : 'max'], nameWidth / names.length);
  const glyph = (
    <GlyphText fontSize={RADICAL_SIZES[isStacked ? 'above' : 'beside']} style={styles.radical}>
      {radical}
    </GlyphText>
  );

  return (
    <View
      accessible
      role="heading"
      aria-label={`${radical} ${strokesText} ${names}`}
      style={[styles.header, isStacked ? styles.centred : styles.row, { width }]}
    >
      {!isStacked && glyph}
      <View style={isStacked && styles.centred}>
        <View style={styles.title}>
          {isStacked && glyph}
          <AppText size="caption" color={palettes.amber.accent}>
            {strokesText}
          </AppText>
        </View>
        <AppText
          size="small"
          font="bold"
          color={palettes.amber.accent}
          allowFontScaling={false}
          style={{ fontSize }}
        >
          {names}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: 52,
    marginTop: spacing.xs,
    marginBottom: 6,
    borderRadius: radii.md,
    backgroundColor: palettes.amber.tint,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingLeft: PADDING },
  centred: { alignItems: 'center', justifyContent: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  // A kanji sits below the middle of the handwriting font's line box.
  radical: { marginTop: -spacing.xs },
});
