import type { Stroke } from './stroke';

export type SchoolStage = 'elementary' | 'juniorHigh' | 'highSchool';

export interface ReadingDetail {
  type: 'on' | 'kun';
  /** Katakana for an on-reading, hiragana for a kun-reading. */
  stem: string;
  /** Empty when the reading has no okurigana. */
  okurigana: string;
  stage: SchoolStage;
}

/** One kanji with its reading, or a run of kana without one. */
export interface FuriganaSegment {
  text: string;
  reading?: string;
}

export interface Usage {
  word: string;
  reading: string;
  furigana: FuriganaSegment[];
  /** Replaces the word as the Step 3 prompt where the word alone has several answers. */
  promptPhrase?: FuriganaSegment[];
}

/** Inclusive range of 1-based stroke indices. */
export type StrokeRange = [firstIndex: number, lastIndex: number];

/** One part of the origin diagram, drawn from the character's own strokes. */
export interface KanjiComponent {
  strokeRanges: StrokeRange[];
  role: 'meaning' | 'sound' | 'picture';
  /** What the part stands for, or the sound that it gives. */
  label: string;
}

export interface Kanji {
  /** The character itself. */
  id: string;
  onReadings: string[];
  kunReadings: string[];
  readingDetails: ReadingDetail[];
  /** Hiragana: the first on-reading, or the first kun-reading where there is none. */
  sortReading: string;
  strokeCount: number;
  radical: string;
  radicalName: string;
  radicalStrokes: number;
  /** Kangxi number. Distinguishes radicals that share a form, such as 月 (moon) and 月 (flesh). */
  radicalNumber: number;
  meaning: string;
  origin: string;
  components: KanjiComponent[];
  /** The first usage is the Step 3 prompt. */
  usages: Usage[];
  writingHint: string;
  strokes: Stroke[];
}
