import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

import type { Rect } from '../../../lib/layout/rect';
import { Slot } from '../../domain/writing/Slot';

interface ScrollSlotProps {
  rect: Rect;
  /** Space between the children, in points. */
  gap: number;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A scroll view clips, so it is this many points larger than its cards, for their shadows. */
const SHADOW_MARGIN = 3;

/** A region of the Practice frame that holds a scrolling column of cards. */
export function ScrollSlot({ rect, gap, ref, children }: ScrollSlotProps): ReactElement {
  const outerRect = {
    left: rect.left - SHADOW_MARGIN,
    top: rect.top - SHADOW_MARGIN,
    width: rect.width + 2 * SHADOW_MARGIN,
    height: rect.height + 2 * SHADOW_MARGIN,
  };
  return (
    <Slot rect={outerRect}>
      <ScrollView ref={ref} contentContainerStyle={{ flexGrow: 1, gap, padding: SHADOW_MARGIN }}>
        {children}
      </ScrollView>
    </Slot>
  );
}
