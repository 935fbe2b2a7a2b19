import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { KnowledgeLayout } from '../../../lib/layout/knowledgeLayout';
import type { WritingLayout } from '../../../lib/layout/writingLayout';
import type { Kanji } from '../../../types/kanji';
import { PlayerButtons } from './PlayerButtons';
import { PlayerSquare } from './PlayerSquare';
import type { StrokePlayer } from './useStrokePlayer';

interface PlayerProps {
  kanji: Kanji;
  player: StrokePlayer;
  layout: KnowledgeLayout & WritingLayout;
}

/** Side buttons are opposite the writing hand, as in the steps. */
const SIDE_BUTTON_DIRECTIONS = { right: 'row-reverse', left: 'row' } as const;

/** The animated square with its buttons under or beside it. */
export function Player({
  kanji,
  player,
  layout: { squareSize, hasSideButtons, hand, gap },
}: PlayerProps): ReactElement {
  return (
    <View style={{ gap, flexDirection: hasSideButtons ? SIDE_BUTTON_DIRECTIONS[hand] : 'column' }}>
      <PlayerSquare kanji={kanji} player={player} size={squareSize} />
      <PlayerButtons player={player} rowWidth={hasSideButtons ? undefined : squareSize} />
    </View>
  );
}
