import type { TextProps, TextStyle } from 'react-native';

import { MAX_FONT_SCALE } from '../../constants/theme';

/** Ascent plus descent of every bundled font, in ems. */
export const FONT_LINE_HEIGHT = 1.448;

export type SizedTextStyle = TextStyle & { fontSize: number; lineHeight: number };

/** Returns the style with which iOS lays out a line as Android does. */
export function getIosTextStyle(
  { lineHeight, ...style }: SizedTextStyle,
  { adjustsFontSizeToFit, allowFontScaling = true }: TextProps,
  systemFontScale: number,
): TextStyle {
  const fontScale = allowFontScaling ? Math.min(MAX_FONT_SCALE, systemFontScale) : 1;
  const halfLeading = (fontScale * (lineHeight - FONT_LINE_HEIGHT * style.fontSize)) / 2;
  // `lineHeight` does not shrink with the font, so in a frame below it the font would drop to 4 pt.
  if (adjustsFontSizeToFit) return { marginVertical: halfLeading, ...style };
  // iOS takes negative leading from the ascent alone, which raises a glyph off the centre of its
  // box. Scalable text is about 1 pt off, and an offset would break rows aligned by baseline.
  if (!allowFontScaling && halfLeading < 0) return { top: -halfLeading, lineHeight, ...style };
  return { lineHeight, ...style };
}
