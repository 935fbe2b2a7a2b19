import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Palette, radii } from '../../constants/theme';
import { Icon, type IconName } from './Icon';

/** A decorative icon on a tinted rounded square. */
export function IconBadge({ icon, palette }: { icon: IconName; palette: Palette }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: palette.tint }]}>
      <Icon name={icon} color={palette.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
