import { spacing } from '../../constants/theme';
import type { WritingLayout } from './writingLayout';

/** Lengths are in points. */
export interface KnowledgeLayout {
  /**
   * `column`: everything scrolls in one column. `wideColumn`: the same, with the readings beside
   * the player. `fixedPlayer`: the player stays under the header, and the cards scroll where the
   * writing square was. `fixedSquare`: the animation takes the writing square's position.
   */
  arrangement: 'column' | 'wideColumn' | 'fixedPlayer' | 'fixedSquare';
  squareSize: number;
  /** The playback buttons form a column beside the square, not a row. */
  hasSideButtons: boolean;
  cardWidth: number;
  cardPadding: number;
}

export const BUTTON_ROW_HEIGHT = 58;
const BUTTON_COLUMN_WIDTH = 76;
const MIN_WIDE_COLUMN_WIDTH = 620;
const MAX_COLUMN_SQUARE_SIZE = 380;
const MIN_FIXED_PLAYER_HEIGHT = 340;
/** Two lines of text in a card. */
const HINT_HEIGHT = 70;
const MIN_WIDTH_FOR_WIDE_PADDING = 480;

function getCardMetrics(cardWidth: number): Pick<KnowledgeLayout, 'cardWidth' | 'cardPadding'> {
  return {
    cardWidth,
    cardPadding: cardWidth >= MIN_WIDTH_FOR_WIDE_PADDING ? spacing.xl : spacing.lg,
  };
}

function getPortraitLayout({ body, gap }: WritingLayout): KnowledgeLayout {
  const cards = getCardMetrics(body.width);
  if (body.width >= MIN_WIDE_COLUMN_WIDTH) {
    const squareSize = Math.floor((body.width - gap) / 2);
    return { ...cards, arrangement: 'wideColumn', squareSize, hasSideButtons: false };
  }
  const squareSize = Math.min(MAX_COLUMN_SQUARE_SIZE, body.width - gap - BUTTON_COLUMN_WIDTH);
  return { ...cards, arrangement: 'column', squareSize, hasSideButtons: true };
}

function getLandscapeLayout({ body, square, gap }: WritingLayout): KnowledgeLayout {
  if (body.height < MIN_FIXED_PLAYER_HEIGHT) {
    return {
      ...getCardMetrics(body.width),
      arrangement: 'fixedSquare',
      squareSize: square.width,
      hasSideButtons: false,
    };
  }
  const playerHeight = body.height - gap - HINT_HEIGHT;
  const sizeAboveButtons = Math.min(body.width, playerHeight - gap - BUTTON_ROW_HEIGHT);
  const hasSideButtons = sizeAboveButtons < body.width;
  const sizeBesideButtons = Math.min(body.width - gap - BUTTON_COLUMN_WIDTH, playerHeight);
  return {
    ...getCardMetrics(square.width),
    arrangement: 'fixedPlayer',
    squareSize: hasSideButtons ? sizeBesideButtons : sizeAboveButtons,
    hasSideButtons,
  };
}

/** Arranges Knowledge inside the Practice frame, whose header and switcher stay where they are. */
export function getKnowledgeLayout(frame: WritingLayout): KnowledgeLayout {
  return frame.isLandscape ? getLandscapeLayout(frame) : getPortraitLayout(frame);
}
