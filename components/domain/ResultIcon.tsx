import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { palettes } from '../../constants/theme';
import type { AttemptResult } from '../../types/grading';

interface ResultIconProps {
  result: AttemptResult;
  /** Width and height in points. */
  size: number;
}

/** A static ○ or ×. */
export function ResultIcon({ result, size }: ResultIconProps): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={palettes[result].accent}
      strokeWidth={3.6}
      strokeLinecap="round"
    >
      {result === 'pass' ? <Circle cx={12} cy={12} r={10} /> : <Path d="M4 4L20 20M20 4L4 20" />}
    </Svg>
  );
}
