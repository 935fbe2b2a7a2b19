import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../constants/theme';

/** Returns the factor by which the system enlarges the app's text. */
export function useFontScale(): number {
  return Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
}
