import type { ReactElement } from 'react';

import type { Verdict } from '../../../types/grading';
import type { Kanji } from '../../../types/kanji';
import { MissingStrokeOutline } from '../glyph/MissingStrokeOutline';
import { TracingModel } from '../writing/TracingModel';

interface ErrorAnnotationsProps {
  kanji: Kanji;
  verdict: Verdict;
}

/** Skia elements under the ink of a ×: missing strokes and the expected size. */
export function ErrorAnnotations({
  kanji,
  verdict: { errors, modelToInk },
}: ErrorAnnotationsProps): ReactElement {
  return (
    <>
      {errors
        .filter(({ kind }) => kind === 'missing')
        .map(({ strokeIndex }) => (
          <MissingStrokeOutline
            key={strokeIndex}
            stroke={kanji.strokes[strokeIndex - 1]}
            transform={modelToInk}
          />
        ))}
      {errors.some(({ kind }) => kind === 'tooSmall') && <TracingModel strokes={kanji.strokes} />}
    </>
  );
}
