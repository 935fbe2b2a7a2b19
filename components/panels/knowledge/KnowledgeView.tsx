import { type ReactElement, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { getKnowledgeLayout } from '../../../lib/layout/knowledgeLayout';
import type { WritingLayout } from '../../../lib/layout/writingLayout';
import type { Kanji } from '../../../types/kanji';
import { Slot } from '../../domain/writing/Slot';
import { Card } from '../../ui/Card';
import { FactList } from './FactList';
import { HintCard } from './HintCard';
import { KnowledgeSections } from './KnowledgeSections';
import { Player } from './Player';
import { PlayerButtons } from './PlayerButtons';
import { PlayerSquare } from './PlayerSquare';
import { ScrollSlot } from './ScrollSlot';
import { useStrokePlayer } from './useStrokePlayer';

interface KnowledgeViewProps {
  kanji: Kanji;
  /** The Practice frame, of which this view fills everything but the header and the switcher. */
  layout: WritingLayout;
}

function KanjiKnowledge({ kanji, layout: frame }: KnowledgeViewProps): ReactElement {
  const layout = { ...frame, ...getKnowledgeLayout(frame) };
  const { arrangement, body, square, gap } = layout;
  const player = useStrokePlayer(kanji.strokeCount);
  const scrollView = useRef<ScrollView>(null);

  const showStroke = (strokeIndex: number): void => {
    player.showStroke(strokeIndex);
    if (!layout.isLandscape) scrollView.current?.scrollTo({ y: 0 });
  };

  const fullPlayer = <Player kanji={kanji} player={player} layout={layout} />;
  const hint = <HintCard hint={kanji.writingHint} />;
  const facts = (
    <Card style={[styles.facts, { paddingHorizontal: layout.cardPadding }]}>
      <FactList kanji={kanji} />
    </Card>
  );

  return (
    <>
      {arrangement === 'fixedPlayer' && (
        <ScrollSlot rect={body} layout={frame}>
          {fullPlayer}
          {hint}
        </ScrollSlot>
      )}
      {arrangement === 'fixedSquare' && (
        <Slot rect={square}>
          <PlayerSquare kanji={kanji} player={player} size={layout.squareSize} />
        </Slot>
      )}
      <ScrollSlot
        ref={scrollView}
        rect={arrangement === 'fixedPlayer' ? square : body}
        layout={frame}
      >
        {arrangement === 'column' && fullPlayer}
        {arrangement === 'fixedSquare' && <PlayerButtons player={player} rowWidth={body.width} />}
        {arrangement === 'wideColumn' ? (
          <View style={[styles.row, { gap }]}>
            {fullPlayer}
            <View style={styles.fill}>{facts}</View>
          </View>
        ) : (
          facts
        )}
        <KnowledgeSections
          kanji={kanji}
          layout={layout}
          currentStrokeIndex={player.strokeIndex}
          onSelectStroke={showStroke}
        />
        {arrangement !== 'fixedPlayer' && hint}
      </ScrollSlot>
    </>
  );
}

/** Another kanji starts from its first stroke, at the top of the cards. */
export function KnowledgeView(props: KnowledgeViewProps): ReactElement {
  return <KanjiKnowledge key={props.kanji.id} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  facts: { flexGrow: 1, paddingVertical: spacing.md + spacing.xxs },
});
