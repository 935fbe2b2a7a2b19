import { Canvas, Group } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';

import { GRID_SIZE } from '../../../constants/grid';

interface GlyphCanvasProps {
  /** Side of the square, in points. */
  size: number;
  /** Skia elements in 109-box units. React context does not reach them. */
  children: ReactNode;
}

export function GlyphCanvas({ size, children }: GlyphCanvasProps): ReactElement {
  return (
    <Canvas style={{ width: size, height: size, pointerEvents: 'none' }}>
      <Group transform={[{ scale: size / GRID_SIZE }]}>{children}</Group>
    </Canvas>
  );
}
