import { Canvas, Group } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRID_SIZE } from '../../../constants/grid';
import { reportStrings } from '../../../constants/strings';
import { colors, radii, spacing } from '../../../constants/theme';
import type { Attempt } from '../../../types/progress';
import { AppText } from '../../ui/AppText';
import { ReplayDrawing } from './ReplayDrawing';

export interface ReplaySquaresProps {
  attempt: Attempt;
  /** In points. */
  width: number;
  /** The replay restarts when this changes. */
  playCount: number;
}

const GAP = spacing.md;
const TITLES = [reportStrings.writtenCharacter, reportStrings.modelCharacter];

/** The child's writing and the model side by side, on one canvas. */
export function ReplaySquares({ attempt, width, playCount }: ReplaySquaresProps): ReactElement {
  const size = (width - GAP) / 2;
  const scale = size / GRID_SIZE;
  return (
    <View accessible role="img" aria-label={TITLES.join(' ')} style={styles.row}>
      {TITLES.map((title) => (
        <View key={title} style={styles.column}>
          <View style={[styles.frame, { height: size }]} />
          <AppText size="small" color={colors.textMuted} isCentred>
            {title}
          </AppText>
        </View>
      ))}
      <Canvas style={{ position: 'absolute', width, height: size, pointerEvents: 'none' }}>
        <Group transform={[{ scale }]}>
          <ReplayDrawing key={playCount} attempt={attempt} modelOffsetX={(size + GAP) / scale} />
        </Group>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  column: { flex: 1, gap: spacing.xxs },
  frame: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.lg },
});
