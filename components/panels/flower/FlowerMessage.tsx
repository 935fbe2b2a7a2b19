import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { flowerStrings } from '../../../constants/strings';
import { colors, palettes, radii, spacing } from '../../../constants/theme';
import { useLayoutMode } from '../../../hooks/useLayoutMode';
import { ALL_KANJI } from '../../../lib/kanji/kanjiData';
import { FlowerMark } from '../../domain/FlowerMark';
import { AppText } from '../../ui/AppText';
import { CaptionedLabel } from '../../ui/CaptionedLabel';

interface FlowerMessageProps {
  kanjiId: string;
  flowerCount: number;
  /** Every kanji has its flower. */
  isComplete: boolean;
}

export function FlowerMessage({
  kanjiId,
  flowerCount,
  isComplete,
}: FlowerMessageProps): ReactElement {
  const { isShort, isNarrow } = useLayoutMode();
  const isCompact = isShort && isNarrow;
  const title = isComplete ? flowerStrings.completeTitle : flowerStrings.title;
  const message = isComplete ? flowerStrings.completeMessage : flowerStrings.formatMessage(kanjiId);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title.text} ${message}`);
  }, [title, message]);

  return (
    <View style={styles.container}>
      <CaptionedLabel
        label={title}
        layout="centred"
        size={isCompact ? 'heading' : 'display'}
        color={palettes.brand.accent}
        isHeading
      />
      <AppText size={isCompact ? 'body' : 'subtitle'} isCentred>
        {message}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={flowerStrings.formatCount(flowerCount, ALL_KANJI.length)}
        style={styles.counter}
      >
        <FlowerMark size={26} />
        <AppText color={colors.textMuted}>
          <AppText size="title" font="bold" color={palettes.brand.accent}>
            {flowerCount}
          </AppText>
          {` / ${ALL_KANJI.length}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.xl,
    // Falling petals fade out behind the text.
    backgroundColor: palettes.brand.tint,
    boxShadow: `0 0 12px 8px ${palettes.brand.tint}`,
  },
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
