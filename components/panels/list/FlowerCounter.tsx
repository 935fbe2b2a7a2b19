import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';

import { listStrings } from '../../../constants/strings';
import { colors, palettes, radii, spacing } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import { ALL_KANJI } from '../../../lib/kanji/kanjiData';
import { FlowerMark } from '../../domain/FlowerMark';
import { AppText } from '../../ui/AppText';
import { CaptionedLabel, formatLabel } from '../../ui/CaptionedLabel';
import { Card } from '../../ui/Card';

/** In points at font scale 1. A card narrower than `minMarkWidth` omits the flower mark. */
const METRICS = {
  regular: { labelSize: 'label', countSize: 'heading', markSize: 56, minMarkWidth: 270 },
  compact: { labelSize: 'small', countSize: 'title', markSize: 38, minMarkWidth: 190 },
} as const;

interface FlowerCounterProps {
  flowerCount: number;
  /** Smaller text and padding, for a phone. */
  isCompact: boolean;
}

/** "flowers N / total" over a progress bar. It counts every kanji, whatever the list shows. */
export function FlowerCounter({ flowerCount, isCompact }: FlowerCounterProps): ReactElement {
  const { labelSize, countSize, markSize, minMarkWidth } =
    METRICS[isCompact ? 'compact' : 'regular'];
  const fontScale = useFontScale();
  const [cardWidth, setCardWidth] = useState<number>();
  const hasMark = cardWidth === undefined ? !isCompact : cardWidth >= minMarkWidth * fontScale;
  const totalCount = ALL_KANJI.length;

  return (
    <Card
      accessible
      role="progressbar"
      aria-label={`${formatLabel(listStrings.counter)} ${flowerCount} / ${totalCount}`}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={flowerCount}
      onLayout={(event) => setCardWidth(event.nativeEvent.layout.width)}
      style={[styles.card, isCompact ? styles.compact : styles.regular]}
    >
      {hasMark && <FlowerMark size={markSize} fillColor={palettes.brand.tint} />}
      <View style={styles.body}>
        <View style={styles.textRow}>
          <CaptionedLabel label={listStrings.counter} size={labelSize} />
          <View style={styles.fraction}>
            <AppText
              size={countSize}
              font="bold"
              allowFontScaling={!isCompact}
              color={palettes.brand.accent}
            >
              {flowerCount}
            </AppText>
            <AppText size={labelSize} color={colors.textMuted}>
              {` / ${totalCount}`}
            </AppText>
          </View>
        </View>
        <Bar
          progress={flowerCount / totalCount}
          animated={false}
          width={null}
          height={isCompact ? 10 : 12}
          borderWidth={0}
          borderRadius={radii.sm}
          color={palettes.brand.accent}
          unfilledColor={palettes.brand.tint}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  regular: { gap: spacing.lg, paddingVertical: spacing.md, minHeight: 88 },
  compact: { gap: spacing.sm, paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
  body: { flex: 1, gap: 6, paddingBottom: spacing.xxs },
  textRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  fraction: { flexDirection: 'row', alignItems: 'baseline' },
});
