import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import {
  colors,
  durationsMs,
  MIN_TARGET_SIZE,
  radii,
  shadows,
  spacing,
} from '../../constants/theme';
import type { Label } from '../../types/label';
import { CaptionedLabel, formatLabel } from './CaptionedLabel';
import { PressableSurface } from './PressableSurface';

export interface Segment<Value> {
  value: Value;
  label: Label;
  /** Text colour while selected. */
  accent?: string;
  /** Shown before the label. */
  badge?: ReactNode;
  /** Replaces the accessible name that `label` gives. */
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  accessibilityLabel: string;
  /** 44 pt high with smaller text, instead of 54 pt. */
  isCompact?: boolean;
  /** For layout only: flex, width and height. */
  style?: StyleProp<ViewStyle>;
}

/** Equal-width options over a sliding indicator. */
export function SegmentedControl<Value extends string | number>({
  segments,
  selectedValue,
  onSelect,
  accessibilityLabel,
  isCompact = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const selectedIndex = segments.findIndex((segment) => segment.value === selectedValue);
  const offsetPercent = useDerivedValue(() =>
    withTiming(selectedIndex * 100, { duration: durationsMs.standard }),
  );
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${offsetPercent.get()}%` }],
  }));

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, isCompact && styles.compactTrack, style]}
    >
      <Animated.View style={[styles.slot, { width: `${100 / segments.length}%` }, offsetStyle]}>
        <View style={styles.indicator} />
      </Animated.View>
      {segments.map(({ value, label, accent = colors.text, badge, ...segment }) => (
        <PressableSurface
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          accessibilityLabel={segment.accessibilityLabel ?? formatLabel(label)}
          onPress={() => onSelect(value)}
          style={styles.segment}
        >
          {badge}
          <CaptionedLabel
            label={label}
            isFitted
            layout="centred"
            size={isCompact ? 'small' : 'label'}
            color={value === selectedValue ? accent : colors.textMuted}
          />
        </PressableSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    minHeight: 54,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceInset,
  },
  compactTrack: { minHeight: MIN_TARGET_SIZE },
  slot: { position: 'absolute', top: 0, bottom: 0, left: 0, padding: 3 },
  indicator: {
    flex: 1,
    borderRadius: radii.lg - 3,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
