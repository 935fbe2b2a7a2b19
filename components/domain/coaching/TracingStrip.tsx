import { memo, type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { practicePalettes } from '../../../constants/theme';
import { getStripLayout, type StripConstraints } from '../../../lib/layout/stripLayout';
import type { Kanji } from '../../../types/kanji';
import { StrokeStrip } from '../glyph/StrokeStrip';

interface TracingStripProps extends StripConstraints {
  kanji: Kanji;
  /** 1-based. */
  nextStrokeIndex: number;
}

const MemoizedStrokeStrip = memo(StrokeStrip);
const { accent } = practicePalettes[1];

/** The stroke strip of Step 1. A view outlines the next cell, so a lift-off redraws no canvas. */
export function TracingStrip({
  kanji,
  nextStrokeIndex,
  ...constraints
}: TracingStripProps): ReactElement {
  // The strip has up to 190 paths. It renders after the square is writable.
  const deferredKanji = useDeferredValue<Kanji | null>(kanji, null);
  const { height, cellSize, cellOrigins } = getStripLayout(constraints);
  const origin = cellOrigins[nextStrokeIndex - 1];
  const cellStyle = { width: cellSize, height: cellSize, borderRadius: cellSize / 5.5 };

  return (
    <View style={{ height }}>
      {deferredKanji && (
        <MemoizedStrokeStrip
          strokes={deferredKanji.strokes}
          accentColor={accent}
          width={constraints.width}
          maxCellSize={constraints.maxCellSize}
          maxRowCount={constraints.maxRowCount}
        />
      )}
      {origin && <View style={[styles.outline, cellStyle, { left: origin.x, top: origin.y }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', borderWidth: 2, borderColor: accent },
});
