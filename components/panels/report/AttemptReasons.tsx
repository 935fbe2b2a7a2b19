import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { errorKindLabels, reportStrings } from '../../../constants/strings';
import { palettes, radii, spacing } from '../../../constants/theme';
import { useLayoutMode } from '../../../hooks/useLayoutMode';
import { listStrokeIndices } from '../../../lib/progress/mistakeStatistics';
import type { ErrorKind, StrokeError } from '../../../types/grading';
import type { Label } from '../../../types/label';
import type { Attempt } from '../../../types/progress';
import { AppText } from '../../ui/AppText';
import { CaptionedLabel } from '../../ui/CaptionedLabel';

function describeErrors(errors: StrokeError[], kind: ErrorKind): Label {
  if (kind === 'tooSmall') return errorKindLabels[kind];
  return reportStrings.formatStrokeMistake(listStrokeIndices(errors, kind), errorKindLabels[kind]);
}

/** One box per kind of error. In portrait they share a row, so the thumbnails below never move. */
export function AttemptReasons({ attempt }: { attempt: Attempt }): ReactElement {
  const { isLandscape } = useLayoutMode();
  const { errors, result, strokes } = attempt;
  const kinds = [...new Set(errors.map(({ kind }) => kind))];
  const boxStyle = [styles.box, { backgroundColor: palettes[result].tint }];

  const boxes =
    result === 'pass' ? (
      <View style={boxStyle}>
        <AppText font="bold" color={palettes.pass.accent}>
          {reportStrings.formatPassExplanation(strokes.length)}
        </AppText>
      </View>
    ) : (
      kinds.map((kind) => (
        <View key={kind} accessible style={boxStyle}>
          <CaptionedLabel
            label={describeErrors(errors, kind)}
            layout="inline"
            size="body"
            captionSize="caption"
            color={palettes.fail.accent}
          />
          <AppText size="small">{reportStrings.explanationsByKind[kind]}</AppText>
        </View>
      ))
    );

  if (isLandscape) return <View style={styles.column}>{boxes}</View>;
  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.row}>
      {boxes}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexGrow: 1, gap: spacing.sm },
  box: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 58,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
});
