import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Palette, radii, spacing } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import { FittedText } from '../../ui/FittedText';
import { Icon, type IconName } from '../../ui/Icon';

export interface CoachingMessage {
  title: string;
  message: string;
  palette: Palette;
  /** An icon's name, or a function that returns a square picture of the given side. */
  picture: IconName | ((size: number) => ReactNode);
}

interface CoachingBannerProps extends CoachingMessage {
  /** In points. The picture and the text scale with it. */
  height: number;
}

/** The first row whose `minHeight` the banner meets applies. */
const SCALES = [
  { minHeight: 120, padding: spacing.md, title: 'subtitle', message: 'body', lineCount: 2 },
  { minHeight: 80, padding: 10, title: 'subtitle', message: 'body', lineCount: 2 },
  { minHeight: 54, padding: 6, title: 'label', message: 'small', lineCount: 1 },
] as const;
const MIN_SCALE = { padding: spacing.xs, title: 'small', message: 'small', lineCount: 1 } as const;
const MAX_ICON_CIRCLE_SIZE = 48;

/** A tinted row that says what to do now. */
export function CoachingBanner({
  title,
  message,
  palette,
  picture,
  height,
}: CoachingBannerProps): ReactElement {
  const fontScale = useFontScale();
  const scale = SCALES.find(({ minHeight }) => height >= minHeight * fontScale) ?? MIN_SCALE;
  const pictureSize = height - 2 * scale.padding;
  const circleSize = Math.min(MAX_ICON_CIRCLE_SIZE, pictureSize - spacing.sm);

  return (
    <View
      accessible
      aria-live="polite"
      style={[
        styles.banner,
        { height, paddingHorizontal: scale.padding, backgroundColor: palette.tint },
      ]}
    >
      {typeof picture === 'function' ? (
        picture(pictureSize)
      ) : (
        <View style={[styles.iconCircle, { width: circleSize, height: circleSize }]}>
          <Icon name={picture} size={0.55 * circleSize} color={palette.accent} />
        </View>
      )}
      <View style={styles.text}>
        <FittedText size={scale.title} font="bold" color={palette.accent}>
          {title}
        </FittedText>
        <FittedText size={scale.message} numberOfLines={scale.lineCount}>
          {message}
        </FittedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderRadius: radii.lg },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
});
