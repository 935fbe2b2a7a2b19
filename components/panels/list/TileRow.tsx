import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GridLayout } from '../../../lib/layout/listLayout';
import { KanjiTile } from '../../domain/KanjiTile';
import type { RowItem } from './gridItems';
import { RadicalHeader } from './RadicalHeader';
import { useOpenPractice } from './useOpenPractice';

export function TileRow({ row, layout }: { row: RowItem; layout: GridLayout }): ReactElement {
  const { columnCount, tileSize, tileGap, paddingLeft } = layout;
  const openPractice = useOpenPractice();
  const lineStyle = [styles.line, { gap: tileGap }];

  return (
    <View style={{ paddingLeft, paddingVertical: tileGap / 2 }}>
      {row.type === 'radicalRow' && (
        <View style={lineStyle}>
          {row.radicalGroups.map(({ kanjiList }, groupIndex) => (
            <RadicalHeader
              key={groupIndex}
              kanjiList={kanjiList}
              width={Math.min(kanjiList.length, columnCount) * (tileSize + tileGap) - tileGap}
            />
          ))}
        </View>
      )}
      <View style={lineStyle}>
        {/* Index keys let a recycled row reuse its views. */}
        {row.kanjiList.map((kanji, columnIndex) => (
          <KanjiTile key={columnIndex} kanjiId={kanji.id} size={tileSize} onPress={openPractice} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
});
