import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shellStrings } from '../../../constants/strings';
import { colors, radii, shadows, spacing } from '../../../constants/theme';
import { useAppStore } from '../../../hooks/useAppStore';
import { CaptionedLabel } from '../../ui/CaptionedLabel';
import { Icon } from '../../ui/Icon';

const TOAST_DURATION_MS = 5000;

/** Dismisses itself, and passes touches through so that it never interrupts a stroke. */
export function WriteFailureToast(): ReactElement {
  const dismissWriteFailure = useAppStore((state) => state.dismissWriteFailure);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(shellStrings.writeFailure.text);
    const timer = setTimeout(dismissWriteFailure, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dismissWriteFailure]);

  return (
    <Animated.View entering={FadeInUp} exiting={FadeOutUp} style={[styles.overlay, { top }]}>
      <View role="alert" accessible style={styles.toast}>
        <Icon name="alert-circle" color={colors.highlightTint} />
        <CaptionedLabel
          label={shellStrings.writeFailure}
          size="small"
          color={colors.textOnAccent}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.text,
    ...shadows.overlay,
  },
});
