import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { reportStrings, settingsStrings } from '../../../constants/strings';
import { colors, MIN_TARGET_SIZE, practicePalettes, spacing } from '../../../constants/theme';
import { useLayoutMode } from '../../../hooks/useLayoutMode';
import { ResultIcon } from '../../domain/ResultIcon';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { CaptionedLabel } from '../../ui/CaptionedLabel';
import { Card } from '../../ui/Card';
import { AttemptReasons } from './AttemptReasons';
import { ReplaySquares, type ReplaySquaresProps } from './ReplaySquares';

interface ReplayCardProps extends ReplaySquaresProps {
  onReplay: () => void;
}

/** One attempt: its result, its replay beside the model, and the reasons for a fail. */
export function ReplayCard({ attempt, width, playCount, onReplay }: ReplayCardProps): ReactElement {
  const { isShort, isNarrow } = useLayoutMode();
  const isCompact = isShort || isNarrow;
  const padding = isCompact ? spacing.md : spacing.xl;
  const { step, result, strictness } = attempt;
  return (
    <Card style={{ width, padding, gap: isCompact ? spacing.sm : spacing.lg }}>
      <View style={styles.header}>
        <ResultIcon result={result} size={isCompact ? 32 : 44} />
        <View style={styles.title}>
          <CaptionedLabel
            label={reportStrings.results[result]}
            layout="inline"
            size={isCompact ? 'label' : 'title'}
            isHeading
          />
          <AppText size="small" color={colors.textMuted}>
            {reportStrings.formatAttemptConditions(
              step,
              settingsStrings.strictnessLevels[strictness].text,
            )}
          </AppText>
        </View>
        <Button
          label={reportStrings.replay}
          icon="play"
          size={isCompact ? 'regular' : 'large'}
          palette={practicePalettes[step]}
          onPress={onReplay}
          style={isCompact && styles.compactButton}
        />
      </View>
      <ReplaySquares attempt={attempt} width={width - 2 * padding} playCount={playCount} />
      <AttemptReasons key={attempt.id} attempt={attempt} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  compactButton: { minHeight: MIN_TARGET_SIZE },
});
