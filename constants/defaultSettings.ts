import type { Settings } from '../types/settings';

export const DEFAULT_SETTINGS: Settings = {
  strictness: 'normal',
  endingCheck: true,
  overshootCheck: true,
  hand: 'right',
  sortMode: 'reading',
  hasSeenHowToWrite: false,
};
