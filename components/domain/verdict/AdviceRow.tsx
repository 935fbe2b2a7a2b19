import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Palette, radii } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import type { Label } from '../../../types/label';
import { AppText } from '../../ui/AppText';
import { CaptionedLabel } from '../../ui/CaptionedLabel';
import { FittedText } from '../../ui/FittedText';
import { Icon } from '../../ui/Icon';
import { PressableSurface } from '../../ui/PressableSurface';

export interface Advice {
  badge: ReactNode;
  title: Label;
  /** Says what to do. */
  message: string;
  accessibilityLabel: string;
  palette: Palette;
  isPlaying: boolean;
  onPress: () => void;
}

interface AdviceRowProps {
  advice: Advice;
  /** Fixes the row's height, in points. Without it the row grows with its text. */
  height?: number;
}

/** A shorter row has one line of small text under its title, and no play icon. */
const MIN_FULL_HEIGHT = 80;

/** One thing to correct. Pressing it plays the correct writing on the square. */
export function AdviceRow({ advice, height }: AdviceRowProps): ReactElement {
  const { badge, title, message, palette, isPlaying } = advice;
  const fontScale = useFontScale();
  const isCompact = height !== undefined && height < MIN_FULL_HEIGHT * fontScale;
  const borderColor = isPlaying ? palette.accent : palette.tint;
  return (
    <PressableSurface
      accessibilityLabel={advice.accessibilityLabel}
      onPress={advice.onPress}
      style={[
        styles.row,
        height === undefined ? styles.growingRow : { height },
        isCompact && styles.compactRow,
        { borderColor, backgroundColor: palette.tint },
      ]}
    >
      {badge}
      <View style={styles.text}>
        {isCompact ? (
          <FittedText size="small" font="bold">
            {title.text}{' '}
            <AppText size="caption" color={colors.textMuted}>
              {title.caption}
            </AppText>
          </FittedText>
        ) : (
          <CaptionedLabel label={title} layout="inline" captionSize="caption" />
        )}
        <FittedText size={isCompact ? 'small' : 'body'} numberOfLines={isCompact ? 1 : 2}>
          {message}
        </FittedText>
      </View>
      {!isCompact && <Icon name="play-circle" size={30} color={palette.accent} />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    borderWidth: 2,
    borderRadius: radii.lg,
  },
  growingRow: { paddingVertical: 6 },
  compactRow: { gap: 6, paddingHorizontal: 6 },
  text: { flex: 1 },
});
