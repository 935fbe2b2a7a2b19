import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, practicePalettes, radii, spacing } from '../../../constants/theme';
import { useAppStore } from '../../../hooks/useAppStore';
import { isStepPassed } from '../../../lib/progress/progressRules';
import { STEPS } from '../../../types/practice';
import { FlowerMark } from '../../domain/FlowerMark';
import { StepBadge } from './StepBadge';

/** The three steps on the way to the flower. The verdict's heading says the same in words. */
export function StepTrack({ kanjiId }: { kanjiId: string }): ReactElement {
  const progress = useAppStore((state) => state.progress[kanjiId]);
  return (
    <View aria-hidden style={styles.track}>
      {STEPS.map((step) => {
        const isPassed = isStepPassed(progress, step);
        const backgroundColor = isPassed ? practicePalettes[step].accent : colors.border;
        return (
          <Fragment key={step}>
            <StepBadge view={step} isPassed={isPassed} isSelected={false} />
            <View style={[styles.connector, { backgroundColor }]} />
          </Fragment>
        );
      })}
      <View style={!progress?.flower && styles.unearned}>
        <FlowerMark size={40} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.lg,
    backgroundColor: colors.background,
  },
  connector: { flex: 1, height: 3, borderRadius: radii.full },
  unearned: { opacity: 0.35 },
});
