import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listStrings } from '../../../constants/strings/list';
import { colors, palettes, radii, spacing } from '../../../constants/theme';
import type { Kanji } from '../../../types/kanji';
import { AppText } from '../../ui/AppText';
import { GlyphText } from '../../ui/GlyphText';

const MAX_NAME_FONT_SIZE = 12;

interface RadicalHeaderProps {
  /** The listed kanji of one radical. */
  kanjiList: Kanji[];
  /** Width of the tiles under the header, in points. */
  width: number;
}

/** "木 (4画)" over the radical's names, as a band that spans the radical's tiles. */
export function RadicalHeader({ kanjiList, width }: RadicalHeaderProps): ReactElement {
  const { radical, radicalStrokes } = kanjiList[0];
  const strokesText = listStrings.formatRadicalStrokes(radicalStrokes);
  const names = [...new Set(kanjiList.map((kanji) => kanji.radicalName))].sort().join('・');
  const nameFontSize = Math.min(MAX_NAME_FONT_SIZE, (width - spacing.xs) / names.length);

  return (
    <View
      accessible
      role="heading"
      aria-label={`${radical} ${strokesText} ${names}`}
      style={[styles.header, { width }]}
    >
      <View style={styles.title}>
        <GlyphText fontSize={20} color={palettes.brand.accent}>
          {radical}
        </GlyphText>
        <AppText size="caption" font="bold">
          {` ${strokesText}`}
        </AppText>
      </View>
      <GlyphText fontSize={nameFontSize} numberOfLines={1} style={styles.names}>
        {names}
      </GlyphText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xs,
    marginBottom: 6,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceInset,
  },
  title: { flexDirection: 'row', alignItems: 'center' },
  names: { lineHeight: 16 },
});
