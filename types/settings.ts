export const STRICTNESS_LEVELS = ['easy', 'normal', 'hard'] as const;
export type Strictness = (typeof STRICTNESS_LEVELS)[number];

export const WRITING_HANDS = ['left', 'right'] as const;
export type WritingHand = (typeof WRITING_HANDS)[number];

export const SORT_MODES = ['reading', 'strokes', 'radical'] as const;
export type SortMode = (typeof SORT_MODES)[number];

export interface GradingSettings {
  strictness: Strictness;
  endingCheck: boolean;
  overshootCheck: boolean;
}

export interface Settings extends GradingSettings {
  hand: WritingHand;
  sortMode: SortMode;
  /** The How to write screen opens by itself only while this is false. */
  hasSeenHowToWrite: boolean;
}
