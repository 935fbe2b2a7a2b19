import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { practiceStrings } from '../../../constants/strings';
import { colors, spacing, textSizes } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import { selectHeaderReadings } from '../../../lib/kanji/selectHeaderReadings';
import type { Size } from '../../../lib/layout/rect';
import type { Kanji } from '../../../types/kanji';
import { AppText } from '../../ui/AppText';
import { FittedText } from '../../ui/FittedText';
import { GlyphText } from '../../ui/GlyphText';

/** `width` and `height` are the space that the summary must fit, in points. */
interface KanjiSummaryProps extends Size {
  kanji: Kanji;
}

const GLYPH_HEIGHT_FRACTION = 0.76;
/** In ems. A kanji sits below the middle of the handwriting font's line box. */
const GLYPH_BOTTOM_MARGIN = 0.12;
/** The first row whose `minHeight` the summary meets, at font scale 1, applies. */
const READING_SIZES = [
  { minHeight: 65, size: 'title' },
  { minHeight: 40, size: 'label' },
] as const;

/** The character with its elementary-school readings, stroke count and radical. */
export function KanjiSummary({ kanji, width, height }: KanjiSummaryProps): ReactElement {
  const glyphSize = Math.round(GLYPH_HEIGHT_FRACTION * height);
  const fontScale = useFontScale();
  const readingSize =
    READING_SIZES.find(({ minHeight }) => height >= minHeight * fontScale)?.size ?? 'small';
  const textWidth = width - glyphSize - spacing.md;
  const characterWidth = textSizes[readingSize].fontSize * fontScale;
  const readings = selectHeaderReadings(kanji, textWidth / characterWidth);

  return (
    <View accessible role="heading" style={styles.row}>
      <GlyphText fontSize={glyphSize} style={{ marginBottom: GLYPH_BOTTOM_MARGIN * glyphSize }}>
        {kanji.id}
      </GlyphText>
      <View style={{ maxWidth: textWidth }}>
        <FittedText size={readingSize} font="handwriting">
          {readings.join(practiceStrings.readingSeparator)}
        </FittedText>
        <FittedText size="small" color={colors.textMuted}>
          {practiceStrings.formatFacts(kanji.strokeCount)}
          <AppText size="small" font="handwriting" style={styles.radical}>
            {kanji.radical}
          </AppText>
        </FittedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  radical: { fontSize: textSizes.label.fontSize },
});
