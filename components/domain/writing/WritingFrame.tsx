import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../../hooks/useAppStore';
import { useLayoutMode } from '../../../hooks/useLayoutMode';
import type { Size } from '../../../lib/layout/rect';
import { getWritingLayout, type WritingLayout } from '../../../lib/layout/writingLayout';

interface WritingFrameProps {
  hasSwitcher: boolean;
  /** Returns a `Slot` for each region of the layout. */
  children: (layout: WritingLayout) => ReactNode;
}

/** Fills the screen under the top bar, and divides it around the writing square. */
export function WritingFrame({ hasSwitcher, children }: WritingFrameProps): ReactElement {
  const hand = useAppStore((state) => state.settings.hand);
  const safeArea = useLayoutMode();
  // The window gives the first frame's size; the measurement also allows for the storage banner.
  const [measuredSize, setMeasuredSize] = useState<Size>();
  const width = measuredSize?.width ?? safeArea.width;
  const height = measuredSize?.height ?? safeArea.height - safeArea.topBarHeight;
  const layout = useMemo(
    () => getWritingLayout({ width, height, hand, hasSwitcher }),
    [width, height, hand, hasSwitcher],
  );

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => {
        // A screen that another one covers can measure 0.
        if (nativeEvent.layout.height > 0) setMeasuredSize(nativeEvent.layout);
      }}
    >
      {children(layout)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
