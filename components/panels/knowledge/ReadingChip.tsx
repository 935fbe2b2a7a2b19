import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { knowledgeStrings } from '../../../constants/strings';
import { colors, palettes, practicePalettes, radii, spacing } from '../../../constants/theme';
import type { ReadingDetail } from '../../../types/kanji';
import { AppText } from '../../ui/AppText';

/** One reading. Its okurigana is underlined, and a reading for later years names its school. */
export function ReadingChip({ stem, okurigana, stage }: ReadingDetail): ReactElement {
  const isElementary = stage === 'elementary';
  return (
    <View style={[styles.chip, !isElementary && styles.laterChip]}>
      <AppText
        size="subtitle"
        font="handwriting"
        color={isElementary ? colors.text : colors.textMuted}
      >
        {stem}
        {okurigana !== '' && (
          <AppText
            size="subtitle"
            font="handwriting"
            color={isElementary ? palettes.brand.accent : colors.textMuted}
            style={styles.okurigana}
          >
            {okurigana}
          </AppText>
        )}
      </AppText>
      {!isElementary && (
        <AppText size="caption" color={colors.textMuted}>
          {knowledgeStrings.stageNames[stage]}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radii.md,
    backgroundColor: practicePalettes.knowledge.tint,
  },
  laterChip: { backgroundColor: colors.background },
  okurigana: { textDecorationLine: 'underline' },
});
