import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { coachingStrings, howToWriteStrings } from '../../../constants/strings';
import {
  colors,
  type Palette,
  palettes,
  radii,
  spacing,
  textSizes,
} from '../../../constants/theme';
import type { TrialLayout } from '../../../lib/layout/trialLayout';
import type { Ending } from '../../../types/stroke';
import { FittedText } from '../../ui/FittedText';
import { Icon, type IconName } from '../../ui/Icon';

interface EndingFeedbackProps {
  expectedEnding: Ending;
  /** Absent before the first stroke. */
  writtenEnding?: Ending;
  layout: TrialLayout;
}

interface Feedback {
  icon: IconName;
  palette: Palette;
  title: string;
  message: string;
}

const UNTRIED_PALETTE = { accent: palettes.brand.accent, tint: colors.background };

export function getFeedback(expectedEnding: Ending, writtenEnding?: Ending): Feedback {
  const message = howToWriteStrings.techniques[expectedEnding];
  if (!writtenEnding) {
    const title = howToWriteStrings.untriedTitles[expectedEnding];
    return { icon: 'pencil', palette: UNTRIED_PALETTE, title, message };
  }
  const endingName = coachingStrings.endingNames[writtenEnding];
  if (writtenEnding !== expectedEnding) {
    const title = howToWriteStrings.formatMismatchTitle(endingName);
    return { icon: 'bulb', palette: palettes.amber, title, message };
  }
  return {
    icon: 'checkmark-circle',
    palette: palettes.pass,
    title: howToWriteStrings.formatMatchTitle(endingName),
    message: howToWriteStrings.matchMessage,
  };
}

/** Says how the latest stroke was read. It fills its parent, so no square moves when it changes. */
export function EndingFeedback({
  expectedEnding,
  writtenEnding,
  layout: { textVariant, isIconAbove },
}: EndingFeedbackProps): ReactElement {
  const { icon, palette, title, message } = getFeedback(expectedEnding, writtenEnding);
  const iconSize = textSizes[textVariant.title].fontSize * (isIconAbove ? 1.6 : 1.2);
  return (
    <View accessible style={[styles.box, { backgroundColor: palette.tint }]}>
      <View style={[styles.title, !isIconAbove && styles.row]}>
        <Icon name={icon} size={iconSize} color={palette.accent} />
        <FittedText size={textVariant.title} font="bold" color={palette.accent} style={styles.text}>
          {title}
        </FittedText>
      </View>
      <FittedText size={textVariant.message} numberOfLines={2} isCentred>
        {message}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.lg },
  title: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  row: { flexDirection: 'row' },
  text: { flexShrink: 1 },
});
