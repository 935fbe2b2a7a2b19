import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors, durationsMs, palettes, radii, spacing } from '../../constants/theme';
import type { Label } from '../../types/label';
import { CaptionedLabel, formatLabel } from './CaptionedLabel';
import { getRealTimeConfig } from './getRealTimeConfig';

const HOLD_DURATION_MS = 3000;
export const HOLD_BUTTON_HEIGHT = 60;

interface HoldButtonProps {
  label: Label;
  /** Shown in place of `label` while the button is held. */
  holdingLabel: Label;
  /** Names the screen-reader action that confirms without a hold. */
  actionLabel: Label;
  onConfirm: () => void;
  disabled?: boolean;
}

/** A destructive button that confirms after an unbroken 3 s press. Releasing it cancels. */
export function HoldButton({
  label,
  holdingLabel,
  actionLabel,
  onConfirm,
  disabled = false,
}: HoldButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const fillFraction = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${fillFraction.get() * 100}%` }));

  const completeHold = useEffectEvent(() => {
    setIsHeld(false);
    onConfirm();
  });

  useEffect(() => {
    if (!isHeld) return;
    fillFraction.set(withTiming(1, getRealTimeConfig(HOLD_DURATION_MS)));
    const timeout = setTimeout(() => completeHold(), HOLD_DURATION_MS);
    return () => {
      clearTimeout(timeout);
      fillFraction.set(withTiming(0, { duration: durationsMs.fast }));
    };
  }, [isHeld, fillFraction]);

  return (
    <Pressable
      role="button"
      aria-label={formatLabel(label)}
      accessibilityActions={disabled ? [] : [{ name: 'confirm', label: formatLabel(actionLabel) }]}
      onAccessibilityAction={onConfirm}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Animated.View testID="hold-fill" style={[styles.fill, fillStyle]} />
      <CaptionedLabel
        label={isHeld ? holdingLabel : label}
        layout="centred"
        color={colors.textOnAccent}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: HOLD_BUTTON_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: palettes.fail.accent,
    userSelect: 'none',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.backdrop },
  disabled: { opacity: 0.4 },
});
