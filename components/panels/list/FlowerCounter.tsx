import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';

import { listStrings } from '../../../constants/strings/list';
import { colors, palettes, radii, spacing } from '../../../constants/theme';
import { ALL_KANJI } from '../../../lib/kanji/kanjiData';
import { FlowerMark } from '../../domain/FlowerMark';
import { AppText } from '../../ui/AppText';
import { CaptionedLabel, formatLabel } from '../../ui/CaptionedLabel';
import { Card } from '../../ui/Card';

const IN_PROGRESS_COLORS = {
  card: colors.surface,
  label: undefined,
  count: palettes.brand.accent,
  total: colors.textMuted,
  bar: palettes.brand.accent,
};

const COMPLETE_COLORS = {
  card: palettes.brand.accent,
  label: colors.textOnAccent,
  count: colors.textOnAccent,
  total: colors.textOnAccent,
  bar: colors.highlightTint,
};

interface FlowerCounterProps {
  flowerCount: number;
  /** Omits the flower mark and uses smaller text, for a phone. */
  isCompact: boolean;
}

/** "flowers N / total" over a progress bar. It counts every kanji, whatever the list shows. */
export function FlowerCounter({ flowerCount, isCompact }: FlowerCounterProps): ReactElement {
  const totalCount = ALL_KANJI.length;
  const counterColors = flowerCount === totalCount ? COMPLETE_COLORS : IN_PROGRESS_COLORS;
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={`${formatLabel(listStrings.counter)} ${flowerCount} / ${totalCount}`}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={flowerCount}
      style={[
        styles.card,
        isCompact && styles.compactCard,
        { backgroundColor: counterColors.card },
      ]}
    >
      {!isCompact && <FlowerMark size={56} fillColor={palettes.brand.tint} />}
      <View style={styles.body}>
        <View style={styles.textRow}>
          <CaptionedLabel
            label={listStrings.counter}
            size={isCompact ? 'small' : 'label'}
            color={counterColors.label}
          />
          <AppText size={isCompact ? 'title' : 'heading'} font="bold" color={counterColors.count}>
            {flowerCount}
            <AppText
              size={isCompact ? 'small' : 'label'}
              color={counterColors.total}
              style={styles.total}
            >
              {` / ${totalCount}`}
            </AppText>
          </AppText>
        </View>
        <Bar
          progress={flowerCount / totalCount}
          animated={false}
          width={null}
          height={isCompact ? 10 : 12}
          borderWidth={0}
          borderRadius={radii.sm}
          color={counterColors.bar}
          unfilledColor={palettes.brand.tint}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  compactCard: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  body: { flex: 1, gap: spacing.xs },
  textRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // A nested line height would replace that of the larger count.
  total: { lineHeight: undefined },
});
