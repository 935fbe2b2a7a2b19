import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Rect } from '../../../lib/layout/rect';
import type { WritingLayout } from '../../../lib/layout/writingLayout';

interface ScrollSlotProps {
  rect: Rect;
  layout: WritingLayout;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A scroll view clips, so it is this many points larger than its cards, for their shadows. */
const SHADOW_MARGIN = 3;

/** A column of cards that fills `rect`, and scrolls to the bottom edge of the frame. */
export function ScrollSlot({ rect, layout, ref, children }: ScrollSlotProps): ReactElement {
  const position = {
    left: rect.left - SHADOW_MARGIN,
    top: rect.top - SHADOW_MARGIN,
    width: rect.width + 2 * SHADOW_MARGIN,
  };
  // The frame's bottom margin equals its top margin.
  const column = { minHeight: rect.height, gap: layout.gap, marginBottom: layout.switcher.top };
  return (
    <ScrollView ref={ref} style={[styles.scrollView, position]} alwaysBounceVertical={false}>
      <View style={[styles.column, column]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { position: 'absolute', bottom: 0 },
  column: { marginTop: SHADOW_MARGIN, marginHorizontal: SHADOW_MARGIN },
});
