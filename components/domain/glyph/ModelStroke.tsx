import { Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import type { Stroke } from '../../../types/stroke';
import { getModelPath } from './glyphPaths';

interface ModelStrokeProps {
  stroke: Stroke;
  color: string;
}

export function ModelStroke({ stroke, color }: ModelStrokeProps): ReactElement {
  return <Path path={getModelPath(stroke)} color={color} />;
}
