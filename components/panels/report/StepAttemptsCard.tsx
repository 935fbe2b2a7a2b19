import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { practiceStrings, reportStrings } from '../../../constants/strings';
import { colors, practicePalettes, spacing } from '../../../constants/theme';
import type { Step } from '../../../types/practice';
import { AppText } from '../../ui/AppText';
import { CaptionedLabel } from '../../ui/CaptionedLabel';
import { Card } from '../../ui/Card';
import { AttemptThumbnails, type AttemptThumbnailsProps } from './AttemptThumbnails';

interface StepAttemptsCardProps extends AttemptThumbnailsProps {
  step: Step;
}

const PADDING = spacing.lg;

export function StepAttemptsCard({
  step,
  width,
  ...thumbnailProps
}: StepAttemptsCardProps): ReactElement {
  const hasAttempts = thumbnailProps.attempts.length > 0;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <CaptionedLabel
          label={practiceStrings.views[step]}
          layout="inline"
          color={practicePalettes[step].accent}
          isHeading
        />
        <AppText size="small" color={colors.textMuted}>
          {hasAttempts ? reportStrings.newestFirst : reportStrings.noStepAttempts}
        </AppText>
      </View>
      {hasAttempts && <AttemptThumbnails width={width - 2 * PADDING} {...thumbnailProps} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: PADDING },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
