import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { howToWriteStrings } from '../../../constants/strings/howToWrite';
import { coachingStrings } from '../../../constants/strings/practice';
import { colors, type Palette, palettes, radii, spacing } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import type { Ending } from '../../../types/stroke';
import { FittedText } from '../../ui/FittedText';
import { Icon, type IconName } from '../../ui/Icon';
import { getFeedbackHeight } from './trialLayout';

interface EndingFeedbackProps {
  expectedEnding: Ending;
  /** Absent before the first stroke. */
  writtenEnding?: Ending;
  isCompact: boolean;
}

interface Feedback {
  icon: IconName;
  palette: Palette;
  title: string;
  message: string;
}

const UNTRIED_PALETTE = { accent: palettes.teal.accent, tint: colors.background };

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

/** Says how the latest stroke was read. Its height is the same in every state. */
export function EndingFeedback({
  expectedEnding,
  writtenEnding,
  isCompact,
}: EndingFeedbackProps): ReactElement {
  const { icon, palette, title, message } = getFeedback(expectedEnding, writtenEnding);
  const height = getFeedbackHeight(isCompact, useFontScale());
  return (
    <View
      accessible
      style={[
        styles.box,
        isCompact && styles.compactBox,
        { height, backgroundColor: palette.tint },
      ]}
    >
      <View style={styles.titleRow}>
        <Icon name={icon} size={isCompact ? 16 : 22} color={palette.accent} />
        <FittedText
          size={isCompact ? 'small' : 'subtitle'}
          font="bold"
          color={palette.accent}
          style={styles.title}
        >
          {title}
        </FittedText>
      </View>
      <FittedText size={isCompact ? 'small' : 'body'} numberOfLines={2}>
        {message}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  compactBox: { paddingHorizontal: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
