import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Palette, radii, spacing } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import type { Label } from '../../../types/label';
import { AppText } from '../../ui/AppText';
import { CaptionedLabel, formatLabel } from '../../ui/CaptionedLabel';

interface ChartRowProps {
  label: Label;
  /** In points. Rows of one chart share it, so that their bars align. */
  labelWidth: number;
  /** Filled part of the track, from 0 to 1. */
  fraction: number;
  valueText: string;
  palette: Palette;
}

const BAR_HEIGHT = 12;
const MIN_TRACK_WIDTH = 72;
/** Fits four digits and a unit. */
const VALUE_WIDTH = 54;

/** One labelled bar of a horizontal bar chart. */
export function ChartRow({
  label,
  labelWidth,
  fraction,
  valueText,
  palette,
}: ChartRowProps): ReactElement {
  const fontScale = useFontScale();
  const hasValue = fraction > 0;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatLabel(label)} ${valueText}`}
      style={styles.row}
    >
      <View style={[styles.label, { width: labelWidth * fontScale }]}>
        <CaptionedLabel label={label} size="small" />
      </View>
      <View style={[styles.track, { backgroundColor: palette.tint }]}>
        {hasValue && (
          <View
            style={[styles.bar, { width: `${100 * fraction}%`, backgroundColor: palette.accent }]}
          />
        )}
      </View>
      <AppText
        font="bold"
        color={hasValue ? colors.text : colors.textMuted}
        style={[styles.value, { minWidth: VALUE_WIDTH * fontScale }]}
      >
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
  track: { flexGrow: 1, width: MIN_TRACK_WIDTH, height: BAR_HEIGHT, borderRadius: radii.full },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.full },
  value: { textAlign: 'right' },
});
