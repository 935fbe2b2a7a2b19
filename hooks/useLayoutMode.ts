import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';

const NARROW_WIDTH = 600;
const SHORT_HEIGHT = 700;

export interface LayoutMode {
  /** Width of the safe area, in points. */
  width: number;
  /** Height of the safe area, top bar included, in points. */
  height: number;
  isLandscape: boolean;
  /** A phone in portrait, or split view. */
  isNarrow: boolean;
  /** A small phone, a phone in landscape, or a 7-inch tablet in landscape. */
  isShort: boolean;
  topBarHeight: number;
  /** Horizontal margin of a screen's content. */
  screenPadding: number;
}

export function useLayoutMode(): LayoutMode {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = windowSize.width - insets.left - insets.right;
  const height = windowSize.height - insets.top - insets.bottom;
  const isNarrow = width < NARROW_WIDTH;
  const isShort = height < SHORT_HEIGHT;
  return {
    width,
    height,
    isLandscape: width > height,
    isNarrow,
    isShort,
    topBarHeight: isShort ? 50 : 64,
    screenPadding: isNarrow || isShort ? spacing.lg : spacing.xxxl,
  };
}
