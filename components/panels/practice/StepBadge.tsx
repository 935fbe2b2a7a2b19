import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, practicePalettes, radii } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import type { PracticeView } from '../../../types/practice';
import { DiscNumber } from '../../ui/DiscNumber';
import { Icon } from '../../ui/Icon';

interface StepBadgeProps {
  view: PracticeView;
  isPassed: boolean;
  isSelected: boolean;
}

/** Half the width of a caption such as "Step 1", with a gap, in points. */
const CAPTION_HALF_WIDTH = 20;

/** The disc before a segment's label: the step's number, a check once passed, or a book. */
export function StepBadge({ view, isPassed, isSelected }: StepBadgeProps): ReactElement {
  const isFilled = isPassed || isSelected;
  const backgroundColor = isFilled ? practicePalettes[view].accent : colors.surface;
  const color = isFilled ? colors.textOnAccent : colors.textMuted;
  return (
    <View style={[styles.disc, { backgroundColor }]}>
      {isPassed || view === 'knowledge' ? (
        <Icon name={isPassed ? 'checkmark-sharp' : 'book'} size={16} color={color} />
      ) : (
        <DiscNumber color={color}>{view}</DiscNumber>
      )}
    </View>
  );
}

/** Marks a passed step where the segment has no room for a `StepBadge`. */
export function CornerCheck({ color }: { color: string }): ReactElement {
  const marginLeft = CAPTION_HALF_WIDTH * useFontScale();
  return (
    <View style={[styles.corner, { marginLeft }]}>
      <Icon name="checkmark-circle" size={14} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  corner: { position: 'absolute', top: '54%', left: '50%' },
});
