import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durationsMs, palettes, radii, shadows, spacing } from '../../../constants/theme';
import { formatLabel } from '../../ui/CaptionedLabel';
import { PressableSurface } from '../../ui/PressableSurface';
import { SettingLabel, type SettingLabelProps } from './SettingLabel';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps extends SettingLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** An on/off setting. The whole row is the switch's touch target. */
export function SwitchRow({ isOn, onChange, ...labelProps }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.fast }) },
    ],
  }));

  return (
    <PressableSurface
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={formatLabel(labelProps.label)}
      accessibilityHint={labelProps.description}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <SettingLabel {...labelProps} />
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.guide,
  },
  activeTrack: { backgroundColor: palettes.brand.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
