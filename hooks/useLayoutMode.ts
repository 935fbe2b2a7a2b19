import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';
import type { LayoutMode } from '../types/layout';

const NARROW_WIDTH = 600;
const SHORT_HEIGHT = 700;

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
