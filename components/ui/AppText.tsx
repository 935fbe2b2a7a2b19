import type { ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, Text, type TextProps } from 'react-native';

import { colors, fontFamilies, MAX_FONT_SCALE, textSizes } from '../../constants/theme';
import { getIosTextStyle, type SizedTextStyle } from './getIosTextStyle';

export type TextSize = keyof typeof textSizes;

export interface AppTextProps extends TextProps {
  size?: TextSize;
  font?: keyof typeof fontFamilies;
  color?: string;
  isCentred?: boolean;
}

/** All text goes through this component, so that every glyph comes from a bundled font. */
export function AppText({
  size = 'body',
  font = 'medium',
  color = colors.text,
  isCentred = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const textStyle = [
    styles.text,
    textSizes[size],
    { color, fontFamily: fontFamilies[font] },
    isCentred && styles.centred,
    style,
  ];
  const platformStyle =
    Platform.OS === 'ios'
      ? getIosTextStyle(
          StyleSheet.flatten(textStyle) as SizedTextStyle,
          textProps,
          PixelRatio.getFontScale(),
        )
      : textStyle;
  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={platformStyle} {...textProps} />;
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  centred: { textAlign: 'center' },
});
