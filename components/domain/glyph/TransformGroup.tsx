import { Group } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';

import { IDENTITY_TRANSFORM } from '../../../lib/geometry/transform';
import type { AffineTransform } from '../../../types/geometry';

interface TransformGroupProps {
  transform?: AffineTransform;
  children: ReactNode;
}

export function TransformGroup({
  transform = IDENTITY_TRANSFORM,
  children,
}: TransformGroupProps): ReactElement {
  const { a, b, c, d, e, f } = transform;
  return <Group matrix={[a, c, e, b, d, f, 0, 0, 1]}>{children}</Group>;
}
