import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { memo, type ReactElement } from 'react';

import { colors } from '../../constants/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  /** In points. */
  size?: number;
  color?: string;
}

/** A decorative icon: screen readers skip it. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = colors.text,
}: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
});
