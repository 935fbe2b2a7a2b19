import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { knowledgeStrings } from '../../../constants/strings';
import { spacing } from '../../../constants/theme';
import { BUTTON_ROW_HEIGHT } from '../../../lib/layout/knowledgeLayout';
import { Button } from '../../ui/Button';
import type { StrokePlayer } from './useStrokePlayer';

interface PlayerButtonsProps {
  player: StrokePlayer;
  /** Width of the row, in points. Without it the buttons form a column that fills its parent. */
  rowWidth?: number;
}

/** In a narrower row each icon goes above its text. */
const MIN_REGULAR_ROW_WIDTH = 412;

export function PlayerButtons({ player, rowWidth }: PlayerButtonsProps): ReactElement {
  const size = rowWidth && rowWidth >= MIN_REGULAR_ROW_WIDTH ? 'regular' : 'compact';
  const appearance = { size, style: styles.button } as const;
  return (
    <View style={rowWidth ? styles.row : styles.column}>
      <Button
        {...appearance}
        label={knowledgeStrings.previousStroke}
        icon="play-back-outline"
        disabled={!player.canStepBack}
        onPress={player.showPreviousStroke}
      />
      <Button
        {...appearance}
        label={knowledgeStrings.replay}
        icon="refresh-outline"
        onPress={player.replayStrokes}
      />
      <Button
        {...appearance}
        label={knowledgeStrings.nextStroke}
        icon="play-forward-outline"
        disabled={!player.canStepForward}
        onPress={player.showNextStroke}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, minHeight: BUTTON_ROW_HEIGHT },
  column: { flex: 1, gap: spacing.sm },
  button: { flex: 1, paddingVertical: spacing.xs },
});
