import type { ReactElement } from 'react';
import { View } from 'react-native';

import { practiceStrings } from '../../../constants/strings';
import { fitFuriganaFontSize } from '../../../lib/layout/fitFuriganaFontSize';
import type { Size } from '../../../lib/layout/rect';
import type { Kanji } from '../../../types/kanji';
import { FuriganaText } from '../FuriganaText';

/** In points: `width` is what the prompt may fill, and `height` is that of its card. */
interface WordPromptProps extends Size {
  kanji: Kanji;
}

const MAX_FONT_SIZE = 34;
const VERTICAL_MARGIN = 11;
/** A short card reduces the margin to keep this height. */
const MIN_TEXT_HEIGHT = 40;

/** The question of Step 3: a word with the kanji blanked. Screen readers get only its kana. */
export function WordPrompt({ kanji, width, height }: WordPromptProps): ReactElement {
  const [usage] = kanji.usages;
  const segments = usage?.promptPhrase ??
    usage?.furigana ?? [{ text: kanji.id, reading: kanji.sortReading }];
  const phrase = segments.map(({ text, reading }) => reading ?? text).join('');
  const blankReading = segments.find(({ text }) => text === kanji.id)?.reading ?? phrase;
  const textHeight = Math.max(MIN_TEXT_HEIGHT, height - 2 * VERTICAL_MARGIN);
  const fittedFontSize = fitFuriganaFontSize(segments, { width, height: textHeight });

  return (
    <View
      accessible
      role="heading"
      aria-label={practiceStrings.formatPromptLabel(phrase, blankReading)}
    >
      <FuriganaText
        segments={segments}
        fontSize={Math.min(MAX_FONT_SIZE, fittedFontSize)}
        blankedKanjiId={kanji.id}
      />
    </View>
  );
}
