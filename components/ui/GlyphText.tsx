import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';

interface GlyphTextProps extends Omit<AppTextProps, 'size' | 'font'> {
  /** In points. The line height is 1.2 times this. */
  fontSize: number;
}

/** Handwriting-font text whose size comes from the layout, not from the system font scale. */
export function GlyphText({ fontSize, style, ...textProps }: GlyphTextProps): ReactElement {
  return (
    <AppText
      font="handwriting"
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: Math.round(fontSize * 1.2) }, style]}
      {...textProps}
    />
  );
}
