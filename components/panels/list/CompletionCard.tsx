import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listStrings } from '../../../constants/strings';
import { colors, palettes, spacing } from '../../../constants/theme';
import { FlowerMark } from '../../domain/FlowerMark';
import { AppText } from '../../ui/AppText';
import { CaptionedLabel } from '../../ui/CaptionedLabel';
import { Card } from '../../ui/Card';

const FLOWERS = [
  { size: 28, fillColor: palettes.brand.tint },
  { size: 42, fillColor: colors.model },
  { size: 68, fillColor: colors.highlightTint },
  { size: 42, fillColor: colors.model },
  { size: 28, fillColor: palettes.brand.tint },
];

/** Shown above the tiles once every kanji has its flower. */
export function CompletionCard(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.flowers}>
        {FLOWERS.map((flower, index) => (
          <FlowerMark key={index} {...flower} />
        ))}
      </View>
      <View style={styles.text}>
        <CaptionedLabel
          label={listStrings.complete}
          layout="centred"
          size="heading"
          color={palettes.brand.accent}
          isHeading
        />
        <AppText isCentred>{listStrings.completeMessage}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xxxl,
    rowGap: spacing.sm,
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: colors.highlightTint,
    backgroundColor: palettes.amber.tint,
  },
  flowers: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1, gap: spacing.xs },
});
