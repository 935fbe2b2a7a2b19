import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rect } from '../../../lib/layout/rect';

interface SlotProps {
  /** One region of a `WritingLayout`. */
  rect: Rect;
  children: ReactNode;
}

/** Positions its children in a `WritingFrame`. A rotation moves a slot without remounting it. */
export function Slot({ rect, children }: SlotProps): ReactElement {
  return <View style={[styles.slot, rect]}>{children}</View>;
}

const styles = StyleSheet.create({
  slot: { position: 'absolute' },
});
