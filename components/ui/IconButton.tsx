import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, MIN_TARGET_SIZE, radii } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  disabled?: boolean;
}

/** A round button that shows only an icon. */
export function IconButton({ icon, ...pressableProps }: IconButtonProps): ReactElement {
  return (
    <PressableSurface style={styles.button} {...pressableProps}>
      <Icon name={icon} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
