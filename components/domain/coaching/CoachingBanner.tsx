import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Palette, radii, spacing } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import { getBannerLayout } from '../../../lib/layout/bannerLayout';
import type { Size } from '../../../lib/layout/rect';
import { AppText } from '../../ui/AppText';
import { FittedText } from '../../ui/FittedText';
import { Icon, type IconName } from '../../ui/Icon';

export interface CoachingMessage {
  /** A word that introduces the title, shown where the banner is high enough. */
  overline?: string;
  title: string;
  message: string;
  palette: Palette;
  /** An icon's name, or a function that returns a square picture of the given side. */
  picture: IconName | ((size: number) => ReactNode);
}

/** `width` and `height` are in points. The picture and the text scale with them. */
type CoachingBannerProps = CoachingMessage & Size;

const ICON_MARGIN = spacing.xs;

/** A tinted row that says what to do now. */
export function CoachingBanner({
  overline,
  title,
  message,
  palette,
  picture,
  width,
  height,
}: CoachingBannerProps): ReactElement {
  const hasIcon = typeof picture === 'string';
  const layout = getBannerLayout({ width, height }, { title, hasIcon }, useFontScale());
  const { padding, gap, pictureSize } = layout;
  const circleSize = pictureSize - 2 * ICON_MARGIN;

  return (
    <View
      accessible
      aria-live="polite"
      style={[
        styles.banner,
        { height, gap, paddingHorizontal: padding, backgroundColor: palette.tint },
      ]}
    >
      {hasIcon ? (
        <View style={[styles.iconCircle, { width: circleSize, height: circleSize }]}>
          <Icon name={picture} size={0.55 * circleSize} color={palette.accent} />
        </View>
      ) : (
        picture(pictureSize)
      )}
      <View style={[styles.text, layout.hasOverline && styles.spacedText]}>
        {layout.hasOverline && overline && <AppText color={colors.textMuted}>{overline}</AppText>}
        <FittedText size={layout.titleSize} font="bold" color={palette.accent}>
          {title}
        </FittedText>
        <FittedText size={layout.messageSize} numberOfLines={layout.messageLineCount}>
          {message}
        </FittedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.lg },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: ICON_MARGIN,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
  spacedText: { gap: spacing.xxs },
});
