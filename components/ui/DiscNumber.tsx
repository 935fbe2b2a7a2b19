import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

/** Digits for the centre of a disc of fixed size. */
export function DiscNumber({ style, ...textProps }: AppTextProps): ReactElement {
  return (
    <AppText font="bold" allowFontScaling={false} style={[styles.digits, style]} {...textProps} />
  );
}

const styles = StyleSheet.create({
  // Digits sit below the middle of this font's line box.
  digits: { marginBottom: 2 },
});
