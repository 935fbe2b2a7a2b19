import type { ReactElement } from 'react';
import { View } from 'react-native';

import { practiceStrings } from '../../../constants/strings/practice';
import { fitFuriganaFontSize } from '../../../lib/layout/fitFuriganaFontSize';
import type { Size } from '../../../lib/layout/rect';
import type { Kanji } from '../../../types/kanji';
import { FuriganaText } from '../FuriganaText';

/** `width` and `height` are the space that the prompt must fit, in points. */
interface WordPromptProps extends Size {
  kanji: Kanji;
}

/** The question of Step 3: a word with the kanji blanked. Screen readers get only its kana. */
export function WordPrompt({ kanji, ...size }: WordPromptProps): ReactElement {
  const [usage] = kanji.usages;
  const segments = usage?.promptPhrase ??
    usage?.furigana ?? [{ text: kanji.id, reading: kanji.sortReading }];
  const phrase = segments.map(({ text, reading }) => reading ?? text).join('');
  const blankReading = segments.find(({ text }) => text === kanji.id)?.reading ?? phrase;

  return (
    <View
      accessible
      role="heading"
      aria-label={practiceStrings.formatPromptLabel(phrase, blankReading)}
    >
      <FuriganaText
        segments={segments}
        fontSize={fitFuriganaFontSize(segments, size)}
        blankedKanjiId={kanji.id}
      />
    </View>
  );
}
