import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, MIN_TARGET_SIZE, type Palette, radii, spacing } from '../../constants/theme';
import type { Label } from '../../types/label';
import { CaptionedLabel, formatLabel } from './CaptionedLabel';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

const TEXT_SIZES = { large: 'subtitle', regular: 'label', compact: 'small' } as const;

export interface ButtonProps {
  label: Label;
  onPress: () => void;
  icon?: IconName;
  /** Fills the button with the accent, for a screen's main action. Omit for an outlined button. */
  palette?: Palette;
  /** `compact` puts the icon above the text, for a narrow row of buttons. */
  size?: keyof typeof TEXT_SIZES;
  disabled?: boolean;
  /** For layout only: flex, width and height. */
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  palette,
  size = 'regular',
  disabled,
  style,
}: ButtonProps): ReactElement {
  const color = palette ? colors.textOnAccent : colors.text;
  const isCompact = size === 'compact';
  return (
    <PressableSurface
      accessibilityLabel={formatLabel(label)}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        styles[size],
        palette ? { backgroundColor: palette.accent } : styles.outlined,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={isCompact ? 18 : 22} color={color} />}
      <CaptionedLabel
        label={label}
        isFitted
        size={TEXT_SIZES[size]}
        color={color}
        layout={isCompact || !icon ? 'centred' : 'stacked'}
      />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.lg },
  large: { flexDirection: 'row', gap: spacing.sm, minHeight: 60, paddingHorizontal: spacing.xxl },
  regular: { flexDirection: 'row', gap: spacing.sm, minHeight: 52, paddingHorizontal: spacing.md },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.xxs },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
});
